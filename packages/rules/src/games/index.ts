export * from "./choose-booster-slots";
export * from "./game-definition";
export * from "./labels";
export * from "./registry";
