import type { ReactElement } from 'react';

export const SIDEBAR_ID = 'preview-sidebar';

/** Loads the preview again in an iframe, so that the app's window has a phone's size. */
export function DesktopFrame(): ReactElement {
  return (
    <main className="desktop">
      <iframe src={window.location.href} title="Phone" />
      <aside id={SIDEBAR_ID} />
    </main>
  );
}
