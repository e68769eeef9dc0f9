import AsyncStorage from '@react-native-async-storage/async-storage';

import { getRegionalDefaults } from '../src/domain/settings';
import { createHttpAnalytics } from '../src/services/httpAnalytics';
import type { Services } from '../src/services/services';
import type { KeyValueStorage } from '../src/services/storage';
import { buildDiary } from '../test/fakes/diary';
import { createFakeServices } from '../test/fakes/services';
import type { FakeServices } from '../test/fakes/services';
import type { InMemoryStorage } from '../test/fakes/storage';
import { seedStorage } from '../test/fakes/storeServices';

import { readPreviewOptions } from './previewOptions';
import type { PreviewOptions } from './previewOptions';
import { createSampleContents } from './samples/sampleDiary';

export interface Preview {
  services: Services;
  fakes: FakeServices;
}

/** AsyncStorage, failing writes whenever the in-memory storage is set to. */
function createPersistentStorage(switches: InMemoryStorage): KeyValueStorage {
  const reject = (): Promise<never> => Promise.reject(new Error('failsWrites=true'));
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    multiSet: (rows) => (switches.failsWrites ? reject() : AsyncStorage.multiSet(rows)),
    multiRemove: (keys) => (switches.failsWrites ? reject() : AsyncStorage.multiRemove(keys)),
  };
}

function createConfiguredFakes(options: PreviewOptions): FakeServices {
  const fakes = createFakeServices(options.platform ?? 'ios');
  fakes.clock.setTime(options.time ?? new Date().toISOString());
  fakes.clock.setTimeZone(
    options.timeZoneId ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  fakes.system.setFontScale(options.fontScale ?? 1);
  if (options.language) {
    // A second language, so that numbers follow the language's own decimal separator.
    fakes.system.locale.languageCodes = ['und', options.language];
  }
  options.storageRows?.forEach(([key, value]) => fakes.storage.rows.set(key, value));
  return fakes;
}

async function seedSample(fakes: FakeServices, options: PreviewOptions): Promise<void> {
  const sample = createSampleContents(options.sample ?? 'empty', fakes.clock.getNow());
  const { language } = getRegionalDefaults(fakes.system.locale);
  const settings = { ...sample.settings, language, ...options.contents?.settings };
  await seedStorage(fakes, buildDiary({ ...sample, ...options.contents, settings }));
  fakes.notificationScheduler.state.permission =
    options.sample === 'empty' ? 'undetermined' : 'granted';
}

export async function createPreview(): Promise<Preview> {
  const options = readPreviewOptions();
  const fakes = createConfiguredFakes(options);
  const hasSample = Boolean(options.sample ?? options.contents);
  if (hasSample) await seedSample(fakes, options);
  fakes.storage.failsReads = options.failsReads ?? false;
  globalThis.previewFakes = fakes;

  // A browser's localStorage holds about 5 MB, which a large sample exceeds.
  const isInMemory = hasSample || options.storageRows !== undefined;
  return {
    fakes,
    services: {
      ...fakes,
      storage: isInMemory ? fakes.storage : createPersistentStorage(fakes.storage),
      analytics: createHttpAnalytics(process.env.EXPO_PUBLIC_ANALYTICS_URL),
    },
  };
}
