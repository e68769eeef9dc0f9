import type { ZonedTime } from '../../domain/dates/timeZone';
import { reconcileDoses } from '../../domain/doses/synchronization';
import type { DoseDiary } from '../../domain/doses/synchronization';
import { listMeasurementReminders } from '../../domain/monitoring/reminders';
import { listSchedulerOperations } from '../../domain/notifications/operations';
import type { SchedulerOperation } from '../../domain/notifications/operations';
import { planNotifications } from '../../domain/notifications/plan';
import { findNotifiedDoses } from '../../domain/notifications/responses';
import { listAwaitedMedications, SNOOZE_MINUTES } from '../../domain/notifications/snoozes';
import type { Snooze } from '../../domain/notifications/snoozes';
import { createNotificationFormatter } from '../../i18n/doseText';
import { createFormatter } from '../../i18n/formatter';
import { getTranslator } from '../../i18n/i18n';
import type { NotificationScheduler } from '../../services/notificationScheduler';
import { reminderStatusChanged } from '../slices/reminderStatusSlice';
import type { AppThunk } from '../types';

import { commitDoseDiary } from './doses';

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

/** A visible reminder for a dose that is already answered invites taking it twice. */
async function dismissAnsweredNotifications(
  scheduler: NotificationScheduler,
  { doses, medications }: DoseDiary,
  now: ZonedTime,
): Promise<void> {
  for (const notification of await scheduler.listPresented()) {
    if (notification.request.subject.type === 'measurement') continue;
    const notifiedDoses = findNotifiedDoses(doses, notification, now.timeZone);
    if (listAwaitedMedications(notifiedDoses, medications).length === 0) {
      await scheduler.dismiss(notification.request.identifier);
    }
  }
}

function applyNotificationPlan(newSnoozes: readonly Snooze[]): AppThunk {
  return async (dispatch, getState, { clock, notificationScheduler: scheduler, system }) => {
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
    const plan = planNotifications({
      medications: doseDiary.medications,
      doses: doseDiary.doses,
      scheduledRequests,
      newSnoozes,
      measurementReminders: listMeasurementReminders(monitoringPlans, bloodPressure, now),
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
    const operations = listSchedulerOperations(scheduledRequests, plannedRequests, {
      requestLimit,
      rearmsUnchanged: !reminderStatus.areAlarmsArmed,
      epochMs: now.epochMs,
    });
    const { hasFailed } = await runOperations(scheduler, operations);
    const uncoveredMedicationNames = plan.uncoveredMedications.map(({ name }) => name);
    // Android lists a request even when setting its alarm threw, so a failure rearms everything.
    dispatch(
      reminderStatusChanged({ hasFailed, areAlarmsArmed: !hasFailed, uncoveredMedicationNames }),
    );
    await dismissAnsweredNotifications(scheduler, doseDiary, now);
  };
}

/**
 * Brings the dose logs and the scheduled notifications up to date. Idempotent, and never rejects:
 * a scheduling failure is reported in reminderStatus.
 */
export function synchronizeDoses(newSnoozes: readonly Snooze[] = []): AppThunk {
  return async (dispatch, _getState, { enqueueReminderTask }) => {
    // This write holds only derived logs, which the next run derives again.
    await dispatch(commitDoseDiary()).catch(() => undefined);
    await enqueueReminderTask(() => dispatch(applyNotificationPlan(newSnoozes))).catch(() =>
      dispatch(reminderStatusChanged({ hasFailed: true })),
    );
  };
}
