import { create, isAxiosError, type AxiosAdapter, type AxiosInstance } from "axios";

import { ApiError } from "./api-error";
import type { ApiSchemas } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

export interface ApiClientOptions {
  /** Null in a build without a server: every request then fails with `no_server`. */
  baseUrl: string | null;
  /** Fixed for the client's lifetime, so that a running task cannot switch accounts. */
  token?: string;
  /** Called when the server reports `token` as expired or revoked. */
  onUnauthorized?: () => void;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
}

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiSchemas["Error"]> | undefined>(error) || !error.response) {
    return new ApiError("network_error");
  }
  const { data, headers } = error.response;
  // A proxy's error page has no `code`.
  return new ApiError(data?.code ?? "unavailable", Number(headers["retry-after"]) || undefined);
}

/** Creates an axios instance whose requests reject only with `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token, onUnauthorized, adapter } = options;
  const client = create({
    baseURL: baseUrl ?? undefined,
    adapter: baseUrl === null ? () => Promise.reject(new ApiError("no_server")) : adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // Rejects a 200 response that is not JSON, such as a captive portal's page.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = error instanceof ApiError ? error : convertToApiError(error);
    if (apiError.code === "unauthorized") {
      onUnauthorized?.();
    }
    throw apiError;
  });
  return client;
}
