export * from "./catalog-content";
export * from "./collector-number";
export * from "./write-catalog";
