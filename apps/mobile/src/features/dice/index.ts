export { DiceScreen } from "./dice-screen";
export { DiceSheet } from "./dice-sheet";
