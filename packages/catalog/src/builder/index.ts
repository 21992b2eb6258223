export * from "./build-catalog";
export { formatBuildReport, type BuildReport } from "./build-report";
