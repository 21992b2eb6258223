import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import { useDatabase } from "../../database";
import { useServices } from "../../services";
import { ACCESS_QUERY_KEY } from "../access";
import { claimDatabase, getOwner } from "./owner-queries";

/**
 * Makes `user` the owner of the local rows. The data is null once it is, and describes the rows of
 * another account until the user has decided about them. Does not run without `user`.
 */
export function useDatabaseClaim(user: { id: string; email: string } | undefined) {
  const { clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function runClaim(userId: string, email: string) {
    const result = await claimDatabase(database, { userId, email });
    clock.setOffsetMs((await getOwner(database))?.clockOffsetMs ?? 0);
    // A claim can remove the previous owner's unlocks.
    void queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY });
    return result;
  }

  return useQuery({
    queryKey: ["sync", "claim", user?.id],
    queryFn: user ? () => runClaim(user.id, user.email) : skipToken,
    staleTime: "static",
    gcTime: 0,
    // Nothing syncs before the claim, so it is retried with backoff until it succeeds.
    retry: true,
  });
}
