export { SetBinderScreen as default } from "../../../features/collection";
