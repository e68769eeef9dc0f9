import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/common/Button';
import { DateTimeButton } from '../../components/common/DateTimeButton';
import { DateTimeDialog } from '../../components/common/DateTimeDialog';
import { Field } from '../../components/common/Field';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import type { LocalTime } from '../../domain/dates/localDate';
import { suggestReminderTime } from '../../domain/doses/medicationForm';
import { useFormatter } from '../../hooks/useFormatter';

interface ReminderTimesFieldProps {
  times: LocalTime[];
  error: string | undefined;
  onChange: (times: LocalTime[]) => void;
}

export function ReminderTimesField({
  times,
  error,
  onChange,
}: ReminderTimesFieldProps): ReactElement {
  const { t, formatTime } = useFormatter();
  const [isAdding, setIsAdding] = useState(false);
  const label = t('medications.editor.reminderTime');

  function replaceTime(index: number, ...newTimes: LocalTime[]): void {
    onChange([...times.slice(0, index), ...newTimes, ...times.slice(index + 1)].sort());
  }

  return (
    <Field label={t('medications.editor.reminderTimes')} error={error}>
      {times.map((time, index) => (
        <Row key={index}>
          <DateTimeButton
            mode="time"
            label={label}
            value={time}
            onChange={(newTime) => replaceTime(index, newTime)}
          />
          <IconButton
            icon="trash-outline"
            label={t('medications.editor.removeTime', { time: formatTime(time) })}
            onPress={() => replaceTime(index)}
          />
        </Row>
      ))}
      <Button
        label={t('medications.editor.addTime')}
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => {
          Keyboard.dismiss();
          setIsAdding(true);
        }}
      />
      {isAdding && (
        <DateTimeDialog
          mode="time"
          title={label}
          value={suggestReminderTime(times)}
          onChange={(time) => replaceTime(times.length, time)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}
