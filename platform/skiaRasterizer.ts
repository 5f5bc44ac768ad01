import {
  AlphaType,
  ColorType,
  FontWeight,
  Skia,
  TextAlign,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { RasterBounds, Rasterizer, RasterShape, RasterText } from './hardwareTypes';

const TEXT_ALIGNMENTS = { start: TextAlign.Start, center: TextAlign.Center, end: TextAlign.End };

interface Fonts {
  families: string[];
  /** Without a provider, Skia uses the system's fonts and their fallbacks for every script. */
  provider?: SkTypefaceFontProvider;
}

/** Draws off screen on the CPU, so neither screen density nor font scale affects the result. */
export function createSkiaRasterizer(fonts: Fonts): Rasterizer {
  return {
    measureText(text) {
      const paragraph = createParagraph(text, fonts);
      const width = Math.ceil(paragraph.getLongestLine());
      const height = Math.ceil(paragraph.getHeight());
      const baseline = Math.round(paragraph.getLineMetrics()[0]?.baseline ?? 0);
      paragraph.dispose();
      return { width, height, baseline };
    },
    renderPixels: (shapes, bounds) => renderPixels(shapes, bounds, fonts),
  };
}

function renderPixels(shapes: RasterShape[], bounds: RasterBounds, fonts: Fonts): Uint8Array {
  const { x, y, width, height } = bounds;
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface allocation failed: width=${width}, height=${height}`);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.translate(-x, -y);
  for (const shape of shapes) drawShape(canvas, shape, fonts);

  const image = surface.makeImageSnapshot();
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image.readPixels(0, 0, { width, height, ...format });
  image.dispose();
  surface.dispose();
  if (!pixels) throw new Error(`readPixels failed: width=${width}, height=${height}`);
  return pixels as Uint8Array;
}

function drawShape(canvas: SkCanvas, shape: RasterShape, fonts: Fonts): void {
  if (shape.kind === 'rule') {
    canvas.drawRect(Skia.XYWHRect(shape.x, shape.y, shape.width, shape.height), Skia.Paint());
    return;
  }
  const paragraph = createParagraph(shape, fonts);
  paragraph.paint(canvas, shape.x, shape.y);
  paragraph.dispose();
}

function createParagraph(text: RasterText, { families, provider }: Fonts): SkParagraph {
  const style = { textAlign: TEXT_ALIGNMENTS[text.alignment] };
  // The native binding counts its arguments, and throws for an undefined provider.
  const builder = provider
    ? Skia.ParagraphBuilder.Make(style, provider)
    : Skia.ParagraphBuilder.Make(style);
  builder.pushStyle({
    color: Skia.Color('black'),
    fontFamilies: families,
    fontSize: text.fontSize,
    fontStyle: { weight: text.isBold ? FontWeight.Bold : FontWeight.Normal },
  });
  builder.addText(text.text);
  const paragraph = builder.build();
  paragraph.layout(text.width);
  return paragraph;
}
