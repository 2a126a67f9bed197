import { darkColors, lightColors, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLOR_NAMES: ColorName[] = ['text', 'textSecondary', 'accent', 'success', 'warning', 'error'];
const BACKGROUND_COLOR_NAMES: ColorName[] = [
  'background',
  'surface',
  'surfaceVariant',
  'accentTint',
  'successTint',
  'warningTint',
  'errorTint',
];

const COLOR_PAIRS: { text: ColorName; background: ColorName }[] = [
  ...TEXT_COLOR_NAMES.flatMap((text) => BACKGROUND_COLOR_NAMES.map((background) => ({ text, background }))),
  { text: 'onAccent', background: 'accent' },
  { text: 'onAccent', background: 'success' },
  { text: 'onAccent', background: 'error' },
  { text: 'text', background: 'selectedSegment' },
  { text: 'onDark', background: 'inverseSurface' },
];

function getLinearChannel(hexColor: string, offset: number) {
  const value = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** The WCAG 2 contrast ratio of two `#rrggbb` colors. */
function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('calculates the reference ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  { scheme: 'light', colors: lightColors },
  { scheme: 'dark', colors: darkColors },
])('$scheme scheme', ({ colors }) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for $text on $background', ({ text, background }) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(TEXT_COLOR_NAMES)('has a contrast of at least 4.5 for %s in a toast or banner', (text) => {
    expect(getContrastRatio(darkColors[text], colors.inverseSurface)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
