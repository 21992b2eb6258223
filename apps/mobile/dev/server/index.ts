import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

import { createAccountRoutes } from "./account-routes";
import { createAuthRoutes } from "./auth-routes";
import { createPublicRoutes } from "./public-routes";
import { HttpError, type Routes } from "./routing";
import type { ServerState } from "./state";
import { createSyncRoutes } from "./sync-routes";

export interface MemoryServer {
  /** The transport to pass to `createApiClient`. */
  adapter: AxiosAdapter;
  /** Tests read mailed links from it, and set flags, prices and the catalog release. */
  state: ServerState;
}

function routeRequest(routes: Routes, config: InternalAxiosRequestConfig<string | undefined>) {
  try {
    const handler = routes[`${config.method?.toUpperCase()} ${config.url}`];
    if (!handler) {
      throw new HttpError(404, "not_found");
    }
    return handler({
      token: config.headers.get("Authorization")?.toString().replace("Bearer ", ""),
      query: config.params ?? {},
      body: JSON.parse(config.data ?? "null"),
    });
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    return { status: error.status, body: { code: error.code, message: error.message } };
  }
}

/** Creates an in-memory implementation of the HTTP API, without rate limits or quotas. */
export function createMemoryServer(options: Pick<ServerState, "now" | "createId">): MemoryServer {
  const state: ServerState = {
    ...options,
    accountByEmail: new Map(),
    accountByToken: new Map(),
    magicLinks: [],
    flags: { sideboard: true, export: true, betaModules: true },
    prices: [],
    catalogRelease: null,
  };
  const routes: Routes = {
    ...createPublicRoutes(state),
    ...createAuthRoutes(state),
    ...createAccountRoutes(state),
    ...createSyncRoutes(state),
  };

  const adapter: AxiosAdapter = async (config) => {
    const { status, body } = routeRequest(routes, config);
    const response = { status, statusText: "", headers: {}, config, data: JSON.stringify(body) };
    if (status >= 400) {
      throw new AxiosError(`Request failed with status ${status}`, undefined, config, {}, response);
    }
    return response;
  };

  return { adapter, state };
}
