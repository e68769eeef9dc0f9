import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { IconCircle } from '../../components/common/IconCircle';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { STATUS_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row gap={SPACING.md}>
        <IconCircle name="information" color={STATUS_COLORS.low} size={28} />
        <Text variant="bodyStrong">{t('settings.disclaimer.title')}</Text>
      </Row>
      <Text tone="secondary">{t('settings.disclaimer.notMedical')}</Text>
      <Text>{t('settings.disclaimer.notMeasured')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
