import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

import type { OpenSocket } from "../../src/api";
import { createAccountRoutes } from "./account-routes";
import { createAuthRoutes } from "./auth-routes";
import { createDraftRoutes } from "./draft/draft-routes";
import { createSocketOpener } from "./draft/draft-socket";
import type { DraftStore } from "./draft/pod";
import { createPublicRoutes } from "./public-routes";
import { HttpError, matchRoute, type Routes } from "./routing";
import type { ServerState } from "./state";
import { createSyncRoutes } from "./sync-routes";

export interface MemoryServer {
  /** The transport to pass to `createApiClient`. */
  adapter: AxiosAdapter;
  /** Tests read mailed links from it, and set flags, prices and the catalog release. */
  state: ServerState;
  /** The transport to pass to `createDraftConnection`. */
  openSocket: OpenSocket;
  /** Tests register the sets that pods may draft. */
  draftableSetById: DraftStore["setById"];
  /** Clears the pick timers of running drafts. */
  stop(): void;
}

function routeRequest(routes: Routes, config: InternalAxiosRequestConfig<string | undefined>) {
  try {
    const { handler, pathParameter } = matchRoute(
      routes,
      `${config.method?.toUpperCase()} ${config.url}`,
    );
    return handler({
      pathParameter,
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

/** Creates an in-memory implementation of the API, without rate limits, quotas or idle timeouts. */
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
  const draftStore: DraftStore = { setById: new Map(), pods: [] };
  const routes: Routes = {
    ...createPublicRoutes(state),
    ...createAuthRoutes(state),
    ...createAccountRoutes(state),
    ...createSyncRoutes(state),
    ...createDraftRoutes(state, draftStore),
  };

  const adapter: AxiosAdapter = async (config) => {
    const { status, body } = routeRequest(routes, config);
    const response = { status, statusText: "", headers: {}, config, data: JSON.stringify(body) };
    if (status >= 400) {
      throw new AxiosError(`Request failed with status ${status}`, undefined, config, {}, response);
    }
    return response;
  };

  return {
    adapter,
    state,
    openSocket: createSocketOpener(state, draftStore),
    draftableSetById: draftStore.setById,
    stop: () => draftStore.pods.forEach((pod) => clearTimeout(pod.timer)),
  };
}
