import type { z } from "zod";

import type { ApiSchemas } from "../../src/api";
import type { operations } from "../../src/api/schema.gen";

export interface RouteRequest {
  token: string | undefined;
  /** The path segment that matched the route's `{placeholder}`, or "" without one. */
  pathParameter: string;
  query: Record<string, string | undefined>;
  body: unknown;
}

type SuccessResponse<Responses> = {
  [Status in Exclude<keyof Responses, "default">]: Responses[Status] extends {
    content: { "application/json": infer Body };
  }
    ? { status: Status; body: Body }
    : { status: Status; body?: undefined };
}[Exclude<keyof Responses, "default">];

/** A handler whose response type is that of `Operation` in the OpenAPI file. */
export type Handler<Operation extends keyof operations> = (
  request: RouteRequest,
) => SuccessResponse<operations[Operation]["responses"]>;

/** Handlers keyed by "METHOD /path", with at most one `{placeholder}` segment. */
export type Routes = Record<string, (request: RouteRequest) => { status: number; body?: unknown }>;

/** Returns the handler for `requestLine`, such as "GET /flags", or throws a 404 response. */
export function matchRoute(routes: Routes, requestLine: string) {
  for (const [route, handler] of Object.entries(routes)) {
    const match = new RegExp(`^${route.replace(/\{\w+\}/, "([^/]+)")}$`).exec(requestLine);
    if (match) {
      return { handler, pathParameter: match[1] ?? "" };
    }
  }
  throw new HttpError(404, "not_found");
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiSchemas["ErrorCode"],
  ) {
    super(`Request refused with status ${status} and code "${code}"`);
  }
}

/** Returns `value` parsed by `schema`, or throws a 400 response with `code`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  code: ApiSchemas["ErrorCode"] = "invalid_request",
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new HttpError(400, code);
  }
  return result.data;
}
