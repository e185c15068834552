import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice, FakeDeviceState } from '../../fakes/device';
import { Checkbox, Select } from './inputs';

const PERMISSIONS = [
  ['cameraPermission', 'Camera permission'],
  ['locationPermission', 'Location permission'],
  ['notificationPermission', 'Notification permission'],
] as const;

// About 320 m to the south-southwest.
const WALK_OFFSET_DEGREES = { latitude: -0.0027, longitude: -0.0013 };

interface DeviceControlsProps {
  device: FakeDevice;
  onRestartApp: () => void;
}

export function DeviceControls({ device, onRestartApp }: DeviceControlsProps): ReactElement {
  const state = useStore(device);

  /** A user changes these in Settings, and then returns to the app. */
  function changeSettings(settings: Partial<FakeDeviceState>): void {
    device.setState(settings);
    device.returnToForeground();
  }

  function movePosition(): void {
    device.setState(({ position }) => ({
      position: position && {
        latitude: position.latitude + WALK_OFFSET_DEGREES.latitude,
        longitude: position.longitude + WALK_OFFSET_DEGREES.longitude,
      },
      address: '92 Harbor Avenue',
    }));
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <Checkbox
        label="Airplane mode"
        onChange={(isOffline) => device.setState({ isOnline: !isOffline })}
        value={!state.isOnline}
      />
      {PERMISSIONS.map(([key, label]) => (
        <Select
          key={key}
          label={label}
          onChange={(status) => changeSettings({ [key]: status })}
          options={['granted', 'denied', 'undetermined']}
          value={state[key]}
        />
      ))}
      <Checkbox
        label="24-hour clock"
        onChange={(uses24HourClock) => changeSettings({ uses24HourClock })}
        value={state.uses24HourClock}
      />
      <Checkbox
        label="Metric distances"
        onChange={(usesMetricSystem) => changeSettings({ usesMetricSystem })}
        value={state.usesMetricSystem}
      />
      <Checkbox
        label="Store available"
        onChange={(isStoreAvailable) => device.setState({ isStoreAvailable })}
        value={state.isStoreAvailable}
      />
      <Select
        label="Purchase result"
        onChange={(purchaseStatus) => device.setState({ purchaseStatus })}
        options={['purchased', 'canceled', 'failed']}
        value={state.purchaseStatus}
      />
      <div className="actions">
        <button onClick={movePosition}>Walk away</button>
        <button onClick={onRestartApp}>Restart app</button>
      </div>
    </fieldset>
  );
}
