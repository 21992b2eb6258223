export * from "./draft-rating";
