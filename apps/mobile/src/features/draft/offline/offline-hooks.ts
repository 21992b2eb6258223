import { listBoosterCards } from "@cardloft/catalog/queries";
import type { BotDifficulty } from "@cardloft/rules/bots";
import type { CardSet } from "@cardloft/rules/cards";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { showErrorToast } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useExclusiveMutation, useServices } from "../../../services";
import type { PickRequest } from "../draft-session";
import { getDraftKey, openStoredDraft, useCacheDraft } from "../history/history-hooks";
import type { StoredDraft } from "../history/stored-draft-queries";
import { confirmOfflinePick, createOfflineDraft } from "./offline-draft-queries";

/** Creates a draft of `set` and opens it. Loads the set's cards ahead of that. */
export function useStartDraft(set: CardSet) {
  const database = useDatabase();
  const { createId, now, random } = useServices();
  const queryClient = useQueryClient();
  const cacheDraft = useCacheDraft();
  const boosterCardsQuery = {
    queryKey: ["catalog", "boosterCards", set.id],
    queryFn: () => listBoosterCards(database, set.id),
  };
  useQuery({ ...boosterCardsQuery, notifyOnChangeProps: [] });
  return useExclusiveMutation({
    mutationFn: async (difficulty: BotDifficulty) => {
      const boosterCards = await queryClient.fetchQuery(boosterCardsQuery);
      const newDraft = { id: createId(), set, boosterCards, difficulty, createdAt: now() };
      return createOfflineDraft(database, newDraft, random);
    },
    onSuccess: (offlineDraft) => {
      cacheDraft(offlineDraft);
      openStoredDraft(offlineDraft.id);
    },
    onError: () => showErrorToast("The draft couldn't be started. Please try again."),
  });
}

/** Requests run one at a time, each on the state that the previous one left. */
export function useConfirmPick(renderedDraft: StoredDraft) {
  const database = useDatabase();
  const { random } = useServices();
  const queryClient = useQueryClient();
  const cacheDraft = useCacheDraft();
  return useMutation({
    scope: { id: renderedDraft.id },
    mutationFn: (request: PickRequest) => {
      const latestDraft = queryClient.getQueryData<StoredDraft>(getDraftKey(renderedDraft.id));
      return confirmOfflinePick(database, latestDraft ?? renderedDraft, { request, random });
    },
    onSuccess: cacheDraft,
    onError: () => showErrorToast("That pick couldn't be saved. Please confirm it again."),
  });
}
