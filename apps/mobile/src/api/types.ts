import type { components } from "./schema.gen";

export type ApiSchemas = components["schemas"];

export type User = ApiSchemas["User"];
export type Session = ApiSchemas["Session"];
