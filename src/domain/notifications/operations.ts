import type { NotificationRequest } from './types';

export type SchedulerOperation =
  { type: 'schedule'; request: NotificationRequest } | { type: 'cancel'; identifier: string };

interface OperationOptions {
  requestLimit: number;
  /** Scheduled again even when unchanged, because their alarms may have been lost. */
  rearmedIdentifiers: readonly string[];
  epochMs: number;
}

/**
 * Returns the steps from the scheduled requests to the planned ones. An obsolete request is
 * cancelled last, or just in time to make room, so an interruption never leaves nothing scheduled.
 */
export function listSchedulerOperations(
  scheduledRequests: readonly NotificationRequest[],
  plannedRequests: readonly NotificationRequest[],
  { requestLimit, rearmedIdentifiers, epochMs }: OperationOptions,
): SchedulerOperation[] {
  const scheduledById = new Map(scheduledRequests.map((request) => [request.identifier, request]));
  const plannedIds = new Set(plannedRequests.map(({ identifier }) => identifier));
  const cancellations = scheduledRequests
    .filter(({ identifier }) => !plannedIds.has(identifier))
    .map(({ identifier }): SchedulerOperation => ({ type: 'cancel', identifier }));
  const operations: SchedulerOperation[] = [];
  let spareCount = requestLimit - scheduledRequests.length;

  for (const request of plannedRequests) {
    const scheduledRequest = scheduledById.get(request.identifier);
    const isUnchanged = JSON.stringify(scheduledRequest) === JSON.stringify(request);
    // An inexact Android alarm can still be waiting after its time; scheduling would discard it.
    const hasElapsed = request.trigger.type === 'date' && request.trigger.epochMs <= epochMs;
    if (hasElapsed || (isUnchanged && !rearmedIdentifiers.includes(request.identifier))) continue;

    if (!scheduledRequest && spareCount > 0) spareCount -= 1;
    else if (!scheduledRequest) operations.push(...cancellations.splice(0, 1));
    operations.push({ type: 'schedule', request });
  }
  return [...operations, ...cancellations];
}
