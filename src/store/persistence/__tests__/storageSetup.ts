import { buildDiary } from '../../../../test/fakes/diary';
import { createInMemoryStorage } from '../../../../test/fakes/storage';
import { createFakeStoreServices, seedStorage } from '../../../../test/fakes/storeServices';
import { openStore } from '../../openStore';

/** Waits until redux-persist's own write has run. */
export async function waitUntilIdle() {
  await jest.advanceTimersByTimeAsync(50);
}

export async function openStoreOnRows(rows, maxTotalBytes?) {
  const storage = createInMemoryStorage(rows, maxTotalBytes);
  const store = await openStore({ ...createFakeStoreServices(), storage });
  await waitUntilIdle();
  return { store, storage };
}

export async function createRows(contents) {
  const services = createFakeStoreServices();
  await seedStorage(services, buildDiary(contents));
  await waitUntilIdle();
  return services.storage.rows;
}

/** Returns the diary that a restart on this storage loads. */
export async function loadAfterRestart(storage) {
  const { store } = await openStoreOnRows(storage.rows);
  return store.getState().diary;
}

export function findKey(rows, rowName) {
  return [...rows.keys()].find((key) => key.startsWith('diary:') && key.endsWith(`:${rowName}`));
}
