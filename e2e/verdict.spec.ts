import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a two-hour sign at 15:00 allows parking until 17:00', async ({ app }) => {
  await app.takePhoto('Two-hour limit');

  await expect(app.getVerdictCard()).toContainText('YES WITH LIMITS');
  await expect(app.getVerdictCard()).toContainText('Park until 17:00');
});

test('the stricter of two stacked signs sets the deadline', async ({ app }) => {
  await app.takePhoto('Stacked signs');

  await expect(app.getVerdictCard()).toContainText('YES WITH LIMITS');
  await expect(app.getVerdictCard()).toContainText('Park until 16:00');
});

test('arrows give each side a verdict, with the stricter as the headline', async ({
  app,
  page,
}) => {
  await app.takePhoto('Two sides');

  await expect(app.getVerdictCard()).toContainText('NO');
  await expect(page.getByRole('radio', { name: /Left.*NO/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Right.*YES WITH LIMITS/ })).toBeVisible();
});

test('street cleaning on the next morning sets the time to move', async ({ app }) => {
  await app.takePhoto('Street cleaning');

  await expect(app.getVerdictCard()).toContainText(/Move by 07:59.*street cleaning/i);
});

test('a photo without a sign asks for a retake and uses no scan', async ({ app }) => {
  await app.takePhoto('No sign');
  await app.getButton(/Retake/).click();

  await app.completeScan();

  await expect(app.getButton('2 of 3 left')).toBeVisible();
});
