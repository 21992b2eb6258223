export { BoostersScreen } from "./boosters-screen";
export { PackScreen } from "./pack-screen";
