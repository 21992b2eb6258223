import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import type { SecureStorage } from "../services/secure-storage";
import { useServices } from "../services/services-context";
import { createApiClient, type ApiClient } from "./client";
import type { Session } from "./types";

const SESSION_KEY = "session";

interface SessionState {
  session: Session | null;
  /** True after the server has refused the stored token, until the next sign-in or restart. */
  hasExpired: boolean;
}

async function loadSessionState(secureStorage: SecureStorage): Promise<SessionState> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return { session: JSON.parse(json ?? "null") as Session | null, hasExpired: false };
}

/** The stored session. It includes the user, so that the account's Premium applies offline. */
export function useSession() {
  const { secureStorage } = useServices();
  const { data, isPending } = useQuery({
    queryKey: [SESSION_KEY],
    queryFn: () => loadSessionState(secureStorage),
    staleTime: "static",
    gcTime: Infinity,
  });
  return {
    session: data?.session ?? null,
    hasExpired: data?.hasExpired ?? false,
    isLoaded: !isPending,
  };
}

export function useSessionStorage() {
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  return useMemo(() => {
    const setState = (state: SessionState) => queryClient.setQueryData([SESSION_KEY], state);
    return {
      /** A response for any other token belongs to an ended session and must be ignored. */
      isCurrentToken: (token: string) =>
        queryClient.getQueryData<SessionState>([SESSION_KEY])?.session?.token === token,
      async saveSession(session: Session) {
        await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
        setState({ session, hasExpired: false });
      },
      async clearSession({ hasExpired = false } = {}) {
        setState({ session: null, hasExpired });
        await secureStorage.removeItem(SESSION_KEY);
      },
    };
  }, [queryClient, secureStorage]);
}

/** Returns a function that creates a client for `token`. An expired token ends its session. */
export function useApiClientFactory(): (token?: string) => ApiClient {
  const { apiUrl, apiAdapter } = useServices();
  const { isCurrentToken, clearSession } = useSessionStorage();
  return useCallback(
    (token) =>
      createApiClient({
        baseUrl: apiUrl,
        adapter: apiAdapter,
        token,
        onUnauthorized() {
          if (token && isCurrentToken(token)) {
            void clearSession({ hasExpired: true });
          }
        },
      }),
    [apiUrl, apiAdapter, isCurrentToken, clearSession],
  );
}

/** Returns the client of the current session, or an anonymous one. */
export function useApiClient(): ApiClient {
  const createClient = useApiClientFactory();
  const token = useSession().session?.token;
  return useMemo(() => createClient(token), [createClient, token]);
}
