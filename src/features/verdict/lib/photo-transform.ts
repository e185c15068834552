import type { Box } from '@/api/types';

const MIN_SCALE = 1;
const MAX_SCALE = 12;
/** The share of the viewport that a focused panel fills, so that its neighbours stay in view. */
const PANEL_FILL_RATIO = 0.8;

export interface Dimensions {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** Scales the photo around its centre, then moves that centre by `x`, `y` from the viewport's. */
interface PhotoTransform extends Point {
  scale: number;
}

interface PhotoLayout {
  viewport: Dimensions;
  /** The photo's size at scale 1, at which it fits inside `viewport`. */
  photo: Dimensions;
}

export const IDENTITY_TRANSFORM: PhotoTransform = { scale: MIN_SCALE, x: 0, y: 0 };

// A worklet is not hoisted, so each is defined before its first use.
function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Limits the translation, so that no edge of the photo moves further inside the viewport. */
export function clampTransform(
  { scale, x, y }: PhotoTransform,
  { viewport, photo }: PhotoLayout,
): PhotoTransform {
  'worklet';
  const maxX = Math.max(0, (photo.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the point under `focus` (in the viewport) fixed. */
export function zoomTransform(
  transform: PhotoTransform,
  factor: number,
  focus: Point,
  layout: PhotoLayout,
): PhotoTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, MIN_SCALE, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const focusX = focus.x - layout.viewport.width / 2;
  const focusY = focus.y - layout.viewport.height / 2;
  const x = focusX + (transform.x - focusX) * appliedFactor;
  const y = focusY + (transform.y - focusY) * appliedFactor;
  return clampTransform({ scale, x, y }, layout);
}

export function fitPhoto(image: Dimensions, viewport: Dimensions): PhotoLayout {
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { viewport, photo: { width: image.width * ratio, height: image.height * ratio } };
}

export function focusPanel(box: Box, layout: PhotoLayout): PhotoTransform {
  const { viewport, photo } = layout;
  const fittingScale = Math.min(
    viewport.width / (box.width * photo.width),
    viewport.height / (box.height * photo.height),
  );
  const scale = clampValue(fittingScale * PANEL_FILL_RATIO, MIN_SCALE, MAX_SCALE);
  const x = (0.5 - box.x - box.width / 2) * photo.width * scale;
  const y = (0.5 - box.y - box.height / 2) * photo.height * scale;
  return clampTransform({ scale, x, y }, layout);
}
