export { OfflineDraftScreen as default } from "../../features/draft";
