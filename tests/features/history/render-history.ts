import type { ScanDetail } from '@/api/types';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { openTab } from '@tests/support/steps';

export async function renderHistory(scans: Partial<ScanDetail>[]) {
  const app = await renderApp({
    arrange: ({ account }) => scans.forEach((scan) => account.addScan(scan)),
  });
  await openTab(app.user, 'History');
  await advanceTime(0);
  return app;
}
