const { COLOR_ROLES, SURFACE_COLORS } = require("./src/theme/palette");

const roleColors = COLOR_ROLES.map((role) => [
  role,
  { DEFAULT: `var(--${role}-text)`, container: `var(--${role}-container)` },
]);
const surfaceColors = SURFACE_COLORS.map((name) => [name, `var(--${name})`]);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries([...surfaceColors, ...roleColors]),
      borderRadius: { thumbnail: "12px", field: "16px", panel: "24px", sheet: "28px" },
    },
  },
};
