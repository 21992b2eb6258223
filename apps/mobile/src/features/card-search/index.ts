export { CardRow } from "./card-row";
export { CardSearchSheet } from "./card-search-sheet";
export { FilterGroup } from "./filter-group";
export { useIsNarrowScreen } from "./use-is-narrow-screen";
export type { CardSearchLimits } from "./search-state";
export { usePreloadCardSearch } from "./use-card-search";
