import type { ReactElement } from 'react';

import { getCareAdvice } from '../../domain/readings/careAdvice';
import type { Metric, ReadingByMetric } from '../../domain/readings/types';

import { CareNotice } from './CareNotice';

interface ReadingCareNoticeProps<TMetric extends Metric> {
  metric: TMetric;
  reading: ReadingByMetric[TMetric];
}

/** Renders nothing unless the reading is a crisis, a low pressure or a low glucose value. */
export function ReadingCareNotice<TMetric extends Metric>({
  metric,
  reading,
}: ReadingCareNoticeProps<TMetric>): ReactElement {
  return <CareNotice advice={getCareAdvice(metric, reading)} />;
}
