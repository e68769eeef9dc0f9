import type { Diary } from '../../domain/diary';
import type { KeyValueStorage } from '../../services/storage';

import type { StoredDiary } from './readStoredDiary';
import { listRowChanges, serializeRow } from './rowChanges';
import type { RowChange } from './rowChanges';
import { formatRowKey, formatRowName, INDEX_ROW_NAME, toQuarantineKey } from './rowKeys';
import type { RowName } from './rowKeys';

/** A large write is split so that the JavaScript thread is released between storage calls. */
const WRITE_BATCH_CHARACTER_COUNT = 1_000_000;

/** Calls must not overlap. After a rejection, storage still holds the previous diary. */
export interface DiaryWriter {
  write: (diary: Diary) => Promise<void>;
  /** Writes the diary with no reference to any existing row, quarantined rows included. */
  overwrite: (diary: Diary) => Promise<void>;
  /** Removes every row that the current index does not list. */
  removeUnreferencedRows: () => Promise<void>;
}

interface Snapshot {
  diary: Partial<Diary>;
  keyByRowName: ReadonlyMap<RowName, string>;
  quarantineKeys: readonly string[];
  /** Rows that the next write copies to their quarantine keys. */
  rowsToQuarantine: readonly (readonly [string, string])[];
}

const EMPTY_SNAPSHOT: Snapshot = {
  diary: {},
  keyByRowName: new Map(),
  quarantineKeys: [],
  rowsToQuarantine: [],
};

function createInitialSnapshot(stored: StoredDiary, formatVersion: number): Snapshot {
  return {
    // After a migration every row is written again under the new version.
    ...(stored.formatVersion === formatVersion ? stored : EMPTY_SNAPSHOT),
    quarantineKeys: stored.quarantineKeys,
    rowsToQuarantine: stored.unparsableRows.flatMap(({ key, text }) =>
      text === null ? [] : [[toQuarantineKey(key.text), text] as const],
    ),
  };
}

/**
 * No key is ever overwritten. Changed rows go under a new revision, then a new index lists every
 * current key, then unreferenced rows are removed. Writing the index is the commit point.
 */
export function createDiaryWriter(
  storage: KeyValueStorage,
  stored: StoredDiary,
  formatVersion: number,
): DiaryWriter {
  let snapshot = createInitialSnapshot(stored, formatVersion);
  let revision = stored.lastRevision;
  let failedIndexKey: string | null = null;
  /** Null until an index exists that describes the snapshot. */
  let referencedKeys: readonly string[] | null = null;
  let existingKeys = [...stored.allKeys];
  if (stored.indexKey !== null && stored.unparsableRows.length === 0) {
    referencedKeys = [stored.indexKey, ...stored.keyByRowName.values(), ...stored.quarantineKeys];
  }

  async function setRows(rows: readonly (readonly [string, string])[]): Promise<void> {
    if (rows.length === 0) return;
    existingKeys.push(...rows.map(([key]) => key));
    await storage.multiSet(rows);
  }

  async function writeChangedRows(base: Snapshot, changes: readonly RowChange[]) {
    const keyByRowName = new Map(base.keyByRowName);
    let batch: (readonly [string, string])[] = [];
    let batchCharacterCount = 0;
    for (const change of changes) {
      const rowName = formatRowName(change);
      keyByRowName.delete(rowName);
      if (change.value === undefined) continue;
      const row = [formatRowKey(formatVersion, revision, rowName), serializeRow(change)] as const;
      keyByRowName.set(rowName, row[0]);
      batch.push(row);
      batchCharacterCount += row[1].length;
      if (batchCharacterCount >= WRITE_BATCH_CHARACTER_COUNT) {
        await setRows(batch);
        batch = [];
        batchCharacterCount = 0;
      }
    }
    await setRows([...batch, ...base.rowsToQuarantine]);
    return keyByRowName;
  }

  /** iOS caches a failed write and stores it with the next one, which would commit the index. */
  async function removeFailedIndex(): Promise<void> {
    if (failedIndexKey === null) return;
    await storage.multiRemove([failedIndexKey]);
    failedIndexKey = null;
  }

  async function removeUnreferencedRows(): Promise<void> {
    await removeFailedIndex();
    if (referencedKeys === null) return;
    const referencedKeySet = new Set(referencedKeys);
    const unreferencedKeys = existingKeys.filter((key) => !referencedKeySet.has(key));
    if (unreferencedKeys.length === 0) return;
    await storage.multiRemove(unreferencedKeys);
    existingKeys = [...referencedKeys];
  }

  async function commitRevision(base: Snapshot, diary: Diary): Promise<void> {
    const changes = listRowChanges(base.diary, diary);
    if (changes.length === 0) return;
    await removeFailedIndex();
    revision += 1;

    const keyByRowName = await writeChangedRows(base, changes);
    const quarantineKeys = [...base.quarantineKeys, ...base.rowsToQuarantine.map(([key]) => key)];
    const listedKeys = [...keyByRowName.values(), ...quarantineKeys];
    const indexKey = formatRowKey(formatVersion, revision, INDEX_ROW_NAME);
    failedIndexKey = indexKey;
    await setRows([[indexKey, JSON.stringify(listedKeys)]]);
    failedIndexKey = null;

    snapshot = { diary, keyByRowName, quarantineKeys, rowsToQuarantine: [] };
    referencedKeys = [indexKey, ...listedKeys];
  }

  async function commitAndCleanUp(base: Snapshot, diary: Diary): Promise<void> {
    try {
      await commitRevision(base, diary);
    } finally {
      // The outcome is already decided; rows that remain are removed after a later write.
      await removeUnreferencedRows().catch(() => undefined);
    }
  }

  return {
    write: (diary) => commitAndCleanUp(snapshot, diary),
    overwrite: (diary) => commitAndCleanUp(EMPTY_SNAPSHOT, diary),
    removeUnreferencedRows,
  };
}
