import { describe, expect, test } from 'vitest';
import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2's relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tints }) => {
  test.each(Object.keys(tints))('keeps %s readable on each of its backgrounds', (tone) => {
    for (const background of [colors.background, colors.surface, colors.onPrimary, tints[tone]]) {
      expect(calculateContrast(colors[tone], background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  });
});
