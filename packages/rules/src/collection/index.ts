export * from "./entry";
export * from "./entry-groups";
