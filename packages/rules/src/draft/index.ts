export * from "./draft";
export * from "./passing";
