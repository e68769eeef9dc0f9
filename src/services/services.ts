import type { Analytics } from './analytics';
import type { Clock } from './clock';
import type { DateTimePicker } from './dateTimePicker';
import type { Files } from './files';
import type { NotificationScheduler } from './notificationScheduler';
import type { PulseCamera } from './pulseCamera';
import type { ReportPrinter } from './reportPrinter';
import type { KeyValueStorage } from './storage';
import type { System } from './system';

/** Everything that needs a phone. The entry point decides on the implementations. */
export interface Services {
  analytics: Analytics;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  files: Files;
  notificationScheduler: NotificationScheduler;
  pulseCamera: PulseCamera;
  reportPrinter: ReportPrinter;
  storage: KeyValueStorage;
  system: System;
}
