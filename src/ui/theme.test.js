import { DARK_COLORS, LIGHT_COLORS } from './theme';

const TEXT_PAIRS = [
  ['secondaryText', 'background'],
  ['secondaryText', 'inset'],
  ['secondaryText', 'accentTint'],
  ['accentText', 'background'],
  ['accentText', 'accentTint'],
  ['onAccent', 'accent'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS }))('%s', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5 or more', (...tokens) => {
    const luminances = tokens.map((token) => getLuminance(colors[token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
