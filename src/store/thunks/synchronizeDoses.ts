import type { ZonedTime } from '../../domain/dates/timeZone';
import { isClockSetBack, reconcileDoses } from '../../domain/doses/synchronization';
import type { DoseDiary } from '../../domain/doses/synchronization';
import { listMeasurementReminders } from '../../domain/monitoring/reminders';
import type { MeasurementReminder } from '../../domain/monitoring/reminders';
import { hasUnfinishedSession } from '../../domain/notifications/measurements';
import { listSchedulerOperations } from '../../domain/notifications/operations';
import type { SchedulerOperation } from '../../domain/notifications/operations';
import { planNotifications } from '../../domain/notifications/plan';
import { findNotifiedDoses, isRequestDue } from '../../domain/notifications/responses';
import { listAwaitedMedications, SNOOZE_MINUTES } from '../../domain/notifications/snoozes';
import type { Snooze } from '../../domain/notifications/snoozes';
import type { NotificationRequest } from '../../domain/notifications/types';
import { createNotificationFormatter } from '../../i18n/doseText';
import { createFormatter } from '../../i18n/formatter';
import { getTranslator } from '../../i18n/i18n';
import type { NotificationScheduler } from '../../services/notificationScheduler';
import { reminderStatusChanged } from '../slices/reminderStatusSlice';
import type { ReminderStatus } from '../slices/reminderStatusSlice';
import type { AppThunk } from '../types';

import { commitDoseDiary } from './doses';

interface SynchronizationOptions {
  newSnoozes?: readonly Snooze[];
  /** Sets the alarm of every request again. */
  rearmsAll?: boolean;
}

export function configureScheduler(): AppThunk {
  return async (dispatch, getState, { notificationScheduler }) => {
    const { language } = getState().diary.settings;
    if (language === getState().reminderStatus.configuredLanguage) return;
    const t = getTranslator(language);
    await notificationScheduler.configure({
      doseChannelName: t('medications.notification.doseChannel'),
      measurementChannelName: t('medications.notification.measurementChannel'),
      actionTitles: {
        taken: t('medications.status.taken'),
        skipped: t('medications.status.skipped'),
        snooze: t('medications.notification.snooze', { minutes: SNOOZE_MINUTES }),
      },
    });
    dispatch(reminderStatusChanged({ configuredLanguage: language }));
  };
}

/** Continues after a failure, so one rejected request cannot silence the others. */
async function runOperations(
  scheduler: NotificationScheduler,
  operations: readonly SchedulerOperation[],
): Promise<{ hasFailed: boolean }> {
  let hasFailed = false;
  for (const operation of operations) {
    try {
      if (operation.type === 'schedule') await scheduler.schedule(operation.request);
      else await scheduler.cancel(operation.identifier);
    } catch {
      hasFailed = true;
    }
  }
  return { hasFailed };
}

/** A visible reminder for an answered dose or a finished session invites doing it twice. */
async function dismissObsoleteNotifications(
  scheduler: NotificationScheduler,
  { doses, medications }: DoseDiary,
  measurementReminders: readonly MeasurementReminder[],
  now: ZonedTime,
): Promise<void> {
  for (const notification of await scheduler.listPresented()) {
    const { identifier } = notification.request;
    if (hasUnfinishedSession(identifier, measurementReminders)) continue;
    const notifiedDoses = findNotifiedDoses(doses, notification, now.timeZone);
    if (listAwaitedMedications(notifiedDoses, medications).length === 0) {
      await scheduler.dismiss(identifier);
    }
  }
}

/**
 * Rearming discards an alarm that is late. A request is therefore deferred while its dose is due,
 * and rearmed afterwards, so that a late alarm cannot fire for an answered dose.
 */
function partitionForRearming(
  requests: readonly NotificationRequest[],
  unarmedIdentifiers: ReminderStatus['unarmedIdentifiers'],
  { doses }: DoseDiary,
  now: ZonedTime,
): { rearmed: string[]; deferred: string[] } {
  const groups = { rearmed: [] as string[], deferred: [] as string[] };
  for (const request of requests) {
    const { identifier } = request;
    const isUnarmed = unarmedIdentifiers === 'all' || unarmedIdentifiers.includes(identifier);
    if (isRequestDue(doses, request, now)) groups.deferred.push(identifier);
    else if (isUnarmed) groups.rearmed.push(identifier);
  }
  return groups;
}

function applyNotificationPlan({ newSnoozes = [], rearmsAll }: SynchronizationOptions): AppThunk {
  return async (dispatch, getState, { clock, notificationScheduler: scheduler, system }) => {
    if (rearmsAll) dispatch(reminderStatusChanged({ unarmedIdentifiers: 'all' }));
    await dispatch(configureScheduler());
    const permission = await scheduler.getPermission();
    dispatch(reminderStatusChanged({ permission }));
    const scheduledRequests = await scheduler.listScheduled();

    const { diary, reminderStatus } = getState();
    const { settings, monitoringPlans, bloodPressure } = diary;
    const { requestLimit } = scheduler;
    const now = clock.getNow();
    // Computed again in memory, so that reminders stay correct while storage rejects writes.
    const doseDiary = reconcileDoses(diary, now);
    const measurementReminders = listMeasurementReminders(monitoringPlans, bloodPressure, now);
    const plan = planNotifications({
      medications: doseDiary.medications,
      doses: doseDiary.doses,
      scheduledRequests,
      newSnoozes,
      measurementReminders,
      showsMedicineNames: settings.showsMedicineNames === true,
      requestLimit,
      formatter: createNotificationFormatter(createFormatter(settings, system.getLocale())),
      now,
    });
    // Without permission nothing is added, but existing requests resume if it is granted again.
    const scheduledIds = new Set(scheduledRequests.map(({ identifier }) => identifier));
    const plannedRequests = plan.requests.filter(
      ({ identifier }) => permission === 'granted' || scheduledIds.has(identifier),
    );
    const { rearmed, deferred } = partitionForRearming(
      scheduledRequests,
      reminderStatus.unarmedIdentifiers,
      doseDiary,
      now,
    );
    const operations = listSchedulerOperations(scheduledRequests, plannedRequests, {
      requestLimit,
      rearmedIdentifiers: rearmed,
      epochMs: now.epochMs,
    });
    const { hasFailed } = await runOperations(scheduler, operations);
    const uncoveredMedicationNames = plan.uncoveredMedications.map(({ name }) => name);
    // Android lists a request even when setting its alarm threw, so a failure rearms everything.
    dispatch(
      reminderStatusChanged({
        hasFailed,
        unarmedIdentifiers: hasFailed ? 'all' : deferred,
        uncoveredMedicationNames,
      }),
    );
    await dismissObsoleteNotifications(scheduler, doseDiary, measurementReminders, now);
  };
}

/**
 * Brings the dose logs and the scheduled notifications up to date. Idempotent, and never rejects:
 * a scheduling failure is reported in reminderStatus.
 */
export function synchronizeDoses(options: SynchronizationOptions = {}): AppThunk {
  return async (dispatch, getState, { clock, enqueueReminderTask }) => {
    // Android's alarms are instants, so those set under a clock that ran ahead are too late.
    const rearmsAll =
      options.rearmsAll ?? isClockSetBack(getState().diary.doseSynchronization, clock.getNow());
    // This write holds only derived logs, which the next run derives again.
    await dispatch(commitDoseDiary()).catch(() => undefined);
    await enqueueReminderTask(() =>
      dispatch(applyNotificationPlan({ ...options, rearmsAll })),
    ).catch(() => dispatch(reminderStatusChanged({ hasFailed: true })));
  };
}
