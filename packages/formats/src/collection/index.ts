export * from "./card-list";
export type { Finish } from "./cell-values";
export * from "./choose-variant";
export * from "./file-layout";
export type { ColumnRole } from "./header-names";
export * from "./read-row";
export { CARDLOFT_APP, SOURCE_APP_NAMES, type ConditionScale } from "./source-apps";
export * from "./write-collection-csv";
