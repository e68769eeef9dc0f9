import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeButton } from '../../components/common/DateTimeButton';
import { Field } from '../../components/common/Field';
import { Row } from '../../components/common/Row';
import type { LocalDate, LocalTime } from '../../domain/dates/localDate';
import { getLocalDate, getLocalTime, toTimestamp } from '../../domain/dates/timestamp';
import { useNow } from '../../hooks/useNow';

import type { DetailsForm } from './useReadingForm';

/** Follows the clock until a date or a time is picked. */
export function MeasuredAtField({ form }: { form: DetailsForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const now = toTimestamp(useNow());
  const { errors } = useFormState({ control });
  const [pickedDate, pickedTime] = useWatch({ control, name: ['date', 'time'] });
  const today = getLocalDate(now);
  const date = pickedDate ?? today;
  const time = pickedTime ?? getLocalTime(now);

  function setMeasuredAt(newDate: LocalDate, newTime: LocalTime): void {
    form.setValue('date', newDate, { shouldDirty: true });
    form.setValue('time', newTime, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Field error={errors.time && t('forms.error.future')}>
      <Row wraps>
        <DateTimeButton
          mode="date"
          label={t('common.date')}
          value={date}
          // After a flight west, a stored reading can be dated tomorrow.
          maximumDate={date > today ? date : today}
          onChange={(newDate) => setMeasuredAt(newDate, time)}
        />
        <DateTimeButton
          mode="time"
          label={t('common.time')}
          value={time}
          onChange={(newTime) => setMeasuredAt(date, newTime)}
        />
      </Row>
    </Field>
  );
}
