export { ValueScreen as default } from "../../features/collection";
