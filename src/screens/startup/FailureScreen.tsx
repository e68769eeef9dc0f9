import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { STATUS_COLORS } from '../../theme/colors';

const ICONS = {
  readFailed: 'file-tray-full',
  newerFormat: 'arrow-up-circle',
  crash: 'alert-circle',
} as const;

interface FailureScreenProps {
  cause: keyof typeof ICONS;
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <EmptyState
        icon={ICONS[cause]}
        iconColor={STATUS_COLORS.elevated}
        title={t(`startup.${cause}Title`)}
        message={t(`startup.${cause}Message`)}
      />
    </Screen>
  );
}
