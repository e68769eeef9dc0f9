import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../domain/dates/timestamp';
import type { Timestamp } from '../../domain/dates/timestamp';
import { getCareAdvice } from '../../domain/readings/careAdvice';
import { buildReading } from '../../domain/readings/forms/buildReading';
import type { Measurement } from '../../domain/readings/forms/buildReading';
import { createDetailsSchema, getDetailsValues } from '../../domain/readings/forms/detailsForm';
import type { Details, DetailsValues } from '../../domain/readings/forms/detailsForm';
import type { Metric, ReadingBase, ReadingByMetric } from '../../domain/readings/types';
import { showFlashMessage } from '../../hooks/flashMessage';
import { useExitGuard } from '../../hooks/useExitGuard';
import type { ExitGuard } from '../../hooks/useExitGuard';
import { useReadingDeletion } from '../../hooks/useReadingDeletion';
import { useSave } from '../../hooks/useSave';
import { submitForm, useSchemaForm } from '../../hooks/useSchemaForm';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { saveReading } from '../../store/thunks/readings';

export type DetailsForm = SchemaForm<DetailsValues, Details>;
export type FormSection = 'measurement' | 'details';

export interface ReadingFormOptions<TMetric extends Metric, TValues extends FieldValues> {
  metric: TMetric;
  /** Holds the fields that are specific to the metric. */
  form: SchemaForm<TValues, Measurement<ReadingByMetric[TMetric]>>;
  storedReading?: ReadingByMetric[TMetric];
  /** The time of a camera result. Such a form has something to lose before anything is edited. */
  resultMeasuredAt?: Timestamp;
  /** Receives the first section that has an error. */
  onInvalid?: (section: FormSection) => void;
}

interface ReadingFormControls {
  detailsForm: DetailsForm;
  guard: ExitGuard;
  save: () => void;
  isSaving: boolean;
  deleteStoredReading: () => void;
}

/** The save path of every reading: validates, writes, then opens the metric's History. */
export function useReadingForm<TMetric extends Metric, TValues extends FieldValues>({
  metric,
  form,
  storedReading,
  resultMeasuredAt,
  onInvalid,
}: ReadingFormOptions<TMetric, TValues>): ReadingFormControls {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ReadingEditor'>['navigation']>();
  const dispatch = useAppDispatch();
  const { clock, system } = useServices();
  const [id] = useState(() => storedReading?.id ?? system.createId());
  // The screen still receives taps while it slides away after a save or a deletion.
  const isFinished = useRef(false);

  const original = resultMeasuredAt ? { measuredAt: resultMeasuredAt, note: '' } : storedReading;
  const detailsForm = useSchemaForm(createDetailsSchema(clock.getNow, original), () =>
    getDetailsValues(original),
  );
  const dirtyStates = [form.formState.isDirty, detailsForm.formState.isDirty];
  const guard = useExitGuard(resultMeasuredAt !== undefined || dirtyStates.includes(true));

  const { save, isSaving } = useSave(async () => {
    if (isFinished.current) return;
    const [measurement, details] = await Promise.all([submitForm(form), submitForm(detailsForm)]);
    if (measurement === null || details === null) {
      system.playHaptic('warning');
      onInvalid?.(measurement === null ? 'measurement' : 'details');
      return;
    }

    const options = { ...details, id, now: clock.getNow(), storedReading };
    // TypeScript cannot prove that Measurement<T> & ReadingBase is T while T is generic.
    const reading = buildReading(measurement, options) as ReadingBase as ReadingByMetric[TMetric];
    await dispatch(saveReading(metric, reading, storedReading));
    isFinished.current = true;
    system.playHaptic('success');
    // A care notice confirms the save too, and nothing should distract from it.
    if (getCareAdvice(metric, reading) === null) showFlashMessage({ text: t('history.saved') });
    const date = getLocalDate(reading.measuredAt);
    guard.exit(() => navigation.popTo('History', { metric, date, savedReadingId: id }));
  });

  const deleteReading = useReadingDeletion(metric, () => {
    isFinished.current = true;
    guard.exit();
  });

  function deleteStoredReading(): void {
    if (storedReading && !isSaving && !isFinished.current) deleteReading(storedReading);
  }

  return { detailsForm, guard, save, isSaving, deleteStoredReading };
}
