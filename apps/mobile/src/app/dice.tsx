export { DiceScreen as default } from "../features/dice";
