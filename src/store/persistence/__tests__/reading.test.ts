import { buildDiary } from '../../../../test/fakes/diary';
import { buildBPReading } from '../../../../test/fakes/readings';
import { createInMemoryStorage } from '../../../../test/fakes/storage';
import { createFakeStoreServices } from '../../../../test/fakes/storeServices';
import { openStore } from '../../openStore';
import { saveReading } from '../../thunks/readings';
import { NewerFormatError } from '../errors';
import { openDiary } from '../openDiary';

import {
  createRows,
  findKey,
  loadAfterRestart,
  openStoreOnRows,
  waitUntilIdle,
} from './storageSetup';

const november = buildBPReading({ measuredAt: '2026-11-05T08:00:00+05:00' });
const december = buildBPReading({ measuredAt: '2026-12-05T08:00:00+05:00' });

beforeEach(() => jest.useFakeTimers());

function createSeededRows() {
  return createRows({ bloodPressure: [november, december] });
}

describe('a failed read', () => {
  it.each([0, 1, 2])('at call %d rejects and leaves storage untouched', async (callOffset) => {
    const rows = await createSeededRows();
    const storage = createInMemoryStorage(rows);
    storage.injectFault(callOffset, 'reject');

    await expect(openStore({ ...createFakeStoreServices(), storage })).rejects.toThrow('failed');

    await waitUntilIdle();
    expect([storage.rows, storage.calls.length]).toEqual([rows, callOffset + 1]);
  });
});

it('waits for a read that takes longer than five seconds', async () => {
  const storage = createInMemoryStorage(await createSeededRows());
  const getAllKeys = () =>
    new Promise((resolve) => setTimeout(() => resolve(storage.getAllKeys()), 20_000));

  const opening = openStore({ ...createFakeStoreServices(), storage: { ...storage, getAllKeys } });
  await jest.advanceTimersByTimeAsync(20_000);

  expect((await opening).getState().diary.bloodPressure['2026-11']).toEqual([november]);
});

it('refuses a newer format and leaves storage untouched', async () => {
  const rows = (await createSeededRows()).set('diary:2:9:index', '[]');
  const storage = createInMemoryStorage(rows);

  await expect(openStore({ ...createFakeStoreServices(), storage })).rejects.toThrow(
    NewerFormatError,
  );

  await waitUntilIdle();
  expect(storage.rows).toEqual(rows);
});

describe.each(['[{"id":', '{"not":"an array"}', 'null'])('a partition that holds %s', (text) => {
  async function openDamagedStore() {
    const rows = await createSeededRows();
    rows.set(findKey(rows, 'bloodPressure:2026-11'), text);
    return openStoreOnRows(rows);
  }

  it('does not keep the rest of the diary from opening', async () => {
    const { store } = await openDamagedStore();

    expect(store.getState().diary.bloodPressure).toEqual({ '2026-12': [december] });
  });

  it('is named once, also after a restart', async () => {
    const { storage } = await openDamagedStore();

    expect((await loadAfterRestart(storage)).damagedRows).toEqual([
      { collection: 'bloodPressure', partitionKey: '2026-11' },
    ]);
  });

  it('stays under a quarantine key when the month is written again after a restart', async () => {
    const { store, storage } = await openStoreOnRows((await openDamagedStore()).storage.rows);

    await store.dispatch(saveReading('bloodPressure', november));

    expect(storage.rows.get('quarantine:diary:1:1:bloodPressure:2026-11')).toBe(text);
  });
});

it('names a month whose row is missing', async () => {
  const rows = await createSeededRows();
  rows.delete(findKey(rows, 'bloodPressure:2026-12'));

  const { store } = await openStoreOnRows(rows);

  expect(store.getState().diary.damagedRows).toEqual([
    { collection: 'bloodPressure', partitionKey: '2026-12' },
  ]);
});

it('rebuilds an unparsable index from the row keys', async () => {
  const rows = await createSeededRows();
  rows.set(findKey(rows, 'index'), '["diary');

  const { store } = await openStoreOnRows(rows);

  expect(store.getState().diary.bloodPressure).toEqual({
    '2026-11': [november],
    '2026-12': [december],
  });
});

describe('a migration', () => {
  const format = {
    version: 2,
    migrations: { 2: (diary) => ({ ...diary, settings: { ...diary.settings, language: 'de' } }) },
  };

  it('converts the diary on load', async () => {
    const storage = createInMemoryStorage(await createSeededRows());

    const { diary } = await openDiary(storage, buildDiary(), format);

    expect(diary.settings.language).toBe('de');
  });

  it('writes every row again under the new version', async () => {
    const rows = await createSeededRows();
    const storage = createInMemoryStorage(rows);
    const { diary, writer } = await openDiary(storage, buildDiary(), format);

    await writer.write(diary);

    const reopened = await openDiary(storage, buildDiary(), { version: 2, migrations: {} });
    expect(reopened.diary).toEqual(diary);
    expect([...storage.rows.keys()].filter((key) => rows.has(key))).toEqual([]);
  });
});
