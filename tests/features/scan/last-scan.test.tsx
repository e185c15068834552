import { screen } from '@testing-library/react-native';

import { getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';
import { renderSavedReminder } from '@tests/features/reminder/render-reminder';
import { renderVerdict } from '@tests/features/verdict/render-verdict';
import { pressButton, setClock } from '@tests/support/steps';

const LABEL = /Last scan · no reminder set/;

describe('the link to the last scan', () => {
  it('opens a verdict that offers a reminder', async () => {
    const { user } = await renderVerdict();
    await pressButton(user, 'Done');

    await pressButton(user, LABEL);

    expect(screen.getByRole('button', { name: 'Set reminder' })).toBeOnTheScreen();
  });

  it('is hidden once the scan has a reminder', async () => {
    const { user } = await renderSavedReminder();

    await pressButton(user, 'Done');

    expect(screen.queryByText(LABEL)).toBeNull();
  });

  it('is hidden for a NO', async () => {
    const { user } = await renderVerdict(READINGS.twoSides);

    await pressButton(user, 'Done');

    expect(screen.queryByText(LABEL)).toBeNull();
  });

  it('is hidden after the deadline', async () => {
    const { user, device } = await renderVerdict();
    await pressButton(user, 'Done');

    await setClock(device, getCannedTime(17));

    expect(screen.queryByText(LABEL)).toBeNull();
  });
});
