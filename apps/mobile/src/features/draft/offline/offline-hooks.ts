import type { BotDifficulty } from "@cardloft/rules/bots";
import type { CardSet } from "@cardloft/rules/cards";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { showErrorToast } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import type { PickRequest } from "../draft-session";
import { deleteDraft, listDraftSummaries } from "./history-queries";
import {
  confirmOfflinePick,
  createOfflineDraft,
  getOfflineDraft,
  type OfflineDraft,
} from "./offline-draft-queries";

const HISTORY_KEY = ["drafts", "history"];

function getDraftKey(draftId: string) {
  return ["drafts", "offline", draftId];
}

export function openOfflineDraft(draftId: string): void {
  router.navigate({ pathname: "/draft/[draftId]", params: { draftId } });
}

export function useDraftHistory() {
  const database = useDatabase();
  return useQuery({ queryKey: HISTORY_KEY, queryFn: () => listDraftSummaries(database) });
}

/** Returns the newest unfinished draft, if there is one. */
export function useUnfinishedDraft() {
  return useDraftHistory().data?.find((summary) => summary.evaluation === null);
}

export function useOfflineDraft(draftId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: getDraftKey(draftId),
    queryFn: () => getOfflineDraft(database, draftId),
    structuralSharing: false,
  });
}

/** Returns a function that publishes a stored change of `offlineDraft` to all screens. */
function useCacheDraft(): (offlineDraft: OfflineDraft) => void {
  const queryClient = useQueryClient();
  return (offlineDraft) => {
    queryClient.setQueryData(getDraftKey(offlineDraft.id), offlineDraft);
    void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
  };
}

/** Creates a draft and opens it. */
export function useStartDraft() {
  const database = useDatabase();
  const { createId, now, random } = useServices();
  const cacheDraft = useCacheDraft();
  return useMutation({
    mutationFn: (options: { set: CardSet; difficulty: BotDifficulty }) =>
      createOfflineDraft(database, { ...options, id: createId(), createdAt: now() }, random),
    onSuccess: (offlineDraft) => {
      cacheDraft(offlineDraft);
      openOfflineDraft(offlineDraft.id);
    },
    onError: () => showErrorToast("The draft couldn't be started. Please try again."),
  });
}

/** Requests run one at a time, each on the state that the previous one left. */
export function useConfirmPick(renderedDraft: OfflineDraft) {
  const database = useDatabase();
  const { random } = useServices();
  const queryClient = useQueryClient();
  const cacheDraft = useCacheDraft();
  return useMutation({
    scope: { id: renderedDraft.id },
    mutationFn: (request: PickRequest) => {
      const latestDraft = queryClient.getQueryData<OfflineDraft>(getDraftKey(renderedDraft.id));
      return confirmOfflinePick(database, latestDraft ?? renderedDraft, { request, random });
    },
    onSuccess: cacheDraft,
    onError: () => showErrorToast("That pick couldn't be saved. Please confirm it again."),
  });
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
