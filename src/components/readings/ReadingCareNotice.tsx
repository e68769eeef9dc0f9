import type { ReactElement } from 'react';

import { getGlucoseAdvice, getPressureAdvice } from '../../domain/readings/careAdvice';
import type { CareAdvice } from '../../domain/readings/careAdvice';
import type { Metric, ReadingByMetric } from '../../domain/readings/types';

import { CareNotice } from './CareNotice';

const ADVICE_RULES: {
  [TMetric in Metric]: (reading: ReadingByMetric[TMetric]) => CareAdvice | null;
} = {
  bloodPressure: getPressureAdvice,
  glucose: ({ valueMgDl }) => getGlucoseAdvice(valueMgDl),
  pulse: () => null,
  bmi: () => null,
};

interface ReadingCareNoticeProps<TMetric extends Metric> {
  metric: TMetric;
  reading: ReadingByMetric[TMetric];
}

/** Renders nothing unless the reading is a crisis, a low pressure or a low glucose value. */
export function ReadingCareNotice<TMetric extends Metric>({
  metric,
  reading,
}: ReadingCareNoticeProps<TMetric>): ReactElement {
  return <CareNotice advice={ADVICE_RULES[metric](reading)} />;
}
