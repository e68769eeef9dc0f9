import BACKUP_V1 from '../../../../test/fixtures/backup-v1.json';
import STORAGE_V1 from '../../../../test/fixtures/storage-v1.json';

import { openStoreOnRows } from './storageSetup';

beforeEach(() => jest.useFakeTimers());

// Both fixtures of a version hold the same diary, and neither changes after its release.
it('opens the whole diary that format version 1 stored', async () => {
  const { store } = await openStoreOnRows(Object.entries(STORAGE_V1));

  expect(store.getState().diary).toMatchObject(BACKUP_V1.diary);
});
