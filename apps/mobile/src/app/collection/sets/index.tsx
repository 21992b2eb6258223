export { SetProgressScreen as default } from "../../../features/collection";
