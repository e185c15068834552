import { expect } from '@playwright/test';

import { test } from './fixtures';

test('after deleting the account, the same address starts empty', async ({ app, page }) => {
  await app.completeScan();
  await app.openTab('Account');

  await app.getButton('Delete account').click();
  await page.getByRole('textbox', { name: /DELETE/ }).fill('DELETE');
  await app.getButton('Delete my account').click();
  await app.signIn();
  await app.openTab('History');

  await expect(app.getText('No scans yet')).toBeVisible();
});
