import { expect } from '@playwright/test';

import { test } from './fixtures';

test('the fourth scan of a day succeeds after a purchase on the Paywall', async ({ app }) => {
  for (const remainingCount of [2, 1, 0]) {
    await app.completeScan();
    await expect(app.getButton(`${remainingCount} of 3 left`)).toBeVisible();
  }

  await app.getButton('Scan sign').click();
  await app.getButton(/Buy yearly/).click();
  await app.getButton('Continue').click();
  await expect(app.getText('Unlimited')).toBeVisible();
  await app.takePhoto('Two-hour limit');

  await expect(app.getVerdictCard()).toContainText('Park until 17:00');
});
