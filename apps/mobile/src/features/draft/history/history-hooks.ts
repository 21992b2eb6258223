import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { useDatabase } from "../../../database";
import { deleteDraft, listDraftSummaries } from "./history-queries";
import { getStoredDraft, type StoredDraft } from "./stored-draft-queries";

const HISTORY_KEY = ["drafts", "history"];

export function getDraftKey(draftId: string) {
  return ["drafts", "stored", draftId];
}

export function openStoredDraft(draftId: string): void {
  router.navigate({ pathname: "/draft/[draftId]", params: { draftId } });
}

export function useDraftHistory() {
  const database = useDatabase();
  return useQuery({ queryKey: HISTORY_KEY, queryFn: () => listDraftSummaries(database) });
}

/** Returns the newest unfinished offline draft, if there is one. */
export function useUnfinishedDraft() {
  return useDraftHistory().data?.find((summary) => summary.evaluation === null);
}

export function useStoredDraft(draftId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: getDraftKey(draftId),
    queryFn: () => getStoredDraft(database, draftId),
    structuralSharing: false,
  });
}

/** Returns a function that replaces the cached draft with the committed `storedDraft`. */
export function useCacheDraft(): (storedDraft: StoredDraft) => void {
  const queryClient = useQueryClient();
  return (storedDraft) => {
    const queryKey = getDraftKey(storedDraft.id);
    // A read that began before the commit would otherwise restore the previous pick.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, storedDraft);
  };
}

export function useRefreshHistory(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

export function useDeleteDraft() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draftId: string) => deleteDraft(database, draftId),
    onSuccess: (_, draftId) => {
      queryClient.removeQueries({ queryKey: getDraftKey(draftId) });
      return queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    },
  });
}
