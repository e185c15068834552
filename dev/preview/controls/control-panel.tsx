import type { ReactElement } from 'react';

import { TEST_CODE } from '../../test-login';
import type { PreviewEnvironment } from '../environment';
import { ActivityLog } from './activity-log';
import { ApiControls } from './api-controls';
import { CameraControls } from './camera-controls';
import { DeviceControls } from './device-controls';

interface ControlPanelProps {
  environment: PreviewEnvironment;
  onRestartApp: () => void;
}

export function ControlPanel({ environment, onRestartApp }: ControlPanelProps): ReactElement {
  return (
    <section aria-label="Preview controls" className="controls">
      <p>Login: any @example.com address, code {TEST_CODE}</p>
      <CameraControls environment={environment} />
      <DeviceControls device={environment.device} onRestartApp={onRestartApp} />
      <ApiControls inMemoryApi={environment.inMemoryApi} />
      <ActivityLog device={environment.device} />
    </section>
  );
}
