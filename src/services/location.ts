import type { PermissionStatus, Unsubscribe } from './types';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Never prompts or rejects. Returns null without permission or if the fix times out. */
  getPosition(): Promise<Coordinates | null>;
  /** Never prompts. Without permission, `listener` is not called. */
  watchPosition(listener: (position: Coordinates) => void): Unsubscribe;
  /** Never rejects. Returns a short street address, or null if the lookup fails or times out. */
  getAddress(position: Coordinates): Promise<string | null>;
}
