export * from "./entry";
