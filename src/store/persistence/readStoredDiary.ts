import { PARTITIONED_COLLECTIONS } from '../../domain/diary';
import type { Diary } from '../../domain/diary';
import type { KeyValueStorage } from '../../services/storage';

import { assertVersionSupported } from './format';
import type { StorageFormat } from './format';
import { INDEX_ROW_NAME, isQuarantineKey, parseRowKeys, parseRowName } from './rowKeys';
import type { RowKey, RowName } from './rowKeys';

/** Bounds the raw text that is held in memory while parsing. */
const READ_BATCH_ROW_COUNT = 100;

export interface UnparsableRow {
  key: RowKey;
  /** Null when the index lists a row that storage does not have. */
  text: string | null;
}

export interface StoredDiary {
  /** The empty diary, overlaid with every row that could be parsed. */
  diary: Diary;
  formatVersion: number;
  /** The highest revision of any key, including those of an interrupted write. */
  lastRevision: number;
  /** Null when storage is empty or the index had to be rebuilt. */
  indexKey: string | null;
  keyByRowName: Map<RowName, string>;
  quarantineKeys: string[];
  unparsableRows: UnparsableRow[];
  allKeys: string[];
}

function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** Replaces an unparsable index with the newest revision of each row up to the index's own. */
function rebuildIndex(rowKeys: readonly RowKey[], index: RowKey): string[] {
  const candidates = rowKeys.filter(
    (key) => key.rowName !== INDEX_ROW_NAME && key.revision <= index.revision,
  );
  return [...new Map(candidates.map((key) => [key.rowName, key.text])).values()];
}

/** Returns false, and leaves the diary unchanged, when the text has the wrong shape. */
function assignRow(diary: Diary, rowName: RowName, text: string | null): boolean {
  const { collection, partitionKey } = parseRowName(rowName);
  const value = parseJson(text);
  const isArrayExpected = partitionKey !== null || Array.isArray(diary[collection]);
  if (typeof value !== 'object' || value === null) return false;
  if (Array.isArray(value) !== isArrayExpected) return false;

  // Immer skips frozen values; otherwise the first change would visit every record.
  Object.freeze(value);
  if (partitionKey === null) Object.assign(diary, { [collection]: value });
  else Object.assign(diary[collection], { [partitionKey]: value });
  return true;
}

async function readRows(
  storage: KeyValueStorage,
  rowKeys: readonly RowKey[],
  emptyDiary: Diary,
): Promise<Pick<StoredDiary, 'diary' | 'keyByRowName' | 'unparsableRows'>> {
  const diary = { ...emptyDiary };
  // assignRow fills these in place, so they must not be the empty diary's own objects.
  for (const collection of PARTITIONED_COLLECTIONS) diary[collection] = {};
  const keyByRowName = new Map<RowName, string>();
  const unparsableRows: UnparsableRow[] = [];
  for (let startIndex = 0; startIndex < rowKeys.length; startIndex += READ_BATCH_ROW_COUNT) {
    const batch = rowKeys.slice(startIndex, startIndex + READ_BATCH_ROW_COUNT);
    const textByKey = new Map(await storage.multiGet(batch.map((key) => key.text)));
    for (const key of batch) {
      const text = textByKey.get(key.text) ?? null;
      if (assignRow(diary, key.rowName, text)) keyByRowName.set(key.rowName, key.text);
      else unparsableRows.push({ key, text });
    }
  }
  return { diary, keyByRowName, unparsableRows };
}

/** Reads the diary that the newest index describes. Never writes. */
export async function readStoredDiary(
  storage: KeyValueStorage,
  emptyDiary: Diary,
  format: StorageFormat,
): Promise<StoredDiary> {
  const storageKeys = await storage.getAllKeys();
  const rowKeys = parseRowKeys(storageKeys).sort(
    (first, second) => first.revision - second.revision,
  );
  const storedQuarantineKeys = storageKeys.filter(isQuarantineKey);
  rowKeys.forEach((key) => assertVersionSupported(key.formatVersion, format));

  const index = rowKeys.filter((key) => key.rowName === INDEX_ROW_NAME).at(-1);
  let indexKey: string | null = null;
  let currentKeys: string[] = [];
  if (index) {
    const [indexRow] = await storage.multiGet([index.text]);
    const listedKeys = parseJson(indexRow?.[1]);
    if (Array.isArray(listedKeys)) {
      indexKey = index.text;
      currentKeys = listedKeys.map(String);
    } else {
      currentKeys = [...rebuildIndex(rowKeys, index), ...storedQuarantineKeys];
    }
  }

  return {
    ...(await readRows(storage, parseRowKeys(currentKeys), emptyDiary)),
    formatVersion: index?.formatVersion ?? format.version,
    lastRevision: rowKeys.at(-1)?.revision ?? 0,
    indexKey,
    quarantineKeys: currentKeys.filter(isQuarantineKey),
    allKeys: [...rowKeys.map((key) => key.text), ...storedQuarantineKeys],
  };
}
