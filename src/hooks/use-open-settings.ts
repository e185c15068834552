import { useShowToast } from '@/components/toast';
import { useServices } from '@/services';

export function useOpenSettings(): () => void {
  const { links } = useServices();
  const showToast = useShowToast();

  return function openSettings() {
    links.openAppSettings().catch(() => {
      showToast({ message: 'Open your phone’s Settings, then choose Curbsight', tone: 'neutral' });
    });
  };
}
