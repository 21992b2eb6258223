export { PackScreen as default } from "../../features/boosters";
