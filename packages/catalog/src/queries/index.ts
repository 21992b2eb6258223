export * from "./card-queries";
export type { CatalogDatabase } from "./catalog-database";
export {
  matchAnyColor,
  matchAnyType,
  matchNamePrefix,
  selectJsonValues,
  selectOracleKeysByName,
  selectVariantPriceCents,
} from "./expressions";
export * from "./reference";
export * from "./resolve-queries";
export * from "./search-queries";
export * from "./set-queries";
