export * from "./choose-booster-slots";
export * from "./game-definition";
export * from "./registry";
