import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MS_PER_HOUR } from '../../domain/dates/localDate';
import { getEpochMs, getLocalDate, getLocalTime } from '../../domain/dates/timestamp';
import type { ZonedTime } from '../../domain/dates/timeZone';
import { isAnswered, isUpcoming } from '../../domain/doses/status';
import type { DoseAnswer } from '../../domain/doses/status';
import type { DoseLog, DoseStatus } from '../../domain/doses/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/doseText';
import type { Formatter } from '../../i18n/formatter';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** An earlier answer goes through the dose's editor, so that a stray tap cannot give it. */
const BUTTON_LEAD_TIME_MS = MS_PER_HOUR;

const STATUS_APPEARANCES: Record<DoseStatus, { icon: IconName; color: string }> = {
  pending: { icon: 'time-outline', color: COLORS.secondaryText },
  taken: { icon: 'checkmark-circle', color: COLORS.accent },
  skipped: { icon: 'remove-circle-outline', color: COLORS.secondaryText },
  missed: { icon: 'alert-circle', color: COLORS.error },
};

interface DoseRowProps {
  dose: DoseLog;
  /** Follows the dosage, such as the time where no heading gives it. */
  detail?: string;
  /** Adds Skip and Taken to an unanswered dose. */
  onAnswer?: (dose: DoseLog, answer: DoseAnswer) => void;
}

function formatStatus(dose: DoseLog, formatter: Formatter, now: ZonedTime): string {
  const { t, formatDate, formatRemaining, formatTime } = formatter;
  const { status, actedAt, scheduledAt } = dose;
  if (status === 'taken' && actedAt) {
    const wallClock = { date: getLocalDate(actedAt), time: getLocalTime(actedAt) };
    const time =
      wallClock.date === dose.localDate
        ? formatTime(wallClock.time)
        : t('medications.dose.dateTime', {
            date: formatDate(wallClock.date, 'dayMonthShort'),
            time: formatTime(wallClock.time),
          });
    return t('medications.status.takenAt', { time });
  }
  if (status === 'pending' && scheduledAt && isUpcoming(dose, now.epochMs)) {
    return formatRemaining(getEpochMs(scheduledAt) - now.epochMs);
  }
  return t(`medications.status.${status}`);
}

export function DoseRow({ dose, detail, onAnswer }: DoseRowProps): ReactElement {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const now = useNow();
  const { isCompact } = useLayout();
  const { t, formatTime } = formatter;
  const { icon, color } = STATUS_APPEARANCES[dose.status];
  const status = formatStatus(dose, formatter, now);
  const caption = joinDetails([dose.dosage, detail ?? null]);
  const hasButtons =
    onAnswer && !isAnswered(dose) && !isUpcoming(dose, now.epochMs + BUTTON_LEAD_TIME_MS);
  const labelValues = {
    name: dose.medicationName,
    time: dose.reminderTime && formatTime(dose.reminderTime),
  };

  return (
    <Row wraps style={styles.row}>
      <Touchable
        aria-label={[dose.medicationName, dose.dosage, labelValues.time, status]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('DoseEditor', { dose: { id: dose.id, localDate: dose.localDate } })
        }
        style={styles.summary}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong">{dose.medicationName}</Text>
          {caption ? (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          ) : null}
          {hasButtons && dose.status === 'missed' && (
            <Text variant="captionStrong" tone="error">
              {status}
            </Text>
          )}
        </View>
        {!hasButtons && (
          <Row gap={6} style={styles.status}>
            <Icon name={icon} size={20} color={color} />
            <Text color={color}>{status}</Text>
          </Row>
        )}
      </Touchable>
      {hasButtons && (
        <Row wraps style={isCompact ? styles.stackedButtons : styles.status}>
          <Button
            label={t('medications.dose.skip')}
            aria-label={t('medications.dose.skipLabel', labelValues)}
            variant="secondary"
            size="small"
            onPress={() => onAnswer(dose, 'skipped')}
            style={isCompact && styles.stackedButton}
          />
          <Button
            label={t('medications.dose.take')}
            aria-label={t('medications.dose.takeLabel', labelValues)}
            icon={isCompact ? undefined : 'checkmark'}
            size="small"
            onPress={() => onAnswer(dose, 'taken')}
            style={isCompact && styles.stackedButton}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  summary: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  status: { flexShrink: 1, justifyContent: 'flex-end', marginLeft: 'auto' },
  stackedButtons: { width: '100%' },
  stackedButton: { flexGrow: 1 },
});
