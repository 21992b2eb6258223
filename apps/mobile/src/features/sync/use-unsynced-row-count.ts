import { useQuery } from "@tanstack/react-query";

import { useDatabase } from "../../database";
import { getOutboxCounts } from "./outbox-queries";
import { SYNC_STATUS_QUERY_KEY } from "./sync-store";

/** The number of pending and refused rows, read on mount and after each sync. */
export function useUnsyncedRowCount(): number {
  const database = useDatabase();
  const { data: counts } = useQuery({
    queryKey: [...SYNC_STATUS_QUERY_KEY, "counts"],
    queryFn: () => getOutboxCounts(database),
    staleTime: 0,
    gcTime: 0,
  });
  return counts ? counts.pendingCount + counts.rejectedCount : 0;
}
