import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraAdapter, CameraPreviewProps } from '../hardwareTypes';

/** QR codes are excluded: on packaging they hold links, and would scan as unknown products. */
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

export const nativeCamera: CameraAdapter = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  async requestPermission() {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },
  Preview: CameraPreview,
};

function CameraPreview({ isTorchOn, onDetect, onStartFailure }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onDetect(data)}
      onMountError={onStartFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
