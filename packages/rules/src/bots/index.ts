export * from "./bot-pick";
export * from "./card-score";
export * from "./color-requirements";
export * from "./draft-rating";
