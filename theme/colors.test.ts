import { darkColors, HEADER_GRADIENT, lightColors, TONES } from './colors';

const MIN_CONTRAST = 4.5;
const TINT_OPACITY = 0.14;

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast of `textColor` on `backgroundColor` under a tint of `textColor`. */
function calculateContrast(textColor, backgroundColor, tintOpacity) {
  const text = parseChannels(textColor);
  const background = parseChannels(backgroundColor).map(
    (value, index) => value + (text[index] - value) * tintOpacity,
  );
  const luminances = [calculateLuminance(text), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s palette', (_name, colors) => {
  it.each(TONES)('keeps %s readable on its tint', (tone) => {
    const contrasts = [colors.surface, colors.background].map((background) =>
      calculateContrast(colors[tone], background, TINT_OPACITY),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(HEADER_GRADIENT)('keeps the header subtitle readable on %s', (background) => {
  expect(calculateContrast(darkColors.onPrimaryMuted, background, 0)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});
