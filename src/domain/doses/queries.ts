import type { LocalDate } from '../dates/localDate';
import { getEpochMs } from '../dates/timestamp';
import type { Timestamp } from '../dates/timestamp';
import { getPartitionKey, listPartitionKeys } from '../partitions';
import type { Partitions } from '../partitions';

import type { DoseLog } from './types';

type Partition = readonly DoseLog[];

/** Partitions are immutable, so each is read once however long the diary is. */
function memoizeByPartition<TResult>(
  compute: (partition: Partition) => TResult,
): (partition: Partition) => TResult {
  const results = new WeakMap<Partition, TResult>();
  return (partition) => {
    const result = results.get(partition) ?? compute(partition);
    results.set(partition, result);
    return result;
  };
}

const listPendingInPartition = memoizeByPartition((partition) =>
  partition.filter((dose) => dose.status === 'pending'),
);

const indexPartition = memoizeByPartition(
  (partition) => new Map(partition.map((dose) => [dose.id, dose])),
);

const indexLastTakenInPartition = memoizeByPartition((partition) => {
  const actedAtByMedicationId = new Map<string, Timestamp>();
  for (const { medicationId, status, actedAt } of partition) {
    if (status !== 'taken' || actedAt === null) continue;
    const latestActedAt = actedAtByMedicationId.get(medicationId);
    if (!latestActedAt || getEpochMs(actedAt) > getEpochMs(latestActedAt)) {
      actedAtByMedicationId.set(medicationId, actedAt);
    }
  }
  return actedAtByMedicationId;
});

/** Reads every month, because a restored backup can hold pending doses of any age. */
export function listPendingDoses(doses: Partitions<DoseLog>): DoseLog[] {
  return Object.values(doses).flatMap(listPendingInPartition);
}

export function findDose(
  doses: Partitions<DoseLog>,
  { id, localDate }: Pick<DoseLog, 'id' | 'localDate'>,
): DoseLog | undefined {
  const partition = doses[getPartitionKey(localDate)];
  return partition && indexPartition(partition).get(id);
}

export function listDosesFrom(doses: Partitions<DoseLog>, startDate: LocalDate): DoseLog[] {
  const firstKey = getPartitionKey(startDate);
  return listPartitionKeys(doses)
    .filter((partitionKey) => partitionKey >= firstKey)
    .flatMap((partitionKey) => doses[partitionKey] ?? [])
    .filter((dose) => dose.localDate >= startDate);
}

export function findLastTakenAt(
  doses: Partitions<DoseLog>,
  medicationId: string,
): Timestamp | null {
  for (const partitionKey of listPartitionKeys(doses).reverse()) {
    const actedAt = indexLastTakenInPartition(doses[partitionKey] ?? []).get(medicationId);
    if (actedAt) return actedAt;
  }
  return null;
}
