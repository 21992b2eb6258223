import { changeEntryCount } from "@cardloft/rules/deck";
import { buildCard, buildDeckEntry } from "@cardloft/rules/testing";

import { createDeckEditor } from "./deck-editor";

const entry = buildDeckEntry(buildCard(), 1);
const deck = {
  id: "deck",
  name: "Bears",
  format: "standard",
  sourceDraftId: null,
  updatedAt: 1,
  entries: [entry],
};
const addCopy = (editor) =>
  editor.getState().editEntries((entries) => changeEntryCount(entries, entry, 1));
const flushPromises = () => new Promise(setImmediate);

test("shows an edit before it is saved", () => {
  const editor = createDeckEditor(deck, () => new Promise(() => {}));

  addCopy(editor);

  expect(editor.getState().deck.entries[0].count).toBe(2);
});

test("the save after a failed one includes both edits", async () => {
  const saveDeck = jest.fn().mockRejectedValueOnce(new Error("disk full")).mockResolvedValue(2);
  const editor = createDeckEditor(deck, saveDeck);

  addCopy(editor);
  await flushPromises();
  expect(editor.getState().hasSaveFailed).toBe(true);

  addCopy(editor);
  await flushPromises();
  expect(saveDeck.mock.lastCall[0].entries[0].count).toBe(3);
  expect(editor.getState().hasSaveFailed).toBe(false);
});

test("adopts a newer stored version", () => {
  const editor = createDeckEditor(deck, async () => 2);

  editor.getState().adoptStoredDeck({ ...deck, name: "Synced", updatedAt: 5 });

  expect(editor.getState().deck.name).toBe("Synced");
});

test("adopts the cards of a new catalog", () => {
  const editor = createDeckEditor({ ...deck, entries: [{ ...entry, card: null }] }, async () => 2);

  editor.getState().adoptStoredDeck(deck);

  expect(editor.getState().deck.entries).toEqual([entry]);
});

test("keeps its state when the stored version equals it", () => {
  const editor = createDeckEditor(deck, async () => 2);
  const state = editor.getState();

  editor.getState().adoptStoredDeck({ ...deck, entries: [{ ...entry }] });

  expect(editor.getState()).toBe(state);
});

test("ignores a stored version that is older than its own save", async () => {
  const editor = createDeckEditor(deck, async () => 9);
  addCopy(editor);
  await flushPromises();

  editor.getState().adoptStoredDeck({ ...deck, updatedAt: 5 });

  expect(editor.getState().deck.entries[0].count).toBe(2);
});

test("ignores a stored version while a save is pending", () => {
  const editor = createDeckEditor(deck, () => new Promise(() => {}));
  addCopy(editor);

  editor.getState().adoptStoredDeck({ ...deck, updatedAt: 5 });

  expect(editor.getState().deck.entries[0].count).toBe(2);
});
