import type {
  DeliveredNotification,
  DoseAction,
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../domain/notifications/types';

/** Text that the system shows outside the app, in the app's language. */
export interface NotificationLabels {
  doseChannelName: string;
  measurementChannelName: string;
  actionTitles: Record<DoseAction, string>;
}

export interface NotificationScheduler {
  /** The maximum number of scheduled requests. */
  requestLimit: number;
  /** True on Android 12 and later, where reminders can be late without a separate permission. */
  needsExactAlarmPermission: boolean;
  /** Creates or renames channels and action buttons. Call before requestPermission or schedule. */
  configure: (labels: NotificationLabels) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Resolves when the user returns. The permission's status cannot be read. */
  openExactAlarmSettings: () => Promise<void>;
  listScheduled: () => Promise<NotificationRequest[]>;
  /** Replaces a scheduled request that has the same identifier. */
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (identifier: string) => Promise<void>;
  /** Returns the notifications that are visible in the notification centre. */
  listPresented: () => Promise<DeliveredNotification[]>;
  dismiss: (identifier: string) => Promise<void>;
  /** Cancels every request, dismisses every notification and clears the last response. */
  clearAll: () => Promise<void>;
  /** Returns a function that unsubscribes. A response can also be the last response. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
  /** Returns the most recent response, including one that launched the app. */
  getLastResponse: () => NotificationResponse | null;
  clearLastResponse: () => void;
}
