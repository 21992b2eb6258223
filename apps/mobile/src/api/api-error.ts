import type { ApiSchemas } from "./types";

/** `network_error` means that no response arrived; the server may still have run the request. */
export type ApiErrorCode = ApiSchemas["ErrorCode"] | "network_error" | "no_server";

export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ApiErrorCode,
    /** The `Retry-After` header of a `rate_limited` response. */
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code "${code}"`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

const MESSAGE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  network_error: "Cardloft couldn't reach its server. Check your connection and try again.",
  no_server: "This version of Cardloft works offline only.",
  unauthorized: "Your sign-in has expired. Please sign in again.",
  invalid_credentials: "That email and password don't match.",
  email_taken: "This email already has an account. Sign in instead.",
  invalid_email: "That doesn't look like an email address.",
  invalid_password: "Choose a password of 8 to 72 characters.",
  invalid_display_name: "That name can't be used. Try another.",
  invalid_link: "Each link works once, for 15 minutes. Ask for a new one.",
  mail_unavailable: "The email couldn't be sent. Please try again later.",
};

/** Returns the text that tells the user why a request failed. */
export function describeApiError(error: unknown): string {
  const apiError = error instanceof ApiError ? error : undefined;
  if (apiError?.code === "rate_limited") {
    const minuteCount = Math.ceil((apiError.retryAfterSeconds ?? 1) / 60);
    return `Too many attempts. Try again in ${minuteCount === 1 ? "a minute" : `${minuteCount} minutes`}.`;
  }
  return (apiError && MESSAGE_BY_CODE[apiError.code]) ?? "Something went wrong. Please try again.";
}
