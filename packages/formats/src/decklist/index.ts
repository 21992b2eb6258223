export * from "./card-line";
export * from "./decklist";
export * from "./parse-decklist";
export * from "./write-decklist";
