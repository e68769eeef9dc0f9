import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { Control, FieldError } from 'react-hook-form';

import { Field } from '../../components/common/Field';
import { ListCard } from '../../components/common/ListCard';
import { Notice } from '../../components/common/Notice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TextField } from '../../components/common/TextField';
import type { TextFieldProps } from '../../components/common/TextField';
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
import { selectDoses, selectMedications } from '../../store/selectors/medications';

import { ReminderTimesField } from './ReminderTimesField';
import { WeekdaysField } from './WeekdaysField';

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
  const { t } = useFormatter();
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
            <WeekdaysField
              weekdays={field.value}
              error={formatError(fieldState.error)}
              onChange={field.onChange}
            />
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
