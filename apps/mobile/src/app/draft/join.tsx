export { JoinScreen as default } from "../../features/draft";
