export { StoreScreen as default } from "../features/access";
