import { DARK_COLORS, LIGHT_COLORS } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(textColors, fillColors) {
  return textColors.flatMap((text) =>
    fillColors.map((fill) => ({ text, fill }))
  );
}

function listColorPairs(colors) {
  const tones = Object.values(colors.tones);
  const surfaces = [
    colors.page,
    colors.tintedPage,
    colors.surfaceSecondary,
    colors.surfaceRaised
  ];
  const bodyTexts = [
    colors.textPrimary,
    colors.textSecondary,
    colors.textTertiary
  ];
  return [
    ...tones,
    ...colors.avatars,
    ...combineColors(
      [...bodyTexts, colors.textPlaceholder, ...tones.map(({ text }) => text)],
      surfaces
    ),
    ...combineColors(bodyTexts, [
      colors.surfaceTertiary,
      colors.tones.accent.fill,
      colors.divider
    ]),
    ...combineColors(
      [colors.textPrimary],
      [colors.selectedSegment, colors.tones.accent.border]
    ),
    ...combineColors([colors.onFill], [colors.brand, colors.destructive]),
    { text: colors.onPrimary, fill: colors.primary }
  ];
}

test("the contrast formula gives 21 for black on white", () => {
  expect(getContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS]
])(
  "every text color of the %s theme is readable on its fills",
  (_name, colors) => {
    const failingPairs = listColorPairs(colors).filter(
      ({ text, fill }) => getContrast(text, fill) < MIN_TEXT_CONTRAST
    );

    expect(failingPairs).toEqual([]);
  }
);
