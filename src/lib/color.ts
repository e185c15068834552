const MAX_CHANNEL_VALUE = 255;

/** Converts `#RRGGBB` to `#RRGGBBAA`. `opacity` ranges from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * MAX_CHANNEL_VALUE);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
