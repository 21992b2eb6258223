export * from "./preferences";
export type * from "./services";
export * from "./services-context";
export * from "./use-can-reach-server";
export * from "./use-clock-value";
export * from "./use-haptics";
export * from "./use-is-foreground";
export * from "./use-is-online";
export * from "./use-stored-value";
