import { useOpenSettings } from '@/hooks/use-open-settings';
import { usePermission } from '@/hooks/use-permission';

/** Returns the function that leads to the location permission, or null if none is needed. */
export function useAllowLocation(): (() => void) | null {
  const { status, requestPermission } = usePermission('location');
  const openSettings = useOpenSettings();

  if (status === 'undetermined') {
    return () => void requestPermission();
  }
  return status === 'denied' ? openSettings : null;
}
