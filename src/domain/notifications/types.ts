import type { LocalDate, LocalTime, Weekday } from '../dates/localDate';

/** Pending requests per app. iOS silently drops the excess; Android throws. */
export const REQUEST_LIMITS = { ios: 64, android: 500 } as const;
export type NotificationPlatform = keyof typeof REQUEST_LIMITS;

/** The buttons of a dose notification, in display order. */
export const DOSE_ACTIONS = ['taken', 'skipped', 'snooze'] as const;
export type DoseAction = (typeof DOSE_ACTIONS)[number];
/** `open` is a tap on the notification itself. */
export type NotificationAction = DoseAction | 'open';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type RepeatingTrigger =
  { type: 'daily'; time: LocalTime } | { type: 'weekly'; weekday: Weekday; time: LocalTime };
export type NotificationTrigger = RepeatingTrigger | { type: 'date'; epochMs: number };

export interface DoseSubject {
  type: 'dose' | 'snooze';
  medicationIds: string[];
  time: LocalTime;
  /** Null for a repeating request, whose date follows from the delivery time. */
  date: LocalDate | null;
}

export type NotificationSubject = DoseSubject | { type: 'measurement' };

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationText {
  identifier: string;
  trigger: NotificationTrigger;
  subject: NotificationSubject;
  /** The zone at scheduling. Android keeps its next alarm in this zone after a change. */
  timeZoneId: string;
}

export interface DeliveredNotification {
  request: NotificationRequest;
  deliveredAtMs: number;
}

export interface NotificationResponse extends DeliveredNotification {
  action: NotificationAction;
}
