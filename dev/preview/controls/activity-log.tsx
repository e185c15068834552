import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice, OpenedLink } from '../../fakes/device';

const LINK_LABELS: Record<OpenedLink['target'], string> = {
  appSettings: 'the app’s settings',
  exactAlarmSettings: 'the exact alarm setting',
  storeSubscriptions: 'the store’s subscription page',
  walkingDirections: 'walking directions',
  webPage: 'a web page',
};

export function ActivityLog({ device }: { device: FakeDevice }): ReactElement {
  const { scheduledNotifications, openedLinks, timeZone } = useStore(device);
  const lastLink = openedLinks.at(-1);
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  });

  return (
    <fieldset>
      <legend>Activity</legend>
      {scheduledNotifications.length === 0 && <p>No notification is scheduled.</p>}
      {scheduledNotifications.map((notification) => (
        <p key={notification.id}>
          Notification on {timeFormat.format(notification.fireAt)}
          <button onClick={() => device.fireNotification(notification)}>Fire now</button>
        </p>
      ))}
      {lastLink && <p>Opened {LINK_LABELS[lastLink.target]}.</p>}
    </fieldset>
  );
}
