import {
  clampTransform,
  fitPhoto,
  focusPanel,
  IDENTITY_TRANSFORM,
  zoomTransform,
} from '@/features/verdict/lib/photo-transform';

const layout = fitPhoto({ width: 1500, height: 2000 }, { width: 300, height: 600 });

it('fits the photo inside the viewport', () => {
  expect(layout.photo).toEqual({ width: 300, height: 400 });
});

it('does not zoom on a panel that fills the photo', () => {
  expect(focusPanel({ x: 0, y: 0, width: 1, height: 1 }, layout).scale).toBe(1);
});

it('limits the zoom on a tiny panel', () => {
  expect(focusPanel({ x: 0.5, y: 0.5, width: 0.001, height: 0.001 }, layout).scale).toBe(12);
});

it('stops a pan at the edges of the photo', () => {
  expect(clampTransform({ scale: 2, x: 999, y: -999 }, layout)).toEqual({
    scale: 2,
    x: 150,
    y: -100,
  });
});

it('keeps the focal point fixed during a pinch', () => {
  const transform = zoomTransform(IDENTITY_TRANSFORM, 2, { x: 250, y: 300 }, layout);

  expect(transform).toEqual({ scale: 2, x: -100, y: 0 });
});

it('does not pinch smaller than the whole photo', () => {
  expect(zoomTransform(IDENTITY_TRANSFORM, 0.5, { x: 150, y: 300 }, layout).scale).toBe(1);
});
