import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimeButton } from '../../components/common/DateTimeButton';
import { Field } from '../../components/common/Field';
import { FieldError } from '../../components/common/FieldError';
import { SectionHeading } from '../../components/common/SectionHeading';
import type { LocalTime } from '../../domain/dates/localDate';
import { getDayPart } from '../../domain/dates/timestamp';
import type { DayPart } from '../../domain/dates/timestamp';
import { getReminderTime } from '../../domain/monitoring/plan';
import { SESSION_WINDOWS } from '../../domain/monitoring/sessionWindow';
import { DAY_PARTS } from '../../domain/monitoring/types';
import type { ReminderTimes } from '../../domain/monitoring/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/layout';

interface ReminderTimeFieldsProps {
  times: ReminderTimes;
  /** Called only with a time inside its session's window. */
  onChange: (change: Partial<ReminderTimes>) => void;
}

export function ReminderTimeFields({ times, onChange }: ReminderTimeFieldsProps): ReactElement {
  const { t, formatTime } = useFormatter();
  const { hasLargeText } = useLayout();
  const [error, setError] = useState<string>();

  function changeTime(dayPart: DayPart, time: LocalTime): void {
    if (getDayPart(time) !== dayPart) {
      const { firstTime, lastTime } = SESSION_WINDOWS[dayPart];
      const window = { start: formatTime(firstTime), end: formatTime(lastTime) };
      setError(t('monitoring.reminders.outsideWindow', window));
      return;
    }
    setError(undefined);
    onChange(dayPart === 'morning' ? { morningTime: time } : { eveningTime: time });
  }

  return (
    <>
      <SectionHeading title={t('monitoring.reminders.title')} />
      <View style={[styles.fields, !hasLargeText && styles.sideBySide]}>
        {DAY_PARTS.map((dayPart) => (
          <View key={dayPart} style={!hasLargeText && styles.column}>
            <Field label={t(`readings.${dayPart}`)}>
              <DateTimeButton
                mode="time"
                label={t(`monitoring.reminders.${dayPart}`)}
                value={getReminderTime(times, dayPart)}
                onChange={(time) => changeTime(dayPart, time)}
              />
            </Field>
          </View>
        ))}
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
