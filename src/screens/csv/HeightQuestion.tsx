import type { ReactElement } from 'react';

import { defineHeightInputs } from '../../components/readings/bmiInputs';
import { NumberInputGroup } from '../../components/readings/NumberInputGroup';
import { useFormatter } from '../../hooks/useFormatter';

import { QuestionCard } from './Questions';
import type { HeightForm } from './useHeightForm';

export function HeightQuestion({ form }: { form: HeightForm }): ReactElement {
  const formatter = useFormatter();
  const { t, unitSystem } = formatter;
  return (
    <QuestionCard title={t('csv.question.height')} hint={t('csv.question.heightHint')}>
      <NumberInputGroup form={form} inputs={defineHeightInputs(unitSystem, formatter)} />
    </QuestionCard>
  );
}
