import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { Control, FieldError } from 'react-hook-form';

import { ChipGroup } from '../../components/common/ChipGroup';
import { Field } from '../../components/common/Field';
import { ListCard } from '../../components/common/ListCard';
import { Notice } from '../../components/common/Notice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TextField } from '../../components/common/TextField';
import type { TextFieldProps } from '../../components/common/TextField';
import { WEEKDAYS } from '../../domain/dates/localDate';
import { getToday } from '../../domain/dates/timestamp';
import { getScheduleChangeDate, isSameSchedule } from '../../domain/doses/editing';
import { parseErrorCode } from '../../domain/doses/medicationForm';
import type { MedicationFormValues } from '../../domain/doses/medicationForm';
import { getScheduleOnDate } from '../../domain/doses/schedule';
import {
  FREQUENCIES,
  MAX_DOSAGE_LENGTH,
  MAX_MEDICATION_NAME_LENGTH,
} from '../../domain/doses/types';
import type { Medication } from '../../domain/doses/types';
import { MAX_NOTE_LENGTH } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { formatWeekday } from '../../i18n/doseText';
import { selectDoses, selectMedications } from '../../store/selectors/medications';

import { ReminderTimesField } from './ReminderTimesField';

interface MedicationFieldsProps {
  control: Control<MedicationFormValues>;
  medicationId: string;
  storedMedication: Medication | undefined;
}

export function MedicationFields({
  control,
  medicationId,
  storedMedication,
}: MedicationFieldsProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const now = useNow();
  const doses = useAppSelector(selectDoses);
  const medications = useAppSelector(selectMedications);
  const [name, frequency, weekdays, reminderTimes] = useWatch({
    control,
    name: ['name', 'frequency', 'weekdays', 'reminderTimes'],
  });

  const today = getToday(now);
  const startsTomorrow =
    storedMedication !== undefined &&
    frequency !== 'asNeeded' &&
    !isSameSchedule(getScheduleOnDate(storedMedication, today), {
      frequency,
      weekdays,
      reminderTimes,
    }) &&
    getScheduleChangeDate(doses, medicationId, now) > today;
  const isNameRepeated = medications.some(
    (other) => other.id !== medicationId && other.name.toLowerCase() === name.trim().toLowerCase(),
  );

  function formatError(error: FieldError | undefined): string | undefined {
    const code = parseErrorCode(error?.message);
    return code && t(`medications.editor.errors.${code}`);
  }

  function renderTextField(
    fieldName: 'name' | 'dosage' | 'notes',
    props: Partial<TextFieldProps>,
  ): ReactElement {
    return (
      <Controller
        control={control}
        name={fieldName}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(`medications.editor.${fieldName}`)}
            placeholder={t(`medications.editor.${fieldName}Placeholder`)}
            value={field.value}
            error={formatError(fieldState.error)}
            onChangeText={field.onChange}
            {...props}
          />
        )}
      />
    );
  }

  return (
    <>
      {renderTextField('name', {
        maxLength: MAX_MEDICATION_NAME_LENGTH,
        // Autocorrection can turn one medicine's name into another's.
        autoCorrect: false,
        hint: isNameRepeated ? t('medications.editor.duplicateName') : undefined,
      })}
      {renderTextField('dosage', {
        maxLength: MAX_DOSAGE_LENGTH,
        autoCorrect: false,
        autoCapitalize: 'none',
      })}
      <Controller
        control={control}
        name="frequency"
        render={({ field }) => (
          <Field
            label={t('medications.editor.frequency')}
            hint={frequency === 'asNeeded' ? t('medications.editor.asNeededHint') : undefined}
          >
            <SegmentedControl
              label={t('medications.editor.frequency')}
              options={FREQUENCIES.map((value) => ({
                value,
                label: t(`medications.frequency.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {frequency === 'weekdays' && (
        <Controller
          control={control}
          name="weekdays"
          render={({ field, fieldState }) => (
            <Field label={t('medications.editor.weekdays')} error={formatError(fieldState.error)}>
              <ChipGroup
                label={t('medications.editor.weekdays')}
                options={WEEKDAYS.map((value) => ({
                  value,
                  label: formatWeekday(formatter, value, 'weekdayShort'),
                  accessibleName: formatWeekday(formatter, value, 'weekday'),
                }))}
                selectedValues={field.value}
                allowsMultiple
                onPress={(weekday) =>
                  field.onChange(
                    field.value.includes(weekday)
                      ? field.value.filter((other) => other !== weekday)
                      : [...field.value, weekday].sort(),
                  )
                }
              />
            </Field>
          )}
        />
      )}
      {frequency !== 'asNeeded' && (
        <Controller
          control={control}
          name="reminderTimes"
          render={({ field, fieldState }) => (
            <ReminderTimesField
              times={field.value}
              error={formatError(fieldState.error)}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {startsTomorrow && (
        <Notice tone="info" message={t('medications.editor.startsTomorrow')} isAnnounced />
      )}
      {renderTextField('notes', { maxLength: MAX_NOTE_LENGTH, multiline: true })}
      <ListCard>
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              title={t('medications.editor.active')}
              caption={t('medications.editor.activeCaption')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListCard>
    </>
  );
}
