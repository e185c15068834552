import Ionicons from '@expo/vector-icons/Ionicons';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { FakeDevice } from '../fakes/device';

const TICK_INTERVAL_MS = 1000;

/** The phone's status bar and notification banners. `children` are centered in the status bar. */
export function SystemOverlay({
  device,
  children,
}: PropsWithChildren<{ device: FakeDevice }>): ReactElement {
  const { top } = useSafeAreaInsets();
  const { isOnline, timeZone, firedNotifications } = useStore(device);
  const [now, setNow] = useState(device.getNow);

  useEffect(() => {
    const timer = setInterval(() => {
      setNow(device.getNow());
      device.fireDueNotifications();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device]);

  return (
    <>
      <div aria-hidden className="status-bar" style={{ height: top }}>
        <time>{now.toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone })}</time>
        {isOnline && <Ionicons color="white" name="cellular" size={15} />}
        <Ionicons color="white" name={isOnline ? 'wifi' : 'airplane'} size={16} />
        <Ionicons color="white" name="battery-full" size={20} />
      </div>
      <div className="status-bar-center" style={{ height: top }}>
        {children}
      </div>
      <section aria-label="Notifications" className="notifications" style={{ top }}>
        {firedNotifications.map((notification) => (
          <button key={notification.id} onClick={() => device.tapNotification(notification)}>
            <strong>{notification.text.title}</strong>
            {notification.text.body}
          </button>
        ))}
      </section>
    </>
  );
}
