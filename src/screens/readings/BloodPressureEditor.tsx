import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BloodPressureFields } from '../../components/readings/BloodPressureFields';
import { ARMS, MOODS, POSITIONS } from '../../domain/readings/types';
import type { BPReading } from '../../domain/readings/types';
import { useBloodPressureForm } from '../../hooks/useBloodPressureForm';

import { ChoiceField } from './ChoiceField';
import { ReadingForm } from './ReadingForm';

export function BloodPressureEditor({ reading }: { reading?: BPReading }): ReactElement {
  const { t } = useTranslation();
  const form = useBloodPressureForm(reading);
  const positions = POSITIONS.map((value) => ({ value, label: t(`readings.position.${value}`) }));
  const arms = ARMS.map((value) => ({ value, label: t(`readings.arm.${value}`) }));
  const moods = MOODS.map((value) => ({ value, label: t(`readings.mood.${value}`) }));

  return (
    <ReadingForm
      metric="bloodPressure"
      form={form}
      storedReading={reading}
      footnote={t('readings.bpScaleNote')}
      contextFields={
        <>
          <ChoiceField
            form={form}
            name="position"
            label={t('forms.position')}
            options={positions}
          />
          <ChoiceField form={form} name="arm" label={t('forms.arm')} options={arms} />
          <ChoiceField form={form} name="mood" label={t('forms.mood')} options={moods} isOptional />
        </>
      }
    >
      <BloodPressureFields form={form} autoFocus={!reading} />
    </ReadingForm>
  );
}
