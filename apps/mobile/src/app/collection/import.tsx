export { ImportScreen as default } from "../../features/collection";
