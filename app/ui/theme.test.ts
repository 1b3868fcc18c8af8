import { PALETTES } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'period', 'warning', 'danger'];
const FILLS = ['background', 'surface', 'surfaceMuted', 'accentTint', 'periodTint', 'warningTint'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => FILLS.map((fill) => [textColor, fill])),
  ['onAccent', 'accent'],
  ['onPeriod', 'period'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_name, colors) => {
  test('gives every text colour a contrast of 4.5 on every fill', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([textColor, fill]) => getContrastRatio(colors[textColor], colors[fill]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test('gives a control outline a contrast of 3', () => {
    expect(getContrastRatio(colors.outline, colors.background)).toBeGreaterThanOrEqual(3);
  });
});
