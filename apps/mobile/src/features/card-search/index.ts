export { CardRow, type CardRowProps } from "./card-row";
export { CardSearchSheet } from "./card-search-sheet";
export { FilterGroup } from "./filter-panel";
export { toggleValue } from "./search-state";
export { useCardSearch } from "./use-card-search";
