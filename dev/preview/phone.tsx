import { type ReactElement, useState } from 'react';
import { createPortal } from 'react-dom';

import { App } from '@/app';

import { FakeSafeAreaProvider } from '../fakes/safe-area-provider';
import { ControlPanel } from './controls/control-panel';
import { SIDEBAR_ID } from './desktop-frame';
import type { PreviewEnvironment } from './environment';
import { SystemOverlay } from './system-overlay';

const POPOVER_ID = 'preview-popover';

/** The controls are beside the phone on a desktop, and behind its status bar in a narrow window. */
export function Phone({ environment }: { environment: PreviewEnvironment }): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  const sidebar = window.parent.document.getElementById(SIDEBAR_ID);
  const controlPanel = (
    <ControlPanel environment={environment} onRestartApp={() => setLaunchCount(launchCount + 1)} />
  );

  return (
    <>
      <App key={launchCount} services={environment.services} />
      <FakeSafeAreaProvider>
        <SystemOverlay device={environment.device}>
          {sidebar === null && <button popoverTarget={POPOVER_ID}>Controls</button>}
        </SystemOverlay>
      </FakeSafeAreaProvider>
      {sidebar === null ? (
        <div id={POPOVER_ID} popover="auto">
          {controlPanel}
        </div>
      ) : (
        createPortal(controlPanel, sidebar)
      )}
    </>
  );
}
