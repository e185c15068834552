import { fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildRule } from '@dev/in-memory-api/builders';
import { READINGS } from '@dev/in-memory-api/readings';
import { renderVerdict } from '@tests/features/verdict/render-verdict';
import { advanceTime } from '@tests/support/render-app';
import { pressButton } from '@tests/support/steps';

const ANIMATION_MS = 500;

/** Opens a panel that is in the upper half of a square photo, in a 400 × 400 viewport. */
async function openPhoto() {
  const rule = buildRule({ box: { x: 0.4, y: 0.15, width: 0.2, height: 0.2 } });
  const app = await renderVerdict({ ...READINGS.twoHourLimit, rules: [rule] });
  await pressButton(app.user, /No parking/);
  await fireEventAsync(screen.getByTestId('photo-frame'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  return app;
}

async function loadPhoto() {
  await fireEventAsync(screen.getByTestId('sign-photo'), 'load', {
    nativeEvent: { source: { width: 2000, height: 2000 } },
  });
  await advanceTime(ANIMATION_MS);
}

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomed-photo')).transform);
}

it('opens zoomed to the panel of the tapped rule', async () => {
  await openPhoto();

  await loadPhoto();

  expect(getTransform()).toEqual({
    scale: 4,
    translateX: expect.closeTo(0),
    translateY: expect.closeTo(400),
  });
});

it('zooms out to the whole photo', async () => {
  const { user } = await openPhoto();
  await loadPhoto();

  await pressButton(user, 'Show whole photo');
  await advanceTime(ANIMATION_MS);

  expect(getTransform()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
});

it('zooms with a pinch', async () => {
  await openPhoto();
  await loadPhoto();

  fireGestureHandler(getByGestureTestId('photo-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);
  await advanceTime(ANIMATION_MS);

  expect(getTransform().scale).toBe(8);
});

it('pans with a drag', async () => {
  await openPhoto();
  await loadPhoto();

  fireGestureHandler(getByGestureTestId('photo-pan'), [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: 50 },
  ]);
  await advanceTime(ANIMATION_MS);

  expect(getTransform().translateX).toBeCloseTo(50);
});

it('offers a retry if the photo does not load', async () => {
  await openPhoto();

  await fireEventAsync(screen.getByTestId('sign-photo'), 'error', {
    nativeEvent: { error: 'Network request failed' },
  });

  expect(screen.getByText('The photo didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
