import { createHeavyContents } from '../../../../dev/samples/sampleDiary';
import { createFakeClock } from '../../../../test/fakes/clock';
import { buildBPReading, buildPulseReading } from '../../../../test/fakes/readings';
import { readingsChanged } from '../../slices/readingsSlice';
import { commitChange } from '../../thunks/commitChange';
import { deleteReading, saveReading } from '../../thunks/readings';
import { RowSizeError } from '../errors';

import {
  createRows,
  findKey,
  loadAfterRestart,
  openStoreOnRows,
  waitUntilIdle,
} from './storageSetup';

const november = buildBPReading({ measuredAt: '2026-11-05T08:00:00+05:00' });
const december = buildBPReading({ measuredAt: '2026-12-05T08:00:00+05:00' });
const january = buildBPReading({ measuredAt: '2027-01-05T08:00:00+05:00' });

beforeEach(() => jest.useFakeTimers());

async function openSeededStore() {
  return openStoreOnRows(await createRows({ bloodPressure: [november, december] }));
}

it('keeps a saved reading across a restart', async () => {
  const { store, storage } = await openSeededStore();

  await store.dispatch(saveReading('bloodPressure', january));

  expect((await loadAfterRestart(storage)).bloodPressure['2027-01']).toEqual([january]);
});

it('writes nothing on launch', async () => {
  const { storage } = await openSeededStore();

  expect(new Set(storage.calls)).toEqual(new Set(['getAllKeys', 'multiGet']));
});

it('writes only the changed month and a new index', async () => {
  const { store, storage } = await openSeededStore();
  const previousKeys = new Set(storage.rows.keys());

  await store.dispatch(saveReading('bloodPressure', january));
  await waitUntilIdle();

  expect([...storage.rows.keys()].filter((key) => !previousKeys.has(key))).toEqual([
    'diary:1:2:bloodPressure:2027-01',
    'diary:1:2:index',
  ]);
});

it('removes the row of an emptied month', async () => {
  const { store, storage } = await openSeededStore();

  await store.dispatch(deleteReading('bloodPressure', november));

  expect(findKey(storage.rows, 'bloodPressure:2026-11')).toBeUndefined();
});

it('stores every one of several overlapping saves', async () => {
  const { store, storage } = await openSeededStore();
  const readings = [61, 62, 63].map((bpm) => buildPulseReading({ bpm }));

  await Promise.all(readings.map((reading) => store.dispatch(saveReading('pulse', reading))));
  await waitUntilIdle();

  expect((await loadAfterRestart(storage)).pulse['2027-01']).toEqual(readings);
});

it('stores one record when the same reading is saved twice', async () => {
  const { store } = await openSeededStore();

  await Promise.all([1, 2].map(() => store.dispatch(saveReading('bloodPressure', january))));

  expect(store.getState().diary.bloodPressure['2027-01']).toEqual([january]);
});

it("refuses a month that would exceed Android's row limit, counting bytes", async () => {
  const { store } = await openSeededStore();
  const saved = Array.from({ length: 1000 }, () => buildBPReading({ note: '血'.repeat(500) }));

  const result = store.dispatch(commitChange(readingsChanged({ metric: 'bloodPressure', saved })));

  await expect(result).rejects.toThrow(RowSizeError);
});

it('keeps the previous diary when the disk is full', async () => {
  const rows = await createRows({ bloodPressure: [november] });
  const { store, storage } = await openStoreOnRows(rows, 2000);
  const saved = Array.from({ length: 50 }, () => buildBPReading());

  const result = store.dispatch(commitChange(readingsChanged({ metric: 'bloodPressure', saved })));

  await expect(result).rejects.toThrow('disk is full');
  expect(storage.rows).toEqual(rows);
});

it("reopens ten years of heavy use within Android's limits", async () => {
  const contents = createHeavyContents(10, createFakeClock().getNow());

  const { store } = await openStoreOnRows(await createRows(contents));

  const { doses, bloodPressure } = store.getState().diary;
  expect(Object.values(doses).flat()).toHaveLength(58_448);
  expect(Object.values(bloodPressure).flat()).toEqual(contents.bloodPressure);
});
