export { CardDetailScreen as default } from "../../features/collection";
