import { describe, expect, test } from '@jest/globals';
import { THEMES } from './colors.ts';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['background', 'surface', 'surfaceRaised'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'success',
  'warning',
  'danger',
  'info',
];

function parseChannels(hex) {
  return hex.match(/[\da-f]{2}/g).map((pair) => parseInt(pair, 16) / 255);
}

/** Composites `layers`, bottom first, and returns the WCAG relative luminance. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduce((lower, upper) => {
      const alpha = upper[3] ?? 1;
      return lower.map(
        (value, index) => value + (upper[index] - value) * alpha
      );
    })
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, ...backgroundLayers) {
  const luminances = [
    getLuminance([foreground]),
    getLuminance(backgroundLayers),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast matches the WCAG reference ratios', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(getContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
  expect(getContrast('#ffffff', '#000000', '#ffffff76')).toBeCloseTo(4.54);
});

describe.each(Object.values(THEMES))('$scheme scheme', ({ colors, tones }) => {
  describe.each([...SURFACES, 'surfacePressed'])('on %s', (surface) => {
    test.each(TEXT_COLORS)('%s text meets WCAG AA', (name) => {
      expect(getContrast(colors[name], colors[surface])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST
      );
    });
  });

  describe.each(SURFACES)('on %s', (surface) => {
    test.each(Object.keys(tones))('the %s tone meets WCAG AA', (name) => {
      const { foreground, background } = tones[name];
      expect(
        getContrast(foreground, colors[surface], background)
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each(['borderInput', 'accent'])('%s controls meet WCAG AA', (name) => {
      expect(getContrast(colors[name], colors[surface])).toBeGreaterThanOrEqual(
        MIN_CONTROL_CONTRAST
      );
    });
  });

  test.each([
    ['onAccent', 'accent', MIN_TEXT_CONTRAST],
    ['onDanger', 'danger', MIN_TEXT_CONTRAST],
    ['qrCodeForeground', 'qrCodeBackground', MIN_TEXT_CONTRAST],
    ['switchThumb', 'accent', MIN_CONTROL_CONTRAST],
    ['switchThumb', 'borderInput', MIN_CONTROL_CONTRAST],
  ])('%s on %s has a contrast of at least %d', (name, fill, minContrast) => {
    expect(getContrast(colors[name], colors[fill])).toBeGreaterThanOrEqual(
      minContrast
    );
  });
});
