import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fromWallClockMs, toWallClockMs } from '../../domain/dates/localDate';
import type { LocalDate } from '../../domain/dates/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';

import { Button } from './Button';
import { Sheet } from './Sheet';

/** The pickers take a date and a time together; the one that is not being picked is arbitrary. */
const ARBITRARY_DATE = '2001-01-10';
const ARBITRARY_TIME = '12:00';

export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** A LocalDate or a LocalTime, by mode. */
  value: string;
  maximumDate?: LocalDate;
  onChange: (value: string) => void;
  /** Also called after a change. */
  onClose: () => void;
}

function toPickerValue(mode: DateTimeDialogProps['mode'], value: string): number {
  return mode === 'date'
    ? toWallClockMs(value, ARBITRARY_TIME)
    : toWallClockMs(ARBITRARY_DATE, value);
}

/** The platform's picker, shown for as long as it is mounted. */
export function DateTimeDialog({
  mode,
  title,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { language, uses24HourClock } = useFormatter();
  const { presentation, Picker } = useServices().dateTimePicker;
  const [valueMs, setValueMs] = useState(toPickerValue(mode, value));

  function confirmValue(confirmedMs: number): void {
    onClose();
    onChange(fromWallClockMs(confirmedMs)[mode]);
  }

  const picker = (
    <Picker
      mode={mode}
      valueMs={valueMs}
      maximumMs={maximumDate === undefined ? undefined : toPickerValue('date', maximumDate)}
      language={language}
      uses24HourClock={uses24HourClock}
      onChange={presentation === 'dialog' ? confirmValue : setValueMs}
      onDismiss={onClose}
    />
  );
  if (presentation === 'dialog') return picker;
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.picker}>{picker}</View>
      <Button label={t('common.done')} onPress={() => confirmValue(valueMs)} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
