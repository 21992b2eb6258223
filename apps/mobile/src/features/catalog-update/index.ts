export { CatalogListItem } from "./catalog-list-item";
export { useCatalogUpdateNotice } from "./use-catalog-release";
