import { listBoosterCards } from "@cardloft/catalog/queries";
import type { Card, CardSet, GameCode } from "@cardloft/rules/cards";
import { computePackOdds } from "@cardloft/rules/pack-odds";
import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { useDatabase, type AppDatabase } from "../../database";
import { useServices } from "../../services";
import { COLLECTION_QUERY_KEY } from "../collection";
import { getPackHistory } from "./queries/history-queries";
import {
  addPackToCollection,
  discardPack,
  getPack,
  openPack,
  restorePack,
  saveRevealedCount,
} from "./queries/pack-queries";

/** Reloads whenever the screen regains focus, since a reveal can be left at any card. */
export function usePackHistory(game: GameCode) {
  const database = useDatabase();
  const query = useQuery({
    queryKey: ["boosters", "history", game],
    queryFn: () => getPackHistory(database, game),
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}

/** Short, because each set passed in the carousel leaves several hundred cards in the cache. */
const BOOSTER_CARDS_CACHE_MS = 30_000;

function getBoosterCardsOptions(database: AppDatabase, set: CardSet) {
  return queryOptions({
    queryKey: ["catalog", "boosterCards", set.id],
    queryFn: () => listBoosterCards(database, set.id),
    gcTime: BOOSTER_CARDS_CACHE_MS,
  });
}

/** Loads the cards of `set`, which `useOpenPack` then takes from the cache. */
export function usePackOdds(set: CardSet) {
  return useQuery({
    ...getBoosterCardsOptions(useDatabase(), set),
    select: useCallback((cards: Card[]) => computePackOdds(cards, set.boosterSlots ?? []), [set]),
  });
}

/** Not cached between visits: a reveal resumes from the stored `revealedCount`. */
export function usePack(packId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ["boosters", "pack", packId],
    queryFn: () => getPack(database, packId),
    gcTime: 0,
  });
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
    onSuccess: (packId) => onOpened(packId),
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

export function useSaveRevealedCount(packId: string) {
  const database = useDatabase();
  return useMutation({
    mutationFn: (revealedCount: number) => saveRevealedCount(database, packId, revealedCount),
  });
}

type PackDecision = "add" | "discard" | "restore";

export function useDecidePack(packId: string) {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();
  const writeByDecision = {
    add: () => addPackToCollection(database, packId, services),
    discard: () => discardPack(database, packId),
    restore: () => restorePack(database, packId),
  };
  return useMutation({
    mutationFn: (decision: PackDecision) => writeByDecision[decision](),
    onSuccess: async (_, decision) => {
      // The pack reloads first, since the summary waits for it and queries share one connection.
      await queryClient.invalidateQueries({ queryKey: ["boosters", "pack", packId] });
      void queryClient.invalidateQueries({ queryKey: ["boosters", "history"] });
      if (decision === "add") {
        void queryClient.invalidateQueries({ queryKey: COLLECTION_QUERY_KEY });
      }
    },
  });
}
