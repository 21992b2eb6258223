export { StoredDraftScreen as default } from "../../features/draft";
