export { ConditionField } from "./entry/condition-field";
export { PrintingPickerSheet } from "./entry/printing-picker-sheet";
export { VariantField } from "./entry/variant-field";
export { COLLECTION_QUERY_KEY } from "./hooks/query-keys";
export {
  useCurrentPrices,
  useLowestPrices,
  useOwnedQuantities,
  useTopSets,
  useValueSummary,
} from "./hooks/use-collection-data";
export { useAddCopies, useUndoChanges } from "./hooks/use-entry-mutations";
export { useDailyPriceRefresh } from "./prices/use-price-refresh";
export { SetProgressItem } from "./sets/set-progress-item";
export { useShareCollection } from "./export/use-share-collection";
export * from "./queries";
export { CardDetailScreen } from "./detail/card-detail-screen";
export { CardDetailSheet } from "./detail/card-detail-sheet";
export { ImportScreen } from "./import/import-screen";
export { CollectionScreen } from "./list/collection-screen";
export { SetBinderScreen } from "./sets/set-binder-screen";
export { SetProgressScreen } from "./sets/set-progress-screen";
export { ValueScreen } from "./value/value-screen";
export { describeCopies, describePrinting, formatPrice, joinDetails } from "./labels";
