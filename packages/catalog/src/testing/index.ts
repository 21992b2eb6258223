export * from "./test-catalog";
export * from "./real-catalog";
