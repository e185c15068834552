import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useUsage } from '@/api/queries';
import { useShowToast } from '@/components/toast';
import { useSession } from '@/features/auth/session-store';
import { useScanLocation } from '@/features/scan/hooks/use-scan-location';
import { useSendScan } from '@/features/scan/hooks/use-send-scan';
import { isQuotaExhausted } from '@/features/scan/lib/quota';
import { usePendingScanStore } from '@/features/scan/pending-scan-store';
import { createTimestamp } from '@/lib/time';
import { useRootNavigation } from '@/navigation/routes';
import { type CameraHandle, useServices } from '@/services';

interface Shutter {
  isCapturing: boolean;
  /** Starts a scan, or opens the Paywall if none is left. Never rejects. */
  pressShutter: (camera: CameraHandle) => Promise<void>;
}

export function useShutter(): Shutter {
  const { clock, crashReporter, generateUuid, haptics, locale, photoFiles } = useServices();
  const navigation = useRootNavigation();
  const { email } = useSession();
  const { data: usage } = useUsage();
  const store = usePendingScanStore();
  const getLocation = useScanLocation(useIsFocused());
  const sendScan = useSendScan();
  const showToast = useShowToast();
  const [isCapturing, setIsCapturing] = useState(false);

  /** Stores the scan before any upload, so that it survives a crash or a lost connection. */
  async function captureScan(camera: CameraHandle): Promise<string> {
    const id = generateUuid();
    const takenAt = createTimestamp(clock.getNow());
    const [location] = await Promise.all([
      getLocation(),
      camera.takePhoto().then((uri) => photoFiles.savePhoto(id, uri)),
    ]);
    store.getState().addScan({ id, takenAt, timezone: locale.getTimeZone(), ...location }, email);
    return id;
  }

  async function pressShutter(camera: CameraHandle): Promise<void> {
    if (isQuotaExhausted(usage, clock.getNow())) {
      navigation.navigate('Paywall', { reason: 'quota' });
      return;
    }
    haptics.playFeedback('impact');
    setIsCapturing(true);
    try {
      const scanId = await captureScan(camera);
      navigation.navigate('Analyzing', { scanId });
      void sendScan(scanId);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: 'We couldn’t take the photo. Try again.', tone: 'danger' });
    } finally {
      setIsCapturing(false);
    }
  }

  return { isCapturing, pressShutter };
}
