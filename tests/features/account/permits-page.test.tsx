import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { openTab, pressButton, setOnline, type User } from '@tests/support/steps';

async function renderPermits(permitZones: string[] = []) {
  const app = await renderApp({ arrange: ({ account }) => (account.permitZones = permitZones) });
  await openTab(app.user, 'Account');
  await pressButton(app.user, /My permits/);
  return app;
}

async function addPermit(user: User, text: string) {
  await user.paste(screen.getByLabelText('Permit zone'), text);
  await pressButton(user, 'Add permit');
}

it('says that no permit is saved', async () => {
  await renderPermits();

  expect(screen.getByText('No permits yet')).toBeOnTheScreen();
});

it('adds a zone to the saved ones', async () => {
  const { user, account } = await renderPermits(['A']);

  await addPermit(user, 's');

  expect(account.permitZones).toEqual(['A', 'S']);
});

it('shows a new zone on Account', async () => {
  const { user } = await renderPermits(['A']);
  await addPermit(user, 'S');
  await screen.findByText('Zone S');

  await pressButton(user, 'Done');

  expect(screen.getByText('Zones A, S')).toBeOnTheScreen();
});

it('removes a zone', async () => {
  const { user, account } = await renderPermits(['A', 'S']);

  await pressButton(user, 'Remove zone A');

  expect(account.permitZones).toEqual(['S']);
});

it('asks for a zone if the field is empty', async () => {
  const { user } = await renderPermits();

  await addPermit(user, ' ');

  expect(screen.getByText('Enter the zone on your permit.')).toBeOnTheScreen();
});

it('keeps the typed zone if saving fails', async () => {
  const { user, device } = await renderPermits();
  await setOnline(device, false);

  await addPermit(user, 'S');

  expect(await screen.findByText('Offline, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Permit zone')).toHaveDisplayValue('S');
});

it('asks before it discards a typed zone', async () => {
  const { user } = await renderPermits();
  await user.paste(screen.getByLabelText('Permit zone'), 'S');

  await pressButton(user, 'Done');
  await pressButton(user, 'Discard');

  expect(screen.getByText('None saved')).toBeOnTheScreen();
});
