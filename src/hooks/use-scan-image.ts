import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useSession } from '@/features/auth/session-store';
import { useServices } from '@/services';

export function useScanImage(scanId: string, variant: 'photo' | 'thumbnail'): ImageSource {
  const { api, remoteImages } = useServices();
  const { token } = useSession();
  const url = `${api.baseUrl}/scans/${scanId}/${variant}`;
  return useMemo(() => remoteImages.getSource(url, token), [remoteImages, url, token]);
}
