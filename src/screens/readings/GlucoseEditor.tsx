import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CareNotice } from '../../components/readings/CareNotice';
import { NumberInputGroup } from '../../components/readings/NumberInputGroup';
import type { NumberInputDefinition } from '../../components/readings/NumberInputGroup';
import { getGlucoseAdvice } from '../../domain/readings/careAdvice';
import {
  createGlucoseSchema,
  createGlucoseValueSchema,
} from '../../domain/readings/forms/glucoseForm';
import type { GlucoseValues } from '../../domain/readings/forms/glucoseForm';
import { INPUT_ERRORS } from '../../domain/readings/forms/numberInput';
import { GLUCOSE_LIMITS } from '../../domain/readings/glucose';
import type { GlucoseReading } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useSchemaForm } from '../../hooks/useSchemaForm';

import { GlucoseScale } from './GlucoseScale';
import { MealContextField } from './MealContextField';
import { ReadingForm } from './ReadingForm';
import { useDebouncedValue } from './useDebouncedValue';

/** Typing 250 passes through 25, which must not raise the urgent notice. */
const CARE_NOTICE_DELAY_MS = 1200;

export function GlucoseEditor({ reading }: { reading?: GlucoseReading }): ReactElement {
  const { t, formatNumber, glucoseUnit } = useFormatter();
  const { name, unit, fractionDigits, formatValues } = useMetricDefinition('glucose');
  const form = useSchemaForm(createGlucoseSchema(glucoseUnit, reading), () => ({
    value: reading ? formatValues([reading.valueMgDl]) : '',
    context: reading?.context ?? null,
  }));
  const [text, context] = useWatch({ control: form.control, name: ['value', 'context'] });
  const valueMgDl = createGlucoseValueSchema(glucoseUnit, reading).safeParse(text).data ?? null;
  const advice = valueMgDl === null ? null : getGlucoseAdvice(valueMgDl);
  const debouncedAdvice = useDebouncedValue(advice, CARE_NOTICE_DELAY_MS);

  const input: NumberInputDefinition<GlucoseValues> = {
    name: 'value',
    label: name,
    caption: unit,
    characterCount: 5,
    formatError: (error) =>
      t(`forms.error.${error === INPUT_ERRORS.outOfRange ? 'glucoseOutOfRange' : 'glucose'}`, {
        min: formatNumber(GLUCOSE_LIMITS[glucoseUnit].min, fractionDigits),
        max: formatNumber(GLUCOSE_LIMITS[glucoseUnit].max, fractionDigits),
        unit,
      }),
  };

  return (
    <ReadingForm
      metric="glucose"
      form={form}
      storedReading={reading}
      footnote={t('forms.footnote.glucose')}
    >
      <NumberInputGroup
        form={form}
        inputs={[input]}
        autoFocusName={reading ? undefined : 'value'}
      />
      <MealContextField form={form} />
      <GlucoseScale valueMgDl={valueMgDl} context={context} />
      <CareNotice advice={advice === debouncedAdvice ? advice : null} />
    </ReadingForm>
  );
}
