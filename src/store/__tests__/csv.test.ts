import fc from 'fast-check';

import { buildDiary } from '../../../test/fakes/diary';
import { buildBPReading } from '../../../test/fakes/readings';
import { createFakeStoreServices, seedStorage } from '../../../test/fakes/storeServices';
import { readCsvFile } from '../../domain/csv/table/readCsvFile';
import { CsvRefusalError } from '../../domain/csv/table/refusal';
import { ALL_DATES } from '../../domain/dates/period';
import { ignoreProgress } from '../../domain/progress';
import { getReadingsInRange } from '../../domain/readings/queries';
import { openStore } from '../openStore';
import { RowSizeError } from '../persistence/errors';
import { importCsvEntries, previewCsvImport, undoCsvImport } from '../thunks/csvImport';
import { saveReading } from '../thunks/readings';

const FILE = 'Date,SYS,DIA,Weight (kg)\n2026-03-14 21:40,134,86,81\n2026-04-01 07:00,120,70,';

async function createStore(contents = {}) {
  const services = createFakeStoreServices();
  await seedStorage(services, buildDiary(contents));
  return { services, store: await openStore(services) };
}

async function previewFile(store, content) {
  const tables = await readCsvFile(Buffer.from(content), 'utf-8', ignoreProgress);
  return store.dispatch(previewCsvImport(tables, {}, ignoreProgress));
}

async function importFile(store, content) {
  const { entries } = await previewFile(store, content);
  const request = { fileName: 'old.csv', entries, heightCm: 180 };
  return store.dispatch(importCsvEntries(request, ignoreProgress));
}

const listReadings = (store, metric) =>
  getReadingsInRange(store.getState().diary, metric, ALL_DATES);

function createMonthFile(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `${1772400000 + index * 60},120,80`);
  return ['Timestamp,SYS,DIA', ...rows].join('\n');
}

it('saves classified readings with no position, arm or mood', async () => {
  const { store } = await createStore();
  await importFile(store, FILE);

  expect(listReadings(store, 'bloodPressure')[0]).toMatchObject({
    measuredAt: '2026-03-14T21:40:00+05:00',
    category: 'stage1',
    position: null,
    arm: null,
    mood: null,
  });
});

it('calculates the BMI of a weight from the given height', async () => {
  const { store } = await createStore();
  await importFile(store, FILE);

  expect(listReadings(store, 'bmi')).toMatchObject([
    { heightCm: 180, bmi: expect.closeTo(25), category: 'over' },
  ]);
});

it('previews a file that was imported as duplicates', async () => {
  const { store } = await createStore();
  await importFile(store, FILE);

  expect(await previewFile(store, FILE)).toMatchObject({ entries: [], duplicateCount: 3 });
});

it('undoes an import after a restart and keeps the other readings', async () => {
  const ownReading = buildBPReading({ measuredAt: '2026-03-14T08:00:00+05:00' });
  const { store, services } = await createStore({ bloodPressure: [ownReading] });
  const { id } = await importFile(store, FILE);
  const restartedStore = await openStore(services);

  await restartedStore.dispatch(undoCsvImport(id));

  expect(restartedStore.getState().diary).toEqual(buildDiary({ bloodPressure: [ownReading] }));
});

it('undoes a reading that was moved to another month', async () => {
  const { store } = await createStore();
  const { id } = await importFile(store, FILE);
  const [reading] = listReadings(store, 'bloodPressure');
  const movedReading = { ...reading, measuredAt: '2025-01-01T08:00:00+05:00' };
  await store.dispatch(saveReading('bloodPressure', movedReading, reading));

  await store.dispatch(undoCsvImport(id));

  expect(listReadings(store, 'bloodPressure')).toEqual([]);
});

it('changes nothing when the write fails', async () => {
  const { store, services } = await createStore();
  services.storage.failsWrites = true;

  await expect(importFile(store, FILE)).rejects.toThrow();

  expect(store.getState().diary).toEqual(buildDiary());
});

it('names a month that cannot fit in a storage row in the preview', async () => {
  const { store } = await createStore();

  expect((await previewFile(store, createMonthFile(6000))).oversizedMonth).toBe('2026-03');
});

it('refuses to write a month that is only just too large', async () => {
  const { store } = await createStore();

  await expect(importFile(store, createMonthFile(5000))).rejects.toThrow(RowSizeError);
});

it('leaves the store unchanged by previews of arbitrary bytes', async () => {
  const { store } = await createStore({ bloodPressure: [buildBPReading()] });
  const state = store.getState();
  const property = fc.asyncProperty(fc.nat(FILE.length), fc.uint8Array(), async (index, bytes) => {
    const content = Buffer.concat([Buffer.from(FILE.slice(0, index)), bytes]);
    await previewFile(store, content).catch((error) =>
      expect(error).toBeInstanceOf(CsvRefusalError),
    );
    expect(store.getState()).toBe(state);
  });
  await fc.assert(property, { seed: 3, numRuns: 100 });
});
