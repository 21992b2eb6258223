export * from "./card-list";
export * from "./choose-variant";
export * from "./file-layout";
export type { ColumnRole } from "./header-names";
export * from "./read-row";
export { CARDLOFT_APP, SOURCE_APP_NAMES } from "./source-apps";
export * from "./write-collection-csv";
