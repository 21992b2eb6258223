import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useApiClient } from "../../api";
import { useDatabase } from "../../database";
import { useCanReachServer, useServices } from "../../services";
import { hasPendingRows } from "./outbox-queries";
import { synchronizeDatabase, type SyncContext } from "./sync-engine";
import { createSyncScheduler } from "./sync-scheduler";
import { SYNC_STATUS_QUERY_KEY, useSyncStore } from "./sync-store";

/** The first elements of the query keys that read synced rows. */
const SYNCED_QUERY_ROOTS = ["collection", "decks", "access"];

/** Syncs the database of `userId` for as long as the caller is mounted and the server reachable. */
export function useBackgroundSync(userId: string): void {
  const { clock } = useServices();
  const database = useDatabase();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const canReachServer = useCanReachServer();
  const { mutateAsync: runSync } = useMutation({
    // Mutations of one scope run in sequence, so the syncs of two schedulers never overlap.
    scope: { id: "sync" },
    mutationFn: (context: SyncContext) => synchronizeDatabase(context),
    // The sync status shows the failure; this replaces the default toast.
    onError: () => {},
    onSettled: () => queryClient.invalidateQueries({ queryKey: SYNC_STATUS_QUERY_KEY }),
    gcTime: 0,
  });

  useEffect(() => {
    if (!canReachServer) {
      return;
    }
    const onRowsPulled = () =>
      SYNCED_QUERY_ROOTS.forEach(
        (root) => void queryClient.invalidateQueries({ queryKey: [root] }),
      );
    const scheduler = createSyncScheduler({
      synchronize: () => runSync({ database, client, userId, clock, onRowsPulled }),
      hasPendingRows: () => hasPendingRows(database),
      onPhaseChange: (phase) => useSyncStore.setState({ phase }),
    });
    useSyncStore.setState({ scheduler });
    scheduler.resume();
    return () => {
      scheduler.pause();
      useSyncStore.setState({ scheduler: null });
    };
  }, [canReachServer, client, clock, database, queryClient, runSync, userId]);
}
