import {
  AVATAR_COLORS,
  DARK_COLORS,
  DESTRUCTIVE_FILL_COLOR,
  INACTIVE_AVATAR_COLOR,
  LIGHT_COLORS,
  ON_SOLID_COLOR,
} from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannel(color: string, index: number) {
  return parseInt(color.slice(1 + 2 * index, 3 + 2 * index) || 'FF', 16) / 255;
}

/** Returns the WCAG relative luminance of `layers`, composited from the first (opaque) to the last. */
function computeLuminance(layers: string[]) {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const value = layers.reduce(
      (below, color) => below + (parseChannel(color, index) - below) * parseChannel(color, 3),
      0,
    );
    return luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(textColor: string, ...backgroundLayers: string[]) {
  const luminances = [computeLuminance(backgroundLayers), computeLuminance([...backgroundLayers, textColor])];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  describe.each(['page', 'card'] as const)('on the %s', (surface) => {
    test.each(['text', 'mutedText', 'functionText'] as const)('%s is legible with and without a fill', (name) => {
      const ratios = [
        computeContrast(colors[name], colors[surface]),
        computeContrast(colors[name], colors[surface], colors.fill),
      ];

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test.each(['neutral', 'accent', 'success', 'warning', 'danger'] as const)(
      '%s text is legible on its tint and on a fill',
      (tone) => {
        const { text, tint } = colors[tone];
        const ratios = [
          computeContrast(text, colors[surface], tint),
          computeContrast(text, colors[surface], colors.fill),
        ];

        expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      },
    );
  });

  test('the primary button is legible', () => {
    expect(computeContrast(colors.invertedText, colors.text)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each([...AVATAR_COLORS, INACTIVE_AVATAR_COLOR, DESTRUCTIVE_FILL_COLOR])(
  'text is legible on the solid fill %s',
  (fillColor) => {
    expect(computeContrast(ON_SOLID_COLOR, fillColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
