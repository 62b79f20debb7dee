import { darkTheme, lightTheme, type ColorName } from './tokens';

const MIN_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', ['background', 'surface', 'surfaceNested', 'primarySubtle']],
  ['textSecondary', ['background', 'surface', 'surfaceNested', 'primarySubtle']],
  ['primary', ['background', 'surface', 'primarySubtle']],
  ['onPrimary', ['primary', 'primaryPressed']],
  ['onTabBar', ['tabBar']],
  ['onTabBarInactive', ['tabBar']],
  ['onHero', ['hero']],
  ['onHeroSecondary', ['hero']],
  ['error', ['background', 'surface', 'errorSubtle']],
  ['onError', ['error']],
  ['info', ['surface', 'infoSubtle']],
];

function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(...colors: [string, string]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, severity }) => {
  test.each(BACKGROUNDS_BY_TEXT_COLOR)('%s meets WCAG AA on %j', (textColor, backgrounds) => {
    const contrasts = backgrounds.map((background) => computeContrast(colors[textColor], colors[background]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('each severity’s text meets WCAG AA on its fill', () => {
    const contrasts = [severity.unknown, ...severity.levels].map(({ text, fill }) =>
      computeContrast(text, fill),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
