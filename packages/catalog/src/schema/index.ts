export * from "./codecs";
export * from "./ddl";
export * from "./tables";
