import type { Diary } from '../../src/domain/diary';
import type { NotificationPlatform } from '../../src/domain/notifications/types';
import { diaryReplaced } from '../../src/store/diaryReducer';
import { openStore } from '../../src/store/openStore';
import { commitChange } from '../../src/store/thunks/commitChange';
import type { StoreServices } from '../../src/store/types';

import { createFakeAnalytics } from './analytics';
import type { FakeAnalytics } from './analytics';
import { createFakeClock } from './clock';
import type { FakeClock } from './clock';
import { createFakeFiles } from './files';
import type { FakeFiles } from './files';
import { createFakeNotificationScheduler } from './notificationScheduler';
import type { FakeNotificationScheduler } from './notificationScheduler';
import { createFakeReportPrinter } from './reportPrinter';
import type { FakeReportPrinter } from './reportPrinter';
import { createInMemoryStorage } from './storage';
import type { InMemoryStorage } from './storage';
import { createFakeSystem } from './system';
import type { FakeSystem } from './system';

export interface FakeStoreServices extends StoreServices {
  analytics: FakeAnalytics;
  clock: FakeClock;
  files: FakeFiles;
  notificationScheduler: FakeNotificationScheduler;
  reportPrinter: FakeReportPrinter;
  storage: InMemoryStorage;
  system: FakeSystem;
}

/** The fakes that run under plain Node. */
export function createFakeStoreServices(platform: NotificationPlatform = 'ios'): FakeStoreServices {
  const clock = createFakeClock();
  return {
    analytics: createFakeAnalytics(),
    clock,
    files: createFakeFiles(),
    notificationScheduler: createFakeNotificationScheduler({ clock, platform }),
    reportPrinter: createFakeReportPrinter(),
    storage: createInMemoryStorage(),
    system: createFakeSystem(),
  };
}

/** Stores the diary through the app's own write path, replacing what storage holds. */
export async function seedStorage(services: StoreServices, diary: Diary): Promise<void> {
  const store = await openStore(services);
  await store.dispatch(commitChange(diaryReplaced(diary)));
}
