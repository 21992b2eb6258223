export { MagicLinkScreen as default } from "../../features/account";
