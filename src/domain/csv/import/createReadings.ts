import type { Instant } from '../../dates/timestamp';
import { forEachInChunks } from '../../progress';
import type { ProgressListener } from '../../progress';
import { classifyBloodPressure } from '../../readings/bloodPressure';
import { calculateBmi, classifyBmi } from '../../readings/bmi';
import { classifyGlucose } from '../../readings/glucose';
import type { Metric, ReadingByMetric, ReadingLists } from '../../readings/types';

import type { ImportEntry } from './types';

interface ImportContext {
  importId: string;
  importedAt: Instant;
  /** For weights that come without a height. */
  heightCm: number | null;
}

export async function createReadings(
  entries: readonly ImportEntry[],
  { importId, importedAt, heightCm: defaultHeightCm }: ImportContext,
  createId: () => string,
  onProgress: ProgressListener,
): Promise<ReadingLists> {
  const lists: { [TMetric in Metric]: ReadingByMetric[TMetric][] } = {
    bloodPressure: [],
    pulse: [],
    glucose: [],
    bmi: [],
  };
  await forEachInChunks(entries, onProgress, ({ measuredAt, note, values, lineNumber }) => {
    const base = {
      id: createId(),
      measuredAt,
      note,
      createdAt: importedAt,
      updatedAt: importedAt,
      importId,
    };
    if (values.metric === 'bloodPressure') {
      const { metric, ...fields } = values;
      lists[metric].push({ ...base, ...fields, category: classifyBloodPressure(fields) });
    } else if (values.metric === 'pulse') {
      const { metric, ...fields } = values;
      lists[metric].push({ ...base, ...fields });
    } else if (values.metric === 'glucose') {
      const { valueMgDl, context } = values;
      lists.glucose.push({
        ...base,
        valueMgDl,
        context,
        range: classifyGlucose(valueMgDl, context),
      });
    } else {
      const { weightKg, inputUnits } = values;
      const heightCm = values.heightCm ?? defaultHeightCm;
      if (heightCm === null) {
        throw new RangeError(`heightCm is required for the weight at lineNumber=${lineNumber}`);
      }
      const bmi = calculateBmi(heightCm, weightKg);
      lists.bmi.push({ ...base, heightCm, weightKg, bmi, category: classifyBmi(bmi), inputUnits });
    }
  });
  return lists;
}
