import { fireEventAsync, screen } from '@testing-library/react-native';

import { RECENT_HISTORY_PAGE_COUNT } from '@/api/scan-cache';
import { renderHistory } from '@tests/features/history/render-history';
import { advanceTime } from '@tests/support/render-app';
import { CACHE_WRITE_DELAY_MS, countRequests, openTab, pressButton } from '@tests/support/steps';

const PAGE_SIZE = 20;

function renderPages(pageCount: number) {
  return renderHistory(Array.from({ length: pageCount * PAGE_SIZE }, () => ({})));
}

async function scrollToEnd(repeatCount = 1) {
  for (let index = 0; index < repeatCount; index += 1) {
    await fireEventAsync(screen.getByLabelText('Scans'), 'endReached');
    await advanceTime(10);
  }
}

it('requests each page once as the user scrolls', async () => {
  const { api } = await renderPages(3);

  await scrollToEnd(5);

  expect(countRequests(api, 'GET /scans')).toBe(3);
});

it('loads a failed page on request', async () => {
  const { user, api } = await renderPages(2);
  const endFailure = api.failRequests('GET /scans');
  await scrollToEnd();
  endFailure();

  await pressButton(user, 'Load older scans');

  expect(await screen.findByText('Scans are kept for 7 days')).toBeOnTheScreen();
});

it('refetches only the recent pages after a new scan', async () => {
  const { user, api } = await renderPages(10);
  await scrollToEnd(9);
  await openTab(user, 'Scan');

  await pressButton(user, 'Scan sign');
  await pressButton(user, 'Done');

  expect(countRequests(api, 'GET /scans')).toBe(10 + RECENT_HISTORY_PAGE_COUNT);
});

it('saves only the recent pages on the phone', async () => {
  const { device } = await renderPages(10);

  await scrollToEnd(9);
  await advanceTime(CACHE_WRITE_DELAY_MS);

  const savedCache = device.getState().storedItems['query-cache'];
  expect(savedCache?.match(/"takenAt"/g)).toHaveLength(RECENT_HISTORY_PAGE_COUNT * PAGE_SIZE);
});

it('mounts fewer than 50 rows of 2,000 loaded scans', async () => {
  const { api } = await renderPages(100);

  await scrollToEnd(99);

  expect(countRequests(api, 'GET /scans')).toBe(100);
  expect(screen.getAllByText('418 Alder Street').length).toBeLessThan(50);
});
