import { useStore } from "zustand";

import { navigateBack } from "../../../components/ui";
import { CardDetailSheet } from "../../collection";
import { DeckMenu } from "../deck-menu";
import { ExportSheet } from "../export/export-sheet";
import { useDeckActions } from "../use-deck-actions";
import { AddCardSheet } from "./add-card-sheet";
import { BasicLandsSheet } from "./basic-lands-sheet";
import type { DeckEditor } from "./deck-editor";
import { dismissUndoToast } from "./entry-commands";
import { EntrySheet } from "./entry-sheet";
import { ProblemsSheet } from "./problems-sheet";
import { SampleHandSheet } from "./sample-hand-sheet";

/** Renders the editor's open sheet. */
export function BuilderSheets({ editor }: { editor: DeckEditor }) {
  const sheet = useStore(editor, (state) => state.sheet);
  const deck = useStore(editor, (state) =>
    sheet?.kind === "export" || sheet?.kind === "menu" ? state.deck : null,
  );
  const { closeSheet, updateDeck } = editor.getState();
  const { duplicateDeck, deleteDeck } = useDeckActions();
  return (
    <>
      {sheet?.kind === "search" && <AddCardSheet editor={editor} />}
      {sheet?.kind === "card" && <EntrySheet editor={editor} entryKey={sheet.entryKey} />}
      {sheet?.kind === "cardDetail" && (
        <CardDetailSheet cardId={sheet.cardId} onClose={closeSheet} />
      )}
      {sheet?.kind === "problems" && <ProblemsSheet editor={editor} />}
      {sheet?.kind === "basicLands" && <BasicLandsSheet editor={editor} />}
      {sheet?.kind === "sampleHand" && <SampleHandSheet editor={editor} />}
      {sheet?.kind === "export" && deck && <ExportSheet deck={deck} onClose={closeSheet} />}
      <DeckMenu
        deck={sheet?.kind === "menu" ? deck : null}
        onClose={closeSheet}
        onUpdate={(updatedDeck) => {
          // An Undo could restore a card to a zone that the new format lacks.
          dismissUndoToast();
          updateDeck(updatedDeck);
        }}
        onDuplicate={duplicateDeck}
        onDelete={(deletedDeck) => deleteDeck(deletedDeck, { onSuccess: navigateBack })}
      />
    </>
  );
}
