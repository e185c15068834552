import { screen } from '@testing-library/react-native';

import { Palettes } from '@/constants/design';
import { getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';
import { renderHistory } from '@tests/features/history/render-history';
import {
  getVerdictCard,
  ONE_ARROW_READING,
  renderVerdict,
} from '@tests/features/verdict/render-verdict';
import { advanceTime } from '@tests/support/render-app';
import { pressButton, selectOption, setClock, setOnline } from '@tests/support/steps';

const { successFill, warningFill, dangerFill } = Palettes.dark;
const LOW_CONFIDENCE_WARNING = 'Sign unclear — check it yourself';

describe('verdict', () => {
  it('allows two hours under a two-hour limit', async () => {
    await renderVerdict(READINGS.twoHourLimit);

    expect(getVerdictCard()).toHaveTextContent(/YES WITH LIMITS.*Park until 17:00 \(2 h\)/);
  });

  it('ends the stay when a stricter sign on the pole starts', async () => {
    await renderVerdict(READINGS.stackedSigns);

    expect(getVerdictCard()).toHaveTextContent(/YES WITH LIMITS.*Park until 16:00/);
  });

  it.each([
    ['YES on green', READINGS.streetCleaning, successFill],
    ['YES WITH LIMITS on amber', READINGS.twoHourLimit, warningFill],
    ['NO on red', READINGS.twoSides, dangerFill],
  ])('shows %s', async (_, reading, backgroundColor) => {
    await renderVerdict(reading);

    expect(getVerdictCard()).toHaveStyle({ backgroundColor });
  });

  it('marks a NO with the error haptic', async () => {
    const { device } = await renderVerdict(READINGS.twoSides);

    expect(device.getState().playedHaptics.at(-1)).toBe('error');
  });

  it('shows the disclaimer', async () => {
    await renderVerdict();

    expect(screen.getByText(/Check the signs yourself/)).toBeOnTheScreen();
  });

  it('expires on screen when the deadline passes', async () => {
    const { device } = await renderVerdict();
    await setClock(device, '2027-01-12T16:59:00-05:00');

    await advanceTime(60_000);

    expect(getVerdictCard()).toHaveTextContent(/EXPIRED.*Deadline passed at 17:00/);
    expect(screen.queryByRole('button', { name: 'Set reminder' })).toBeNull();
  });

  it('names the permit on which it relies', async () => {
    const [side] = READINGS.streetCleaning.sides;

    await renderVerdict({
      ...READINGS.streetCleaning,
      sides: [{ ...side, usedPermitZones: ['S'] }],
    });

    expect(screen.getByText('Relies on your zone S permit')).toBeOnTheScreen();
  });

  it.each(['Done', 'Scan again'])('returns to Scan with %s', async (buttonName) => {
    const { user } = await renderVerdict();

    await pressButton(user, buttonName);

    expect(screen.getByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
  });
});

describe('confidence', () => {
  it('warns about a low-confidence reading', async () => {
    await renderVerdict({ ...READINGS.twoHourLimit, isLowConfidence: true });

    expect(screen.getByText(LOW_CONFIDENCE_WARNING)).toBeOnTheScreen();
  });

  it('does not warn about a confident reading', async () => {
    await renderVerdict();

    expect(screen.queryByText(LOW_CONFIDENCE_WARNING)).toBeNull();
  });

  it('gives a low-confidence YES neither the green card nor the success haptic', async () => {
    const { device } = await renderVerdict({ ...READINGS.streetCleaning, isLowConfidence: true });

    expect(getVerdictCard()).not.toHaveStyle({ backgroundColor: successFill });
    expect(device.getState().playedHaptics).not.toContain('success');
  });

  it('lists a panel that was not understood', async () => {
    const panel = { rawText: 'TEMP0RARY', box: { x: 0, y: 0, width: 1, height: 1 } };

    await renderVerdict({ ...READINGS.twoHourLimit, unreadPanels: [panel] });

    expect(screen.getByRole('button', { name: /Unread sign/ })).toHaveTextContent(/TEMP0RARY/);
  });
});

describe('sides', () => {
  it('shows the stricter side as the headline', async () => {
    await renderVerdict(READINGS.twoSides);

    expect(getVerdictCard()).toHaveTextContent(/NO.*No stopping.*Left of the pole/);
  });

  it('shows a verdict for each side', async () => {
    await renderVerdict(READINGS.twoSides);

    expect(screen.getByRole('radio', { name: /Left/ })).toHaveTextContent(/NO/);
    expect(screen.getByRole('radio', { name: /Right/ })).toHaveTextContent(/YES WITH LIMITS/);
  });

  it('offers no reminder on a NO', async () => {
    await renderVerdict(READINGS.twoSides);

    expect(screen.queryByRole('button', { name: 'Set reminder' })).toBeNull();
  });

  it('switches to the side that the user chooses', async () => {
    const { user } = await renderVerdict(READINGS.twoSides);

    await selectOption(user, /Right/);

    expect(getVerdictCard()).toHaveTextContent(/Park until 16:00.*Right of the pole only/);
  });

  it('has no side picker when the sides agree', async () => {
    await renderVerdict();

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('gives the side without a sign no verdict', async () => {
    const { user } = await renderVerdict(ONE_ARROW_READING);

    await selectOption(user, /Right/);

    expect(getVerdictCard()).toHaveTextContent(/No sign here for this side — check the next pole/);
    expect(getVerdictCard()).not.toHaveStyle({ backgroundColor: successFill });
  });
});

describe('details', () => {
  it('lists each rule with its state, side and sign text', async () => {
    await renderVerdict(READINGS.stackedSigns);

    expect(screen.getByRole('button', { name: /No parking/ })).toHaveTextContent(
      /In 1 h.*Tue 16:00–18:00 · Both sides.*NO PARKING 4PM – 6PM TUESDAY/,
    );
    expect(screen.getByRole('button', { name: /2 hour parking/ })).toHaveTextContent(/Now/);
  });

  it('describes each day of the week grid to screen readers', async () => {
    await renderVerdict();

    expect(screen.getAllByRole('img')).toHaveLength(7);
    expect(screen.getByLabelText('Sunday 17 January: Free all day')).toBeOnTheScreen();
  });
});

describe('opened from History', () => {
  it('has no actions', async () => {
    const { user } = await renderHistory([READINGS.twoHourLimit]);

    await pressButton(user, /418 Alder Street/);

    expect(await screen.findByRole('summary')).toHaveTextContent(/Park until 17:00/);
    expect(screen.queryByRole('button', { name: /Set reminder|Scan again/ })).toBeNull();
  });

  it('dates an earlier scan', async () => {
    const { user } = await renderHistory([{ takenAt: getCannedTime(9, -1) }]);

    await pressButton(user, /418 Alder Street/);

    expect(await screen.findByText('For a car parked at 09:00 yesterday')).toBeOnTheScreen();
  });

  it('does not save the side that is viewed', async () => {
    const { user } = await renderHistory([READINGS.twoSides]);
    await pressButton(user, /418 Alder Street/);
    await selectOption(user, /Right/);
    await pressButton(user, 'Done');

    await pressButton(user, /418 Alder Street/);

    expect(screen.getByRole('radio', { name: /Left/ })).toBeChecked();
  });

  it('shows a skeleton while the scan loads', async () => {
    const { user, api } = await renderHistory([READINGS.twoHourLimit]);
    api.delayRequests('GET /scans/{id}', 5000);

    await pressButton(user, /418 Alder Street/);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('says that the phone is offline if the scan is not cached', async () => {
    const { user, device } = await renderHistory([READINGS.twoHourLimit]);
    await setOnline(device, false);

    await pressButton(user, /418 Alder Street/);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('loads on a retry after a server error', async () => {
    const { user, api } = await renderHistory([READINGS.twoHourLimit]);
    const restoreRoute = api.failRequests('GET /scans/{id}');
    await pressButton(user, /418 Alder Street/);
    await screen.findByText('Something went wrong');
    restoreRoute();

    await pressButton(user, 'Try again');

    expect(await screen.findByRole('summary')).toBeOnTheScreen();
  });

  it('says that a scan was deleted elsewhere', async () => {
    const { user, account } = await renderHistory([READINGS.twoHourLimit]);
    account.scans = [];

    await pressButton(user, /418 Alder Street/);

    expect(await screen.findByText('This scan is gone')).toBeOnTheScreen();
  });
});
