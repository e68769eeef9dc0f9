import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedControl } from '../../components/common/SegmentedControl';
import { defineHeightInputs, defineWeightInput } from '../../components/readings/bmiInputs';
import { NumberInputGroup } from '../../components/readings/NumberInputGroup';
import { changeBmiUnits, createBmiSchema, getBmiValues } from '../../domain/readings/forms/bmiForm';
import type { BmiBaseline } from '../../domain/readings/forms/bmiForm';
import { getLatestReadings } from '../../domain/readings/queries';
import type { BMIEntry } from '../../domain/readings/types';
import { UNIT_SYSTEMS } from '../../domain/settings';
import type { UnitSystem } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppSelector } from '../../hooks/useStore';

import { BmiScale } from './BmiScale';
import { ReadingForm } from './ReadingForm';

export function BmiEditor({ reading }: { reading?: BMIEntry }): ReactElement {
  const formatter = useFormatter();
  const { t, formatNumber } = formatter;
  const partitions = useAppSelector((state) => state.diary.bmi);
  const [baseline, setBaseline] = useState<BmiBaseline>(() => ({
    units: formatter.unitSystem,
    heightCm: (reading ?? getLatestReadings(partitions, 1)[0])?.heightCm,
    weightKg: reading?.weightKg,
  }));
  const schema = createBmiSchema(baseline, reading);
  const form = useSchemaForm(schema, () => getBmiValues(baseline, formatNumber));
  const bmi = schema.safeParse(useWatch({ control: form.control })).data?.bmi ?? null;

  const inputs = [
    ...defineHeightInputs(baseline.units, formatter),
    defineWeightInput(baseline.units, formatter),
  ];
  const firstBlankInput = baseline.heightCm === undefined ? inputs[0] : inputs.at(-1);
  const unitOptions = UNIT_SYSTEMS.map((value) => ({
    value,
    label: t(`forms.unitSystem.${value}`),
  }));

  function selectUnits(units: UnitSystem): void {
    if (units === baseline.units) return;
    const newBaseline = changeBmiUnits(baseline, form.getValues(), units);
    setBaseline(newBaseline);
    form.reset(getBmiValues(newBaseline, formatNumber), { keepDefaultValues: true });
  }

  return (
    <ReadingForm
      metric="bmi"
      form={form}
      storedReading={reading}
      footnote={t('forms.footnote.bmi')}
    >
      <SegmentedControl
        label={t('forms.units')}
        options={unitOptions}
        value={baseline.units}
        onChange={selectUnits}
      />
      <NumberInputGroup
        form={form}
        inputs={inputs}
        autoFocusName={baseline.weightKg === undefined ? firstBlankInput?.name : undefined}
      />
      <BmiScale bmi={bmi} />
    </ReadingForm>
  );
}
