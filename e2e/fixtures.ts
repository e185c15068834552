import { test as baseTest, expect } from '@playwright/test';

import { PreviewPage } from './preview-page';

/** `app` starts signed in to a new account. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page }, runTest) => {
    const app = new PreviewPage(page);
    await app.openApp();
    await app.signIn();
    await runTest(app);
    expect(await page.pageErrors({ filter: 'all' })).toEqual([]);
  },
});
