import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@/components/disclaimer';
import { Icon } from '@/components/icon';
import { Palettes, Spacing } from '@/constants/design';
import { CameraToggle } from '@/features/scan/components/camera-toggle';
import { LastScanPill } from '@/features/scan/components/last-scan-pill';
import { PendingPill } from '@/features/scan/components/pending-pill';
import { QuotaPill } from '@/features/scan/components/quota-pill';
import { ReminderCountdown } from '@/features/scan/components/reminder-countdown';
import { ScanHint } from '@/features/scan/components/scan-hint';
import { ShutterButton } from '@/features/scan/components/shutter-button';
import { Viewfinder } from '@/features/scan/components/viewfinder';
import { ZoomIcon } from '@/features/scan/components/zoom-icon';
import { useShutter } from '@/features/scan/hooks/use-shutter';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { type CameraHandle, useServices } from '@/services';

export function CameraScreen({ onError }: { onError: (error: Error) => void }): ReactElement {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const { isCapturing, pressShutter } = useShutter();

  // The preview unmounts on blur, and reports `onReady` again after the next focus.
  useFocusEffect(
    useCallback(
      () => () => {
        setIsReady(false);
        setIsTorchOn(false);
      },
      [],
    ),
  );

  function handleShutterPress(): void {
    if (cameraRef.current) {
      void pressShutter(cameraRef.current);
    }
  }

  const header = (
    <>
      <View style={styles.pills}>
        <QuotaPill />
        <PendingPill />
      </View>
      <ReminderCountdown />
      <LastScanPill />
    </>
  );

  const footer = (
    <>
      <ScanHint />
      <View style={styles.shutterRow}>
        <CameraToggle isOn={isTorchOn} label="Torch" onChange={setIsTorchOn}>
          <Icon name={isTorchOn ? 'flashlight' : 'flashlight-outline'} size={22} />
        </CameraToggle>
        <ShutterButton isBusy={isCapturing} isDisabled={!isReady} onPress={handleShutterPress} />
        <CameraToggle isOn={isZoomedIn} label="Zoom" onChange={setIsZoomedIn}>
          <ZoomIcon isZoomedIn={isZoomedIn} />
        </CameraToggle>
      </View>
      <Disclaimer color="text" />
    </>
  );

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        {isFocused && (
          <>
            <StatusBar style="light" />
            <camera.View
              isTorchOn={isTorchOn}
              isZoomedIn={isZoomedIn}
              onError={onError}
              onReady={() => setIsReady(true)}
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
        <Viewfinder footer={footer} header={header} />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Palettes.dark.background },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: Spacing.xs,
  },
  shutterRow: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xl },
});
