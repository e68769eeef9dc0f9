import type { ReactElement } from 'react';

import { NumberInputGroup } from '../../components/readings/NumberInputGroup';
import { useFormatter } from '../../hooks/useFormatter';
import { defineHeightInputs } from '../readings/bmiInputs';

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
