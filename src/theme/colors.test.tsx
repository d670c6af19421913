import { darkColors, lightColors, toneColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const colorPairs = [
  ...Object.values(toneColors).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
    ['text', background],
    ['textSecondary', background],
  ]),
  ['text', 'raisedSurface'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour has a contrast of 4.5 on its backgrounds', (_scheme, colors) => {
  const failingPairs = colorPairs.filter(
    ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
