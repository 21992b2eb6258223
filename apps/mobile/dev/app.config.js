const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
  plugins: ["expo-router"],
  experiments,
};
