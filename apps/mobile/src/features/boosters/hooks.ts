import { listBoosterCards } from "@cardloft/catalog/queries";
import type { Card, CardSet, GameCode } from "@cardloft/rules/cards";
import { computePackOdds } from "@cardloft/rules/pack-odds";
import {
  queryOptions,
  useMutation,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

import { useDatabase, type AppDatabase } from "../../database";
import { useServices } from "../../services";
import { COLLECTION_QUERY_KEY } from "../collection";
import type { OpenedPack } from "./pack";
import { getPackHistory } from "./queries/history-queries";
import {
  addPackToCollection,
  discardPack,
  getPack,
  openPack,
  restorePack,
  saveRevealedCount,
} from "./queries/pack-queries";

/** Invalidated while the Boosters tab is covered, so that it is current when the user returns. */
const HISTORY_QUERY_KEY = ["boosters", "history"];

function getHistoryOptions(database: AppDatabase, game: GameCode) {
  return queryOptions({
    queryKey: [...HISTORY_QUERY_KEY, game],
    queryFn: () => getPackHistory(database, game),
  });
}

/** Starts the query of `usePackHistory`, for a screen that shows the history after other content. */
export function usePrefetchPackHistory(game: GameCode): void {
  usePrefetchQuery(getHistoryOptions(useDatabase(), game));
}

/** Reloads whenever the screen regains focus, since a reveal can be left at any card. */
export function usePackHistory(game: GameCode) {
  const query = useQuery(getHistoryOptions(useDatabase(), game));
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

/** Short, because each set passed in the carousel leaves several hundred cards in the cache. */
const BOOSTER_CARDS_CACHE_MS = 30_000;
/** Sets that the carousel passes faster than this are not prefetched. */
const PREFETCH_DELAY_MS = 400;

function getBoosterCardsOptions(database: AppDatabase, set: CardSet) {
  return queryOptions({
    queryKey: ["catalog", "boosterCards", set.id],
    queryFn: () => listBoosterCards(database, set.id),
    gcTime: BOOSTER_CARDS_CACHE_MS,
  });
}

/** Loads the cards of `set`, which `useOpenPack` and `usePackOdds` then take from the cache. */
export function usePrefetchBoosterCards(set: CardSet): void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  useEffect(() => {
    const timeout = setTimeout(
      () => void queryClient.prefetchQuery(getBoosterCardsOptions(database, set)),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [database, queryClient, set]);
}

export function usePackOdds(set: CardSet) {
  return useQuery({
    ...getBoosterCardsOptions(useDatabase(), set),
    select: (cards: Card[]) => computePackOdds(cards, set.boosterSlots ?? []),
  });
}

function getPackQueryKey(packId: string) {
  return ["boosters", "pack", packId];
}

/** Every write of a pack also updates its cached copy, so that nothing is read back. */
export function usePack(packId: string) {
  const database = useDatabase();
  return useQuery({ queryKey: getPackQueryKey(packId), queryFn: () => getPack(database, packId) });
}

function useUpdateCachedPack(packId: string) {
  const queryClient = useQueryClient();
  return (changes: Partial<OpenedPack>) =>
    void queryClient.setQueryData<OpenedPack>(
      getPackQueryKey(packId),
      (pack) => pack && { ...pack, ...changes },
    );
}

/**
 * Returns a function that opens a pack of a set. After a success it does nothing until the screen
 * regains focus, since the second tap of a double tap can arrive during the write or the transition.
 */
export function useOpenPack(onOpened: (packId: string) => void): (set: CardSet) => void {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();
  const isLockedRef = useRef(false);
  const { mutate } = useMutation({
    mutationFn: async (set: CardSet) => {
      const boosterCards = await queryClient.fetchQuery(getBoosterCardsOptions(database, set));
      return openPack(database, { set, boosterCards }, services);
    },
    onSuccess: (pack) => {
      queryClient.setQueryData(getPackQueryKey(pack.id), pack);
      onOpened(pack.id);
      void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
    },
  });
  const unlock = useCallback(() => {
    isLockedRef.current = false;
  }, []);
  useFocusEffect(unlock);
  return (set) => {
    if (!isLockedRef.current) {
      isLockedRef.current = true;
      mutate(set, { onError: unlock });
    }
  };
}

export function useSaveRevealedCount(packId: string): (revealedCount: number) => void {
  const database = useDatabase();
  const updateCachedPack = useUpdateCachedPack(packId);
  return useMutation({
    mutationFn: (revealedCount: number) => saveRevealedCount(database, packId, revealedCount),
    onSuccess: (_, revealedCount) => updateCachedPack({ revealedCount }),
  }).mutate;
}

const OUTCOME_BY_DECISION = { add: "added", discard: "discarded", restore: null } as const;

export function useDecidePack(pack: OpenedPack) {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();
  const updateCachedPack = useUpdateCachedPack(pack.id);
  const writeByDecision = {
    add: () => addPackToCollection(database, pack, services),
    discard: () => discardPack(database, pack.id),
    restore: () => restorePack(database, pack.id),
  };
  return useMutation({
    mutationFn: (decision: keyof typeof OUTCOME_BY_DECISION) => writeByDecision[decision](),
    onSuccess: (isChanged, decision) => {
      if (!isChanged) {
        return;
      }
      updateCachedPack({ outcome: OUTCOME_BY_DECISION[decision] });
      void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
      if (decision === "add") {
        void queryClient.invalidateQueries({ queryKey: COLLECTION_QUERY_KEY });
      }
    },
  });
}
