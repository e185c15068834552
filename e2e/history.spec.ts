import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.completeScan();
  await app.openTab('History');
});

test('an entry shows the thumbnail from the server', async ({ app }) => {
  const thumbnail = app.getButton(/418 Alder Street/).locator('img');

  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
});

test('swiping an entry deletes it from the server', async ({ app, page }) => {
  const pendingResponse = page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
  );
  const entry = app.getButton(/418 Alder Street/);

  await entry.dragTo(entry, { targetPosition: { x: 10, y: 40 }, steps: 10, force: true });
  await app.getButton('Delete').click();

  expect((await pendingResponse).status()).toBe(204);
  await expect(app.getText('No scans yet')).toBeVisible();
});
