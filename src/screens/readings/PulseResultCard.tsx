import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { IconCircle } from '../../components/common/IconCircle';
import { Text } from '../../components/common/Text';
import { getLocalTime } from '../../domain/dates/timestamp';
import type { Timestamp } from '../../domain/dates/timestamp';
import type { SignalQuality } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { METRIC_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

interface PulseResultCardProps {
  bpm: number;
  signalQuality: SignalQuality;
  measuredAt: Timestamp;
}

export function PulseResultCard({
  bpm,
  signalQuality,
  measuredAt,
}: PulseResultCardProps): ReactElement {
  const { t, formatTime } = useFormatter();
  const details = [
    formatTime(getLocalTime(measuredAt)),
    t(`readings.signalQuality.${signalQuality}`),
  ];
  return (
    <Card accessible style={styles.card}>
      <IconCircle name="heart" color={METRIC_COLORS.pulse} size={56} />
      <Text variant="figureLive">{bpm}</Text>
      <Text variant="bodyStrong">{t('readings.unit.bpm')}</Text>
      <Text variant="caption" tone="secondary" isCentered style={styles.details}>
        {details.join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0, paddingVertical: SPACING.xl },
  details: { marginTop: SPACING.md },
});
