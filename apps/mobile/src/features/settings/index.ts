export { AboutScreen } from "./about-screen";
export { SettingsScreen } from "./settings-screen";
