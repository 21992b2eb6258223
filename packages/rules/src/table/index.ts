export * from "./actions";
export * from "./counters";
export * from "./history";
export * from "./loss";
export * from "./phases";
export * from "./session";
