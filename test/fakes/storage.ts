import type { KeyValueStorage } from '../../src/services/storage';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
/** The AsyncStorage_db_size_in_MB that the app's config plugin sets. */
const ANDROID_MAX_TOTAL_BYTES = 256 * 1024 * 1024;

export type StorageMethod = keyof KeyValueStorage;

/**
 * - `reject`: the call fails and changes nothing.
 * - `rejectAfterCaching`: the call fails, but the next successful write stores its rows, as on iOS.
 * - `terminateBefore`, `terminateHalfway`, `terminateAfter`: the process ends at that point of the
 *   call, and every later call fails.
 */
export type StorageFault =
  'reject' | 'rejectAfterCaching' | 'terminateBefore' | 'terminateHalfway' | 'terminateAfter';

export interface InMemoryStorage extends KeyValueStorage {
  /** What a restart would find. Pass it to createInMemoryStorage to simulate one. */
  rows: Map<string, string>;
  calls: StorageMethod[];
  failsReads: boolean;
  failsWrites: boolean;
  /** Applies the fault to one call; callOffset 0 is the next call. */
  injectFault: (callOffset: number, fault: StorageFault) => void;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** AsyncStorage with Android's limits: an oversized row can be written but not read. */
export function createInMemoryStorage(
  initialRows: Iterable<readonly [string, string]> = [],
  maxTotalBytes = ANDROID_MAX_TOTAL_BYTES,
): InMemoryStorage {
  const rows = new Map(initialRows);
  const cachedRows = new Map<string, string>();
  const faultByCallIndex = new Map<number, StorageFault>();
  let isTerminated = false;

  async function beginCall(method: StorageMethod, isFailing: boolean) {
    await Promise.resolve();
    const fault = faultByCallIndex.get(storage.calls.length);
    storage.calls.push(method);
    if (fault === 'terminateBefore') isTerminated = true;
    if (isTerminated || isFailing || fault === 'reject') throw new Error(`${method} failed`);
    return fault;
  }

  function applyWrite<TItem>(
    items: readonly TItem[],
    applyItem: (item: TItem) => void,
    fault: StorageFault | undefined,
  ): void {
    if (fault === 'rejectAfterCaching') throw new Error('Write failed after caching');
    cachedRows.forEach((value, key) => rows.set(key, value));
    cachedRows.clear();
    const itemCount = fault === 'terminateHalfway' ? Math.floor(items.length / 2) : items.length;
    items.slice(0, itemCount).forEach(applyItem);
    if (fault === undefined) return;
    isTerminated = true;
    throw new Error('Process terminated');
  }

  function readRow(key: string): [string, string | null] {
    const value = rows.get(key) ?? null;
    const mayBeOversized = value !== null && value.length * 3 > ANDROID_MAX_ROW_BYTES;
    if (mayBeOversized && countBytes(value) > ANDROID_MAX_ROW_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return [key, value];
  }

  function assertCapacity(newRows: readonly (readonly [string, string])[]): void {
    let characterCount = 0;
    new Map([...rows, ...newRows]).forEach((value) => (characterCount += value.length));
    if (characterCount > maxTotalBytes) throw new Error('database or disk is full');
  }

  const storage: InMemoryStorage = {
    rows,
    calls: [],
    failsReads: false,
    failsWrites: false,
    injectFault: (callOffset, fault) => {
      faultByCallIndex.set(storage.calls.length + callOffset, fault);
    },
    async getAllKeys() {
      await beginCall('getAllKeys', storage.failsReads);
      return [...rows.keys()];
    },
    async multiGet(keys) {
      await beginCall('multiGet', storage.failsReads);
      return keys.map(readRow);
    },
    async multiSet(newRows) {
      const fault = await beginCall('multiSet', storage.failsWrites);
      assertCapacity(newRows);
      if (fault === 'rejectAfterCaching') newRows.forEach((row) => cachedRows.set(...row));
      applyWrite(newRows, ([key, value]) => rows.set(key, value), fault);
    },
    async multiRemove(keys) {
      const fault = await beginCall('multiRemove', storage.failsWrites);
      applyWrite(keys, (key) => rows.delete(key), fault);
    },
  };
  return storage;
}
