export * from "./evaluate-draft";
export type { EvaluationNote } from "./notes";
