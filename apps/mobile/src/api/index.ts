export { displayNameSchema, emailSchema, newPasswordSchema } from "./account-rules";
export { ApiError, describeApiError, hasErrorCode, type ApiErrorCode } from "./api-error";
export { createApiClient, type ApiClient } from "./client";
export * from "./draft-socket";
export * from "./endpoints";
export * from "./session";
export type { ApiSchemas, Session, User } from "./types";
