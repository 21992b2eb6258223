import { QueryClient } from "@tanstack/react-query";

import { showErrorToast } from "../../components/ui";

/**
 * Most queries read the local database, so they run without a network and stay fresh until a
 * mutation invalidates them. A mutation without its own `onError` reports its failure in a toast.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: {
        networkMode: "always",
        onError: () => showErrorToast("That change couldn't be saved. Please try again."),
      },
    },
  });
}
