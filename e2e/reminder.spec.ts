import { expect } from '@playwright/test';

import { test } from './fixtures';

const FIRE_TIME = '2025-01-14T16:45:00-05:00';

test.beforeEach(async ({ app }) => {
  await app.takePhoto('Two-hour limit');
  await app.getButton('Set reminder').click();
});

test('the server stores a reminder for 15 minutes before the deadline', async ({ app, page }) => {
  const pendingResponse = page.waitForResponse('**/reminder');

  await app.getButton('Save reminder').click();

  const reminder = await (await pendingResponse).json();
  expect(reminder.fireAt).toContain('T16:45');
});

test('the notification of a reminder opens Find Car', async ({ app, page }) => {
  await app.getButton('Save reminder').click();
  await expect(app.getButton(/Reminder at 16:45/)).toBeVisible();

  await app.setPhoneTime(FIRE_TIME);
  await page.getByRole('region', { name: 'Notifications' }).getByRole('button').click();

  await expect(app.getButton('Walk there')).toBeVisible();
});
