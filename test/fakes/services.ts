import type { NotificationPlatform } from '../../src/domain/notifications/types';
import type { DateTimePicker } from '../../src/services/dateTimePicker';

import { createFakeDateTimePicker } from './dateTimePicker';
import { createFakePulseCamera } from './pulseCamera';
import type { FakePulseCamera } from './pulseCamera';
import { createFakeStoreServices } from './storeServices';
import type { FakeStoreServices } from './storeServices';

export interface FakeServices extends FakeStoreServices {
  dateTimePicker: DateTimePicker;
  pulseCamera: FakePulseCamera;
}

export function createFakeServices(platform: NotificationPlatform): FakeServices {
  return {
    ...createFakeStoreServices(platform),
    dateTimePicker: createFakeDateTimePicker(),
    pulseCamera: createFakePulseCamera(),
  };
}
