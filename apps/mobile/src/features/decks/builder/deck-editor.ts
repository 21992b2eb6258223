import {
  getEntryKey,
  getZoneEntries,
  groupEntriesByColor,
  groupEntriesByType,
  validateDeck,
  type DeckCosts,
  type DeckEntry,
  type DeckProblem,
  type DeckZone,
  type EntryGroupKey,
} from "@cardloft/rules/deck";
import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import { isPoolDeck } from "../deck-details";
import type { Deck } from "../deck-queries";

export interface DeckSection {
  groupKey: EntryGroupKey;
  entryKeys: string[];
}

export type BuilderSheet =
  | { kind: "search" | "problems" | "basicLands" | "sampleHand" | "export" | "menu" }
  | { kind: "card"; entryKey: string }
  | { kind: "cardDetail"; cardId: string };

export interface DeckEditorState {
  deck: Deck;
  /** The entries of `deck` by `getEntryKey`. */
  entryByKey: ReadonlyMap<string, DeckEntry>;
  problems: DeckProblem[];
  zone: DeckZone;
  /** The layout of `zone`. Keeps its identity while only counts change. */
  sections: DeckSection[];
  /** Null while loading. Held here, so that each row can select its own note. */
  costs: DeckCosts | null;
  sheet: BuilderSheet | null;
  /** True from a failed save until the next successful one. The edits stay in `deck`. */
  hasSaveFailed: boolean;
  selectZone(zone: DeckZone): void;
  setCosts(costs: DeckCosts | null): void;
  openSheet(sheet: BuilderSheet): void;
  closeSheet(): void;
  /** Shows `deck` at once and saves it. */
  updateDeck(deck: Deck): void;
  editEntries(edit: (entries: DeckEntry[]) => DeckEntry[]): void;
  retrySave(): void;
  /** Adopts a later version, such as one from sync, or this version with another catalog's cards. */
  adoptStoredDeck(deck: Deck): void;
}

/**
 * Passed as a prop, because the content of a sheet sees none of its screen's contexts. Components
 * read data with `useStore`; `getState` is for actions and event handlers.
 */
export type DeckEditor = StoreApi<DeckEditorState>;

function deriveState(deck: Deck, requestedZone: DeckZone, previousSections: DeckSection[] = []) {
  const zone =
    requestedZone === "commander" && deck.format !== "commander" ? "main" : requestedZone;
  // A Limited player chooses colours first, so the pool is grouped by them.
  const groupEntries =
    isPoolDeck(deck) && zone === "side" ? groupEntriesByColor : groupEntriesByType;
  const sections = groupEntries(getZoneEntries(deck.entries, zone)).map(
    ({ groupKey, entries }) => ({ groupKey, entryKeys: entries.map(getEntryKey) }),
  );
  return {
    deck,
    zone,
    entryByKey: new Map(deck.entries.map((entry) => [getEntryKey(entry), entry])),
    problems: validateDeck(deck.format, deck.entries),
    sections: replaceEqualDeep(previousSections, sections),
  };
}

/** An empty deck opens where its first step is: the draft pool or the choice of a commander. */
function getInitialZone(deck: Deck): DeckZone {
  if (isPoolDeck(deck) && getZoneEntries(deck.entries, "main").length === 0) {
    return "side";
  }
  return deck.format === "commander" && deck.entries.length === 0 ? "commander" : "main";
}

/** `saveDeck` stores decks in call order and resolves to the stored `updatedAt`. */
export function createDeckEditor(
  initialDeck: Deck,
  saveDeck: (deck: Deck) => Promise<number>,
  initialCosts: DeckCosts | null = null,
): DeckEditor {
  let storedUpdatedAt = initialDeck.updatedAt;
  let pendingSaveCount = 0;

  return createStore<DeckEditorState>((set, get) => {
    const showDeck = (deck: Deck) => set(({ zone, sections }) => deriveState(deck, zone, sections));
    const persistDeck = async (deck: Deck) => {
      pendingSaveCount += 1;
      try {
        storedUpdatedAt = await saveDeck(deck);
        set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      } finally {
        pendingSaveCount -= 1;
      }
    };
    return {
      ...deriveState(initialDeck, getInitialZone(initialDeck)),
      costs: initialCosts,
      sheet: null,
      hasSaveFailed: false,
      selectZone: (zone) => set(({ deck, sections }) => deriveState(deck, zone, sections)),
      setCosts: (costs) => set({ costs }),
      openSheet: (sheet) => set({ sheet }),
      closeSheet: () => set({ sheet: null }),
      updateDeck(deck) {
        showDeck(deck);
        void persistDeck(deck);
      },
      editEntries(edit) {
        const { deck, updateDeck } = get();
        updateDeck({ ...deck, entries: edit(deck.entries) });
      },
      retrySave: () => void persistDeck(get().deck),
      adoptStoredDeck(deck) {
        const hasUnsavedEdits = pendingSaveCount > 0 || get().hasSaveFailed;
        const { entries } = get().deck;
        const isNewer =
          deck.updatedAt === storedUpdatedAt
            ? replaceEqualDeep(entries, deck.entries) !== entries
            : deck.updatedAt > storedUpdatedAt;
        if (isNewer && !hasUnsavedEdits) {
          storedUpdatedAt = deck.updatedAt;
          showDeck(deck);
        }
      },
    };
  });
}
