export * from "./commander";
export * from "./deck";
export * from "./problems";
export * from "./statistics";
export * from "./suggest-deck";
export { isUnlimitedBasicLand } from "./suggest-lands";
export * from "./validate-deck";
