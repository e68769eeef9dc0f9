import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { STATUS_COLORS } from '../../theme/colors';

import type { LiveCheck, LiveStatus } from './liveCheck';
import { Waveform } from './Waveform';

const SIGNAL_COLORS = {
  waiting: STATUS_COLORS.neutral,
  searching: STATUS_COLORS.elevated,
  found: STATUS_COLORS.normal,
};

function getSignalState({ phase, bpm }: LiveStatus): keyof typeof SIGNAL_COLORS {
  if (phase === 'waiting' || phase === 'paused') return 'waiting';
  return bpm === null ? 'searching' : 'found';
}

interface SignalCardProps {
  check: LiveCheck;
  status: LiveStatus;
}

export function SignalCard({ check, status }: SignalCardProps): ReactElement {
  const { t } = useTranslation();
  const signalState = getSignalState(status);
  return (
    <Card>
      <Row isSpread wraps>
        <Text variant="caption" tone="secondary">
          {t('pulse.liveSignal')}
        </Text>
        <Badge label={t(`pulse.signal.${signalState}`)} color={SIGNAL_COLORS[signalState]} />
      </Row>
      <Waveform check={check} />
    </Card>
  );
}
