export * from "./card";
export * from "./card-types";
export * from "./mana";
