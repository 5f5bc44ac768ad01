import { Skia } from '@shopify/react-native-skia';

import type { Rasterizer } from '@/platform/hardwareTypes';
import { createSkiaRasterizer } from '@/platform/skiaRasterizer';

/** Returns the app's rasterizer for CanvasKit, Skia's WebAssembly build, which has no system fonts. */
export function createCanvasKitRasterizer(filesByFamily: Record<string, Uint8Array[]>): Rasterizer {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, files] of Object.entries(filesByFamily)) {
    for (const bytes of files) {
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
      if (!typeface) throw new Error(`Invalid font file: family=${family}`);
      provider.registerFont(typeface, family);
    }
  }
  return createSkiaRasterizer({ families: Object.keys(filesByFamily), provider });
}
