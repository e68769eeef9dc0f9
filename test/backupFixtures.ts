import { serializeBackup } from '../src/domain/backup/serializeBackup';
import { ignoreProgress } from '../src/domain/progress';
import { openStore } from '../src/store/openStore';
import { CURRENT_FORMAT } from '../src/store/persistence/format';
import { createBackup, readBackup, restoreBackup } from '../src/store/thunks/backup';

import { DEFAULT_TIME } from './fakes/clock';
import { buildDiary } from './fakes/diary';
import { createFakeStoreServices, seedStorage } from './fakes/storeServices';

/** The text of a backup that was created on 2027-01-10. */
export async function buildBackupText(contents = {}) {
  const header = { version: CURRENT_FORMAT.version, createdAt: '2027-01-10T04:00:00.000Z' };
  return (await serializeBackup(buildDiary(contents), header, ignoreProgress)).join('');
}

/** A store and its fakes. With null contents it is a fresh install. */
export async function openPhone(contents = {}, time = DEFAULT_TIME) {
  const services = createFakeStoreServices();
  services.clock.setTime(time);
  if (contents) await seedStorage(services, buildDiary(contents));
  const store = await openStore(services);
  const { dispatch } = store;
  return {
    ...services,
    dispatch,
    getDiary: () => store.getState().diary,
    readStoredDiary: async () => (await openStore(services)).getState().diary,
    async exportBackup() {
      await dispatch(createBackup());
      return services.files.sharedFiles.at(-1).text;
    },
    async restoreFile(content, byteCount?) {
      services.files.setNextPickedFile('backup.json', content, byteCount);
      await dispatch(restoreBackup(await readBackup(await services.files.pickFile())));
    },
  };
}
