import { darkColors, lightColors } from './colors';

// The formulas of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const toneColors = Object.values(colors.tones).map(({ color }) => color);
  return [
    ...[colors.text, colors.textSecondary, ...toneColors].flatMap((color) => [
      [color, colors.surface],
      [color, colors.background],
    ]),
    ...Object.values(colors.tones).flatMap(({ color, tint }) => [
      [color, tint],
      [colors.textOnTone, color],
    ]),
    [colors.headerText, colors.header],
    [colors.headerTextSecondary, colors.header],
    [colors.inverseText, colors.inverseSurface],
    [colors.inversePrimary, colors.inverseSurface],
  ];
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all %s text has a contrast of at least 4.5:1', (_name, colors) => {
  expect(listTextPairs(colors).filter(([text, ground]) => getContrast(text, ground) < 4.5)).toEqual(
    [],
  );
});
