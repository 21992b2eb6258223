import { COLOR_ROLES, PALETTES } from "./palette";

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(PALETTES))("every %s text pair has a contrast of 4.5", (_, palette) => {
  const roles = COLOR_ROLES.map((role) => palette[role]);
  const textColors = [palette.foreground, palette.subtle, ...roles.map((role) => role.text)];
  const pairs = [
    ...textColors.flatMap((text) => [
      [text, palette.background],
      [text, palette.panel],
    ]),
    ...roles.map((role) => [role.text, role.container]),
    ...roles.flatMap((role) => role.gradient.map((stop) => [role.onGradient, stop])),
  ];

  expect(pairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
});
