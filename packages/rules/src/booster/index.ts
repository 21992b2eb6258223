export * from "./generate-booster";
export * from "./play-booster";
export * from "./set-eligibility";
