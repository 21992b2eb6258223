export { BoostersScreen as default } from "../../features/boosters";
