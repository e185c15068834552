// The limits of `PATCH /me`.
const MAX_ZONE_COUNT = 20;
const MAX_ZONE_LENGTH = 20;

/** Reads "s", "Zone S", "A, 12" or "A and B" as a list of upper-case zone names. */
export function parseZones(text: string): string[] {
  return text
    .toUpperCase()
    .split(/[,;/&]|\bAND\b/)
    .map((zone) => zone.trim().replace(/^ZONES?\s+/, ''))
    .filter(Boolean);
}

/** Returns the user's text for the reason that `zones` cannot be saved, or null if they can. */
export function validateZones(zones: string[]): string | null {
  if (zones.some((zone) => zone.length > MAX_ZONE_LENGTH)) {
    return `A zone can have up to ${MAX_ZONE_LENGTH} characters.`;
  }
  return zones.length > MAX_ZONE_COUNT ? `You can save up to ${MAX_ZONE_COUNT} permits.` : null;
}

export function formatZones(zones: string[]): string {
  if (zones.length === 0) {
    return 'None saved';
  }
  return `${zones.length === 1 ? 'Zone' : 'Zones'} ${zones.join(', ')}`;
}
