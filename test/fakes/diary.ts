import { createEmptyDiary } from '../../src/domain/diary';
import type { Diary, PartitionedCollection } from '../../src/domain/diary';
import { DOSE_SCHEME } from '../../src/domain/doses/partitionScheme';
import type { DoseLog } from '../../src/domain/doses/types';
import { changePartitions } from '../../src/domain/partitions';
import type { Partitions } from '../../src/domain/partitions';
import { READING_SCHEME } from '../../src/domain/readings/partitionScheme';
import type { ReadingBase, ReadingLists } from '../../src/domain/readings/types';
import { createDefaultSettings } from '../../src/domain/settings';
import type { Settings } from '../../src/domain/settings';

/** A diary with plain lists in place of partitions. */
export interface DiaryContents
  extends Partial<ReadingLists>, Partial<Omit<Diary, PartitionedCollection | 'settings'>> {
  doses?: readonly DoseLog[];
  settings?: Partial<Settings>;
}

const SETTINGS: Settings = {
  ...createDefaultSettings(
    { languageCodes: ['en'], regionCode: null },
    '11111111-1111-4111-8111-111111111111',
    '2026-01-01T00:00:00.000Z',
  ),
  disclaimerAccepted: true,
};

function partitionReadings<TReading extends ReadingBase>(
  readings: readonly TReading[] = [],
): Partitions<TReading> {
  return changePartitions<TReading>({}, { saved: readings }, READING_SCHEME);
}

/** English, metric and mg/dL, with the disclaimer accepted, unless contents says otherwise. */
export function buildDiary({ settings, ...contents }: DiaryContents = {}): Diary {
  return {
    ...createEmptyDiary({ ...SETTINGS, ...settings }),
    ...contents,
    bloodPressure: partitionReadings(contents.bloodPressure),
    pulse: partitionReadings(contents.pulse),
    glucose: partitionReadings(contents.glucose),
    bmi: partitionReadings(contents.bmi),
    doses: changePartitions({}, { saved: contents.doses }, DOSE_SCHEME),
  };
}
