import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.setAirplaneMode(true);
  await app.takePhoto('Two-hour limit');
  await app.getButton('Keep and send later').click();
  await expect(app.getButton('1 pending')).toBeVisible();
});

test('a pending scan is sent on reconnect and counted once', async ({ app }) => {
  await app.setAirplaneMode(false);

  await expect(app.getButton('1 pending')).toBeHidden();
  await expect(app.getButton('2 of 3 left')).toBeVisible();
});

test('a pending scan gets its verdict after a restart', async ({ app }) => {
  await app.pressControl('Restart app');
  await app.setAirplaneMode(false);

  await app.openTab('History');

  await expect(app.getButton(/YES WITH LIMITS/)).toBeVisible();
});
