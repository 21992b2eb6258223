import type { GameCode } from "@cardloft/rules/cards";
import { z } from "zod";
import { create } from "zustand";

import { useStoredValue, type StoredValue } from "../../../services";
import { DEFAULT_FILTERS, type CollectionFilters, type VirtualFilter } from "../queries/filters";
import {
  DEFAULT_SORT,
  SORT_FIELDS,
  type CollectionSearch,
  type CollectionSort,
  type Ownership,
} from "../queries/list-queries";

export interface SearchState extends CollectionFilters {
  ownership: Ownership;
}

const INITIAL_SEARCH_STATE: SearchState = { ...DEFAULT_FILTERS, ownership: "owned" };

const useSearchStore = create<Partial<Record<GameCode, SearchState>>>(() => ({}));

/** The search text and filters of a game. They last until the app closes. */
export function useSearchState(game: GameCode) {
  const state = useSearchStore((stateByGame) => stateByGame[game]) ?? INITIAL_SEARCH_STATE;
  const updateState = (changes: Partial<SearchState>) =>
    useSearchStore.setState((stateByGame) => ({
      [game]: { ...INITIAL_SEARCH_STATE, ...stateByGame[game], ...changes },
    }));
  return { state, updateState };
}

export function resetSearchState(game: GameCode): void {
  useSearchStore.setState({ [game]: INITIAL_SEARCH_STATE });
}

/** The current virtual filter of a game, for event handlers. */
export function getVirtualFilter(game: GameCode): VirtualFilter {
  return (useSearchStore.getState()[game] ?? INITIAL_SEARCH_STATE).virtual;
}

/** Counts the filters of the filter sheet that currently apply. */
export function countActiveFilters(state: SearchState): number {
  const isOwned = state.ownership === "owned";
  return [
    state.setId !== null,
    state.colors.length > 0,
    state.types.length > 0,
    state.rarities.length > 0,
    isOwned && state.conditions.length > 0,
    isOwned && state.binder !== null,
    state.virtual !== DEFAULT_FILTERS.virtual,
  ].filter(Boolean).length;
}

/** True when the search text or a filter leaves cards out. */
export function isSearchNarrowed(state: SearchState): boolean {
  return countActiveFilters(state) > 0 || state.text.trim() !== "";
}

export type ListLayout = "grid" | "list";

export const LAYOUT_PREFERENCE: StoredValue<ListLayout> = {
  key: "collection.layout",
  schema: z.enum(["grid", "list"]),
  defaultValue: "grid",
};

export const BINDER_LAYOUT_PREFERENCE: StoredValue<ListLayout> = {
  ...LAYOUT_PREFERENCE,
  key: "collection.binderLayout",
};

export const SORT_PREFERENCE: StoredValue<CollectionSort> = {
  key: "collection.sort",
  schema: z.object({ field: z.enum(SORT_FIELDS), isDescending: z.boolean() }),
  defaultValue: DEFAULT_SORT,
};

/** The search of the Collection tab. `isLoaded` is false while it lacks the stored sort order. */
export function useCollectionSearch(game: GameCode) {
  const { state } = useSearchState(game);
  const { value: sort, isLoaded } = useStoredValue(SORT_PREFERENCE);
  const search: CollectionSearch = { ...state, game, sort };
  return { search, isLoaded };
}
