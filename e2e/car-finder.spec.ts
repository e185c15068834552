import { expect } from '@playwright/test';

import { test } from './fixtures';

test('Find Car shows the address of the last scan and the distance to it', async ({ app }) => {
  await app.completeScan();
  await app.pressControl('Walk away');

  await app.openTab('Find Car');

  await expect(app.getText('418 Alder Street')).toBeVisible();
  await expect(app.getText('320 m')).toBeVisible();
});

test('a scan without location permission saves no spot', async ({ app }) => {
  await app.selectControlOption('Location permission', 'denied');
  await app.completeScan();

  await app.openTab('Find Car');

  await expect(app.getText('No saved spot')).toBeVisible();
});
