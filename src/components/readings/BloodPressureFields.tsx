import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NumberRange } from '../../domain/numbers';
import { DIASTOLIC_LIMITS, SYSTOLIC_LIMITS } from '../../domain/readings/bloodPressure';
import { getPressureAdvice } from '../../domain/readings/careAdvice';
import { parsePressure } from '../../domain/readings/forms/bloodPressureForm';
import type { BloodPressureValues } from '../../domain/readings/forms/bloodPressureForm';
import { INPUT_ERRORS } from '../../domain/readings/forms/numberInput';
import { ENTERED_PULSE_LIMITS } from '../../domain/readings/pulse';
import type { BloodPressureForm } from '../../hooks/useBloodPressureForm';

import { BloodPressureScale } from './BloodPressureScale';
import { CareNotice } from './CareNotice';
import { NumberInputGroup } from './NumberInputGroup';
import type { NumberInputDefinition } from './NumberInputGroup';

interface BloodPressureFieldsProps {
  form: BloodPressureForm;
  /** Starts with the focus in systolic. */
  autoFocus?: boolean;
}

/** The three numbers with their errors, the live category and the care notice. */
export function BloodPressureFields({ form, autoFocus }: BloodPressureFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [systolic, diastolic] = useWatch({
    control: form.control,
    name: ['systolic', 'diastolic'],
  });
  const pressure = parsePressure(systolic, diastolic);

  function defineInput(
    name: 'systolic' | 'diastolic' | 'pulse',
    label: string,
    caption: string,
    limits: NumberRange,
  ): NumberInputDefinition<BloodPressureValues> {
    return {
      name,
      label,
      caption,
      characterCount: 3,
      integerLimits: limits,
      formatError: (error) =>
        error === INPUT_ERRORS.pressureOrder
          ? t('forms.error.pressureOrder')
          : t(`forms.error.${name}`, { ...limits }),
    };
  }

  const inputs = [
    defineInput('systolic', t('readings.systolic'), t('readings.unit.mmHg'), SYSTOLIC_LIMITS),
    defineInput('diastolic', t('readings.diastolic'), t('readings.unit.mmHg'), DIASTOLIC_LIMITS),
    defineInput('pulse', t('readings.metric.pulse'), t('forms.optional'), ENTERED_PULSE_LIMITS),
  ];

  return (
    <>
      <NumberInputGroup
        form={form}
        inputs={inputs}
        autoFocusName={autoFocus ? 'systolic' : undefined}
      />
      <BloodPressureScale pressure={pressure} />
      <CareNotice advice={pressure && getPressureAdvice(pressure)} />
    </>
  );
}
