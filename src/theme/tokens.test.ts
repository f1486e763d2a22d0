import { themes, type Tone } from './tokens';

function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getMinimumContrast(foregrounds: readonly string[], backgrounds: readonly string[]) {
  const ratios = foregrounds.flatMap(foreground =>
    backgrounds.map(background => {
      const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
      return Math.max(ratio, 1 / ratio);
    }),
  );
  return Math.min(...ratios);
}

describe.each(Object.values(themes))('$scheme theme contrast', ({ colors, tints, gradients }) => {
  const surfaces = [colors.page, colors.card, colors.muted, colors.raised];
  const tones = Object.keys(tints) as Tone[];

  test.each(['primary', 'secondary', 'tertiary', ...tones] as const)(
    '%s text on surfaces',
    name => {
      expect(getMinimumContrast([colors[name]], surfaces)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(tones)('text on the %s tint', tone => {
    const textColors = [colors[tone], colors.primary, colors.secondary];
    expect(getMinimumContrast(textColors, [tints[tone]])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ['onBrand', 'brand'],
    ['onStop', 'stop'],
    ['onInverse', 'inverse'],
    ['secondary', 'track'],
  ] as const)('%s text on %s', (text, fill) => {
    expect(getMinimumContrast([colors[text]], [colors[fill]])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ['brand', 'onSummarySecondary'],
    ['critical', 'onSummaryCritical'],
    ['neutral', 'onSummaryNeutral'],
  ] as const)('text on the %s summary card', (variant, text) => {
    const textColors = [colors.onSummary, colors[text]];
    expect(getMinimumContrast(textColors, gradients[variant])).toBeGreaterThanOrEqual(4.5);
  });

  test('input border on the page and on cards', () => {
    expect(
      getMinimumContrast([colors.inputBorder], [colors.page, colors.card]),
    ).toBeGreaterThanOrEqual(3);
  });
});
