import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { MS_PER_SECOND } from '../../src/domain/dates/localDate';
import { toTimestamp } from '../../src/domain/dates/timestamp';
import { DOSE_ACTIONS } from '../../src/domain/notifications/types';
import type {
  DeliveredNotification,
  NotificationAction,
  NotificationPermission,
} from '../../src/domain/notifications/types';

import { Checkbox, Section, Select } from './controls';
import type { ControlsProps } from './controls';

const PERMISSIONS: NotificationPermission[] = ['undetermined', 'granted', 'denied'];
const TIME_ZONE_IDS = ['Asia/Tashkent', 'Europe/Berlin', 'America/New_York', 'Asia/Tokyo'];
const POLL_INTERVAL_MS = MS_PER_SECOND / 2;

interface Snapshot {
  permission: NotificationPermission;
  requestCount: number;
  presented: DeliveredNotification[];
}

/** The app reads the clock and the permission again when it returns to the foreground. */
function emitForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

function useSnapshot({ notificationScheduler: scheduler }: ControlsProps['fakes']): Snapshot {
  const [snapshot, setSnapshot] = useState<Snapshot>({
    permission: scheduler.state.permission,
    requestCount: 0,
    presented: [],
  });
  useEffect(() => {
    async function readSnapshot(): Promise<void> {
      setSnapshot({
        permission: await scheduler.getPermission(),
        requestCount: (await scheduler.listScheduled()).length,
        presented: await scheduler.listPresented(),
      });
    }
    const timer = setInterval(() => void readSnapshot(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scheduler]);
  return snapshot;
}

function PresentedNotification({
  fakes,
  notification,
}: ControlsProps & { notification: DeliveredNotification }): ReactElement {
  const { respond, state } = fakes.notificationScheduler;
  const { title, body, subject } = notification.request;
  const actions: NotificationAction[] =
    subject.type === 'measurement' ? ['open'] : [...DOSE_ACTIONS, 'open'];
  return (
    <div role="group" aria-label={title}>
      <p>
        <strong>{title}</strong>
        <br />
        {body}
      </p>
      {actions.map((action) => (
        <button key={action} onClick={() => respond(notification, action)}>
          {action === 'open' ? 'Open' : state.labels?.actionTitles[action]}
        </button>
      ))}
    </div>
  );
}

export function NotificationControls({ fakes }: ControlsProps): ReactElement {
  const { clock, notificationScheduler: scheduler } = fakes;
  const { permission, requestCount, presented } = useSnapshot(fakes);
  const [initialTimeZoneId] = useState(() => clock.getNow().timeZone.id);

  function advanceToNextDelivery(): void {
    const deliveryMs = scheduler.getNextDeliveryMs();
    if (deliveryMs === null) return;
    clock.advanceBy(deliveryMs - clock.getNow().epochMs);
    emitForegroundEvent();
  }

  return (
    <Section title="Notifications">
      <Select
        key={permission}
        label="Notification permission"
        options={PERMISSIONS}
        initialValue={permission}
        onChange={(newPermission) => {
          Object.assign(scheduler.state, { permission: newPermission });
          emitForegroundEvent();
        }}
      />
      <Checkbox
        label="Refuse the prompt"
        initialValue={false}
        onChange={(isRefused) =>
          Object.assign(scheduler.state, { promptResult: isRefused ? 'denied' : 'granted' })
        }
      />
      <Checkbox
        label="Fail scheduling"
        initialValue={false}
        onChange={(failsToSchedule) => Object.assign(scheduler.state, { failsToSchedule })}
      />
      <Select
        label="Time zone"
        options={[...new Set([initialTimeZoneId, ...TIME_ZONE_IDS])]}
        initialValue={initialTimeZoneId}
        onChange={(timeZoneId) => {
          clock.setTimeZone(timeZoneId);
          emitForegroundEvent();
        }}
      />
      <p>
        {toTimestamp(clock.getNow()).slice(0, 16).replace('T', ' ')} · {requestCount} of{' '}
        {scheduler.requestLimit} requests
      </p>
      <button disabled={requestCount === 0} onClick={advanceToNextDelivery}>
        Skip to next reminder
      </button>
      {presented.map((notification) => (
        <PresentedNotification
          key={notification.request.identifier}
          fakes={fakes}
          notification={notification}
        />
      ))}
    </Section>
  );
}
