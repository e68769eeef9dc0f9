import type { ReactElement } from 'react';

import type { Adherence } from '../../domain/doses/adherence';
import { useFormatter } from '../../hooks/useFormatter';
import { COLORS } from '../../theme/colors';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { Text } from '../common/Text';

export function AdherenceRing({ adherence: { percent } }: { adherence: Adherence }): ReactElement {
  const { formatPercent } = useFormatter();
  return (
    <ProgressRing progress={(percent ?? 0) / 100} size={92} strokeWidth={8}>
      {percent === null ? (
        <Icon name="medical" size={26} color={COLORS.secondaryText} />
      ) : (
        <Text variant="figureRow" maxScale={1}>
          {formatPercent(percent)}
        </Text>
      )}
    </ProgressRing>
  );
}
