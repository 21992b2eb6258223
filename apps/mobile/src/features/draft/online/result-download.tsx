import { useQuery } from "@tanstack/react-query";

import { useApiClient } from "../../../api";
import { ErrorState, LoadingState } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useCanReachServer } from "../../../services";
import { useCacheDraft, useRefreshHistory } from "../history/history-hooks";
import { CatalogOffer } from "./catalog-offer";
import { downloadDraftResult } from "./online-draft-queries";
import { StatusScreen } from "./status-screen";

/** Stores the result of a finished draft, upon which `OnlineDraftScreen` shows Draft Result. */
export function ResultDownload({ draftId }: { draftId: string }) {
  const database = useDatabase();
  const client = useApiClient();
  const cacheDraft = useCacheDraft();
  const refreshHistory = useRefreshHistory();
  // As a query, the download runs again after a reconnect and after a catalog update.
  const query = useQuery({
    queryKey: ["drafts", "resultDownload", draftId],
    queryFn: async () => {
      const result = await downloadDraftResult(database, client, draftId);
      if (result === "cardsUnavailable") {
        return result;
      }
      cacheDraft(result);
      refreshHistory();
      return "stored";
    },
    enabled: useCanReachServer(),
    gcTime: 0,
  });
  if (query.data === "cardsUnavailable") {
    return (
      <StatusScreen>
        <CatalogOffer message="Your pool is safe, but some of this draft's cards aren't on your phone yet. Update your card catalogue to see it." />
      </StatusScreen>
    );
  }
  return (
    <StatusScreen>
      {query.isFetching || query.isSuccess ? (
        <LoadingState label="Scoring your draft" />
      ) : (
        <ErrorState
          title="Couldn't fetch your result"
          message="Your pool is safe. Check your connection and try again."
          onRetry={() => void query.refetch()}
        />
      )}
    </StatusScreen>
  );
}
