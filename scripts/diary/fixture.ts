import { setTimeout as wait } from 'node:timers/promises';

import { createHeavyContents } from '../../dev/samples/sampleDiary';
import type { Diary } from '../../src/domain/diary';
import type { KeyValueStorage } from '../../src/services/storage';
import { diaryReplaced } from '../../src/store/diaryReducer';
import { openStore } from '../../src/store/openStore';
import type { AppStore } from '../../src/store/types';
import { createFakeClock } from '../../test/fakes/clock';
import { buildDiary } from '../../test/fakes/diary';
import { createFakeStoreServices, seedStorage } from '../../test/fakes/storeServices';
import type { FakeStoreServices } from '../../test/fakes/storeServices';

import { openBaselineStore } from './baseline';

/** A Sunday night at the end of a month, when the current week and partitions are full. */
const BENCHMARK_TIME = '2027-01-31T23:00:00+05:00';
/** redux-persist stages one top-level key on each timer tick before it writes. */
const PERSIST_TICK_COUNT = 3;

export interface StoredFixture {
  rows: ReadonlyMap<string, string>;
  baselineRows: ReadonlyMap<string, string>;
}

export interface OpenedFixture {
  store: AppStore;
  fakes: FakeStoreServices;
  /** Joins the last shared file on request; on a phone its chunks go straight to disk. */
  readSharedFile: () => Uint8Array;
}

/** Has none of the limit checks of the tests' storage, whose cost would be measured too. */
function createMapStorage(rows: Map<string, string>): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...rows.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, rows.get(key) ?? null] as const)),
    multiSet: (newRows) => Promise.resolve(newRows.forEach((row) => rows.set(...row))),
    multiRemove: (keys) => Promise.resolve(keys.forEach((key) => rows.delete(key))),
  };
}

export async function waitUntilIdle(): Promise<void> {
  for (let tickIndex = 0; tickIndex < PERSIST_TICK_COUNT; tickIndex += 1) await wait(0);
}

export async function storeHeavyDiary(yearCount: number): Promise<StoredFixture> {
  const diary: Diary = buildDiary(
    createHeavyContents(yearCount, createFakeClock(BENCHMARK_TIME).getNow()),
  );
  const rows = new Map<string, string>();
  await seedStorage({ ...createFakeStoreServices(), storage: createMapStorage(rows) }, diary);
  const baselineRows = new Map<string, string>();
  await (await openBaselineStore(baselineRows)).save(diaryReplaced(diary));
  return { rows, baselineRows };
}

/** Opens the app's store on a copy of the rows and waits until it is idle. */
export async function openFixture(
  rows: ReadonlyMap<string, string> = new Map(),
): Promise<OpenedFixture> {
  const fakes = createFakeStoreServices();
  fakes.clock.setTime(BENCHMARK_TIME);
  fakes.notificationScheduler.state.permission = 'granted';
  let sharedChunks: readonly string[] = [];
  fakes.files.shareTextFile = ({ chunks }) => {
    sharedChunks = chunks;
    return Promise.resolve();
  };
  const store = await openStore({ ...fakes, storage: createMapStorage(new Map(rows)) });
  await waitUntilIdle();
  return { store, fakes, readSharedFile: () => new TextEncoder().encode(sharedChunks.join('')) };
}
