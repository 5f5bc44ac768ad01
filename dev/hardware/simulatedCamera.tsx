import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { CameraAdapter, CameraPreviewProps } from '@/platform/hardwareTypes';
import { darkColors } from '@/theme/colors';

import { createSimulatedPermission } from './simulatedPermission';
import type { HardwareSettings } from './simulatedSettings';

const FRAME_INTERVAL_MS = 33;

/** Reports `visibleCode` on every frame, as a real camera does. */
export function createSimulatedCamera(settings: HardwareSettings): CameraAdapter {
  function Preview({ isTorchOn, onDetect, onStartFailure }: CameraPreviewProps): ReactElement {
    const [shownCode, setShownCode] = useState<string | null>(null);
    const processFrame = useEffectEvent(() => {
      const { camera, visibleCode } = settings.getState();
      setShownCode(visibleCode);
      if (camera === 'startFails') onStartFailure();
      else if (visibleCode) onDetect(visibleCode);
    });
    useEffect(() => {
      const timer = setInterval(() => processFrame(), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []);

    return (
      <View style={[StyleSheet.absoluteFill, styles.preview, isTorchOn && styles.litPreview]}>
        <Text style={styles.text}>{shownCode ?? 'Simulated camera'}</Text>
        {isTorchOn && <Text style={styles.text}>Torch on</Text>}
      </View>
    );
  }

  return { ...createSimulatedPermission(settings, 'camera'), Preview };
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
  litPreview: { backgroundColor: darkColors.surfaceVariant },
  text: { color: darkColors.textMuted },
});
