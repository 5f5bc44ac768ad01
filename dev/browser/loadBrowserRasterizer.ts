import arabicRegular from '@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf';
import arabicBold from '@expo-google-fonts/noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold.ttf';
import robotoRegular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import robotoBold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitBinary from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type { Rasterizer } from '@/platform/hardwareTypes';

/** Loads the app's rasterizer with Android's fonts for Latin and Arabic text. */
export async function loadBrowserRasterizer(): Promise<Rasterizer> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitBinary).uri });
  // Skia's module can be evaluated only after CanvasKit has loaded.
  const { createCanvasKitRasterizer } = await import('../hardware/canvasKitRasterizer');
  return createCanvasKitRasterizer({
    Roboto: await Promise.all([robotoRegular, robotoBold].map(fetchAsset)),
    'Noto Naskh Arabic': await Promise.all([arabicRegular, arabicBold].map(fetchAsset)),
  });
}

async function fetchAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}
