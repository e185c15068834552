import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderHistory } from '@tests/features/history/render-history';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { openTab, pressButton, setOnline } from '@tests/support/steps';

const ADDRESS = '418 Alder Street';

async function deleteEntry() {
  const row = await screen.findByRole('button', { name: new RegExp(ADDRESS) });
  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime(0);
}

it('deletes a scan with the button that a swipe reveals', async () => {
  const { user, account } = await renderHistory([{ address: ADDRESS }]);

  await user.press(screen.getByText('Delete', { includeHiddenElements: true }));
  await advanceTime(0);

  expect(account.scans).toEqual([]);
});

it('deletes only the chosen scan with the accessibility action', async () => {
  const { account } = await renderHistory([{ address: ADDRESS }, { address: '7 Mill Lane' }]);

  await deleteEntry();

  expect(account.scans).toMatchObject([{ address: '7 Mill Lane' }]);
});

it('hides the entry before the server answers', async () => {
  const { api } = await renderHistory([{ address: ADDRESS }]);
  api.delayRequests('DELETE /scans/{id}', 5000);

  await deleteEntry();

  expect(screen.queryByText(ADDRESS)).toBeNull();
});

it('restores the entry and says why when the request fails', async () => {
  const { device } = await renderHistory([{ address: ADDRESS }]);
  await setOnline(device, false);

  await deleteEntry();

  expect(screen.getByText('Scan not deleted. Offline, try again')).toBeOnTheScreen();
  expect(screen.getByText(ADDRESS)).toBeOnTheScreen();
});

it('removes an entry that another device has already deleted', async () => {
  const { account } = await renderHistory([{ address: ADDRESS }]);
  account.scans = [];

  await deleteEntry();

  expect(screen.queryByText(ADDRESS)).toBeNull();
});

it('removes the deleted scan’s spot', async () => {
  const { user } = await renderHistory([{ address: ADDRESS }]);

  await deleteEntry();
  await openTab(user, 'Find Car');

  expect(await screen.findByText('No saved spot')).toBeOnTheScreen();
});

it('cancels the deleted scan’s reminder', async () => {
  const { user, device } = await renderApp();
  await pressButton(user, 'Scan sign');
  await pressButton(user, 'Set reminder');
  await pressButton(user, 'Save reminder');
  await pressButton(user, 'Done');
  await openTab(user, 'History');

  await deleteEntry();

  expect(device.getState().scheduledNotifications).toEqual([]);
});

it('deletes a pending scan and its photo without a connection', async () => {
  const { user, device } = await renderApp({ device: { isOnline: false } });
  await pressButton(user, 'Scan sign');
  await pressButton(user, 'Keep and send later');
  await openTab(user, 'History');

  await deleteEntry();

  expect(screen.queryByText(ADDRESS)).toBeNull();
  expect(device.getState().photoUris).toEqual({});
});
