import type { Card } from "@cardloft/rules/cards";
import {
  addFromPool,
  assignCommanders,
  canHavePartner,
  changeEntryCount,
  createEntryTarget,
  findEntry,
  getCommanders,
  returnToPool,
  selectCommander,
  type DeckEntry,
  type DeckZone,
  type EntryTarget,
} from "@cardloft/rules/deck";

import { showToast } from "../../../components/ui";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";

let dismissCurrentToast = () => {};

/** Called when an editor closes, so that its Undo cannot overwrite the edits of a later one. */
export function dismissUndoToast(): void {
  dismissCurrentToast();
}

export function showUndoToast(message: string, onUndo: () => void): void {
  dismissUndoToast();
  dismissCurrentToast = showToast(message, { action: { label: "Undo", onPress: onUndo } });
}

export function getEntryName({ card }: EntryTarget): string {
  return card?.name ?? "Unavailable card";
}

/** Returns the entry of any printing of `card` in `zone`, or else the target that would create it. */
export function findCardTarget(
  entries: readonly DeckEntry[],
  card: Card,
  zone: DeckZone,
): EntryTarget {
  const entry = entries.find((other) => other.zone === zone && other.card?.name === card.name);
  return entry ?? createEntryTarget(card, zone);
}

export function removeEntry(editor: DeckEditor, entry: DeckEntry): void {
  const { editEntries } = editor.getState();
  editEntries((entries) => changeEntryCount(entries, entry, -entry.count));
  showUndoToast(`Removed ${getEntryName(entry)}`, () =>
    editEntries((entries) => changeEntryCount(entries, entry, entry.count)),
  );
}

/** Adds or removes one copy. In a deck built from a draft, the copy comes from or joins the pool. */
export function stepCopies(editor: DeckEditor, target: EntryTarget, difference: -1 | 1): void {
  const { deck, editEntries } = editor.getState();
  editEntries((entries) => {
    if (!isPoolDeck(deck)) {
      return changeEntryCount(entries, target, difference);
    }
    return difference > 0 ? addFromPool(entries, target) : returnToPool(entries, target);
  });
}

/** Like `stepCopies`, but offers Undo when the last copy, and with it the row, goes. */
export function stepEntry(editor: DeckEditor, target: EntryTarget, difference: -1 | 1): void {
  const { deck } = editor.getState();
  const entry = findEntry(deck.entries, target);
  if (entry?.count === 1 && difference < 0 && !isPoolDeck(deck)) {
    removeEntry(editor, entry);
  } else {
    stepCopies(editor, target, difference);
  }
}

/**
 * Makes `card` a commander, in the printing that the deck already has, if any. A commander that it
 * replaces joins the main deck. Selects the main deck once the command zone is complete.
 */
export function chooseCommander(editor: DeckEditor, card: Card): void {
  const { deck, editEntries, selectZone } = editor.getState();
  const previousCommanders = getCommanders(deck.entries);
  const printing = deck.entries.find((entry) => entry.card?.name === card.name)?.card ?? card;
  const commanders = selectCommander(previousCommanders, printing);
  editEntries((entries) => assignCommanders(entries, commanders));

  const replacedNames = previousCommanders
    .filter((previous) => !commanders.some(({ id }) => id === previous.id))
    .map(({ name }) => name);
  if (replacedNames.length > 0) {
    showToast(`Moved ${replacedNames.join(" and ")} to the main deck`);
  }
  if (commanders.length > 1 || !canHavePartner(card)) {
    selectZone("main");
  }
}
