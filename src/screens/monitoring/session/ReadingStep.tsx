import { useState } from 'react';
import type { ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { DiscardDialog } from '../../../components/common/DiscardDialog';
import { Field } from '../../../components/common/Field';
import { Notice } from '../../../components/common/Notice';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Text } from '../../../components/common/Text';
import { BloodPressureFields } from '../../../components/readings/BloodPressureFields';
import type { GridCell } from '../../../domain/monitoring/grid';
import { buildReading } from '../../../domain/readings/forms/buildReading';
import { ARMS } from '../../../domain/readings/types';
import type { BPReading } from '../../../domain/readings/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBloodPressureForm } from '../../../hooks/useBloodPressureForm';
import { useExitGuard } from '../../../hooks/useExitGuard';
import { useSave } from '../../../hooks/useSave';
import { submitForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { saveSessionReading } from '../../../store/thunks/monitoring';

import { SessionLayout } from './SessionLayout';

interface ReadingStepProps {
  planId: string;
  cell: GridCell;
  /** The form stays when the session ends, so that typed values can still be saved. */
  hasEnded: boolean;
  onSaved: (reading: BPReading) => void;
}

export function ReadingStep({ planId, cell, hasEnded, onSaved }: ReadingStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock, system } = useServices();
  const [id] = useState(system.createId);
  const form = useBloodPressureForm();
  const guard = useExitGuard(useFormState({ control: form.control }).isDirty);
  const title = t(`monitoring.session.${cell.readings.length === 0 ? 'first' : 'second'}Reading`);
  useAnnouncement(title);

  const { save, isSaving } = useSave(async () => {
    const measurement = await submitForm(form);
    if (!measurement) return;
    // The instructions ask for a seated measurement, whatever position was last used.
    const reading = buildReading(
      { ...measurement, position: 'sitting' as const },
      { id, now: clock.getNow() },
    );
    await dispatch(saveSessionReading(planId, cell, reading));
    Keyboard.dismiss();
    system.playHaptic('success');
    onSaved(reading);
  });

  return (
    <SessionLayout
      cell={cell}
      footer={
        <Button label={t('monitoring.session.saveReading')} isLoading={isSaving} onPress={save} />
      }
    >
      {hasEnded && (
        <Notice
          tone="warning"
          title={t('monitoring.session.endedTitle')}
          message={t('monitoring.session.endedMessage')}
          isAnnounced
        />
      )}
      <View>
        <Text variant="title">{title}</Text>
        <Text tone="secondary">{t('monitoring.session.enterValues')}</Text>
      </View>
      <BloodPressureFields form={form} autoFocus />
      <Controller
        control={form.control}
        name="arm"
        render={({ field }) => (
          <Field label={t('forms.arm')}>
            <SegmentedControl
              label={t('forms.arm')}
              options={ARMS.map((value) => ({ value, label: t(`readings.arm.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <DiscardDialog guard={guard} />
    </SessionLayout>
  );
}
