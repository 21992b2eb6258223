export * from "./catalog-content";
export * from "./collector-number";
export * from "./write-catalog";
export { rankCollectorNumbers } from "./printing-rows";
