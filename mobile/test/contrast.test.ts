import { DARK, LIGHT } from '@/src/constants/theme';

// WCAG 2.2, "relative luminance" and "contrast ratio".
const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const part = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
const contrast = (...pair) => {
  const lights = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...lights) / Math.min(...lights);
};
const below = (least, pairs) =>
  pairs.filter((pair) => contrast(...pair) < least);

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme', (_, { colors, tints }) => {
  const grounds = [colors.page, colors.card, colors.fill, colors.fillStrong];
  const hues = Object.values(tints);

  test('text reads at 4.5 to 1 on every ground', () => {
    const inks = [
      colors.ink,
      colors.soft,
      colors.danger,
      ...hues.map((hue) => hue.text),
    ];
    expect(
      below(4.5, [
        ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
        ...hues.flatMap((hue) =>
          [hue.text, colors.ink, colors.soft].map((ink) => [ink, hue.fill]),
        ),
        [colors.onPrimary, colors.primary],
        [colors.onDanger, colors.danger],
        [colors.onHeroSoft, colors.hero],
      ]),
    ).toEqual([]);
  });

  test('marks stand out at 3 to 1', () => {
    const marks = [colors.outline, ...hues.map((hue) => hue.edge)];
    expect(
      below(
        3,
        marks.flatMap((mark) => [
          [mark, colors.page],
          [mark, colors.card],
        ]),
      ),
    ).toEqual([]);
  });
});
