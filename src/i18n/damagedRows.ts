import type { DateRange } from '../domain/dates/period';
import type { Collection, DamagedRow } from '../domain/diary';
import { isPartitionInRange } from '../domain/partitions';

import type { Formatter } from './formatter';

const COLLECTION_NAME_KEYS = {
  bloodPressure: 'readings.metric.bloodPressure',
  pulse: 'readings.metric.pulse',
  glucose: 'readings.metric.glucose',
  bmi: 'readings.metric.bmi',
  doses: 'readings.damagedName.doses',
  medications: 'readings.damagedName.medications',
  medicationChanges: 'readings.damagedName.medicationChanges',
  monitoringPlans: 'readings.damagedName.monitoringPlans',
} as const satisfies Partial<Record<Collection, string>>;

/** The collections that hold the user's own entries. */
export type EntryCollection = keyof typeof COLLECTION_NAME_KEYS;

export const ENTRY_COLLECTIONS = Object.keys(COLLECTION_NAME_KEYS) as EntryCollection[];

/** Names the unreadable rows of the collections that the range touches, or returns null. */
export function describeDamagedRows(
  damagedRows: readonly DamagedRow[],
  collections: readonly EntryCollection[],
  range: DateRange,
  { t, formatDate }: Formatter,
): string | null {
  const names = collections.flatMap((collection) =>
    damagedRows
      .filter((row) => row.collection === collection)
      .filter((row) => row.partitionKey === null || isPartitionInRange(row.partitionKey, range))
      .map(({ partitionKey }) => {
        const name = t(COLLECTION_NAME_KEYS[collection]);
        if (partitionKey === null) return name;
        const month = formatDate(`${partitionKey}-01`, 'monthYear');
        return t('readings.damagedName.month', { collection: name, month });
      }),
  );
  return names.length === 0
    ? null
    : t('readings.damagedMessage', { names: [...new Set(names)].join('; ') });
}
