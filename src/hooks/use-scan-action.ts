import type { ButtonProps } from '@/components/button';
import { useRootNavigation } from '@/navigation/routes';

/** Returns the action of an empty state that opens the Scan tab. */
export function useScanAction(): ButtonProps {
  const navigation = useRootNavigation();
  return {
    label: 'Scan a sign',
    icon: 'scan',
    onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }),
  };
}
