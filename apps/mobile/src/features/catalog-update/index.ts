export { CatalogListItem } from "./catalog-list-item";
export { CatalogUpdateHost } from "./catalog-update-host";
export { useRefreshCatalogRelease } from "./use-catalog-release";
