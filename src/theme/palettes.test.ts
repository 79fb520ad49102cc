import { createPaperTheme } from './libraryThemes';
import { PALETTES, THEME_NAMES } from './palettes';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const [lighter, darker] = [foreground, background]
    .map(getLuminance)
    .sort((left, right) => right - left);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'muted', 'accent', 'warning', 'error'].flatMap((token) => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ['text', 'control'],
  ['onFill', 'primary'],
  ['onFill', 'danger'],
  ['onToast', 'toast'],
];

it.each(THEME_NAMES)(
  'gives all text a contrast of 4.5 in the %s theme',
  (theme) => {
    const palette = PALETTES[theme];

    expect(
      TEXT_PAIRS.filter(
        ([text, surface]) =>
          getContrastRatio(palette[text], palette[surface]) < 4.5,
      ),
    ).toEqual([]);
  },
);

it("has no green or blue in the red theme, Paper's colours included", () => {
  const { elevation, ...paperColors } = createPaperTheme(
    PALETTES.red,
    true,
  ).colors;
  const colors = [PALETTES.red, paperColors, elevation].flatMap(Object.values);

  expect(
    colors.filter((color) => !/^(#..0000(..)?|transparent)$/.test(color)),
  ).toEqual([]);
});
