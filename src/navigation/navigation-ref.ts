import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';

/** For navigation that no screen triggers, such as the end of an upload. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
