export * from "./test-catalog";
