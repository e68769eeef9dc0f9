import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpAnalytics } from '../httpAnalytics';
import type { Services } from '../services';

import { createDeviceClock } from './clock';
import { createDeviceDateTimePicker } from './dateTimePicker';
import { createDeviceFiles } from './files';
import { createDeviceNotificationScheduler } from './notificationScheduler';
import { createDevicePulseCamera } from './pulseCamera';
import { createDeviceReportPrinter } from './reportPrinter';
import { createDeviceSystem } from './system';

export function createDeviceServices(): Services {
  return {
    analytics: createHttpAnalytics(process.env.EXPO_PUBLIC_ANALYTICS_URL),
    clock: createDeviceClock(),
    dateTimePicker: createDeviceDateTimePicker(),
    files: createDeviceFiles(),
    notificationScheduler: createDeviceNotificationScheduler(),
    pulseCamera: createDevicePulseCamera(),
    reportPrinter: createDeviceReportPrinter(),
    storage: AsyncStorage,
    system: createDeviceSystem(),
  };
}
