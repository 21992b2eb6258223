export * from "./app-database";
export * from "./catalog-hooks";
export * from "./database-context";
export type * from "./tables";
