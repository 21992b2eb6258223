export * from "./crop-region";
export * from "./footer";
export * from "./name-matcher";
