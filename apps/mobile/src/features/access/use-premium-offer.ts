import { useQuery } from "@tanstack/react-query";

import { useIsOnline, useServices } from "../../services";
import { ACCESS_QUERY_KEY } from "./use-entitlements";

/** The app store's offer. Its data is null when Premium is not on sale. */
export function usePremiumOffer() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    // An unreachable app store has no offer, so a reconnect requests it again.
    queryKey: [...ACCESS_QUERY_KEY, "offer", isOnline],
    queryFn: () => billing.getOffer().catch(() => null),
    staleTime: 0,
  });
}
