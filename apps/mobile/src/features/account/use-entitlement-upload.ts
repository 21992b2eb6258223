import { useApiClient, useSession } from "../../api";
import { useDatabase } from "../../database";
import { pushPendingUnlocks } from "../sync";
import { useUnlinkedPurchase } from "./use-unlinked-purchase";

/**
 * Returns a function that sends this device's ad unlocks and purchase to the server, for a request
 * that cannot wait for the background sync. It never rejects: that request reports the refusal.
 */
export function useEntitlementUpload(): () => Promise<void> {
  const database = useDatabase();
  const client = useApiClient();
  const user = useSession().session?.user;
  const { purchase, linkPurchase } = useUnlinkedPurchase();
  return async () => {
    if (user) {
      await Promise.allSettled([
        pushPendingUnlocks({ database, client, userId: user.id }),
        purchase && linkPurchase(purchase),
      ]);
    }
  };
}
