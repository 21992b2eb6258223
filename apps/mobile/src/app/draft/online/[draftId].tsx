export { OnlineDraftScreen as default } from "../../../features/draft";
