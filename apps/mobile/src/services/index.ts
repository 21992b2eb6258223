export * from "./preferences";
export type * from "./services";
export * from "./services-context";
export * from "./use-haptics";
export * from "./use-is-online";
export * from "./use-stored-value";
