import { getDeckSize, RULES_BY_FORMAT } from "@cardloft/rules/deck";
import { router, useLocalSearchParams } from "expo-router";
import Hand from "lucide-react-native/icons/hand";
import Share from "lucide-react-native/icons/share";
import Swords from "lucide-react-native/icons/swords";
import { useStore } from "zustand";

import {
  BackHeader,
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
} from "../../../components/ui";
import { useIsNarrowScreen } from "../../card-search";
import { joinDetails } from "../../collection";
import { FORMAT_LABELS, isPoolDeck } from "../deck-details";
import type { Deck } from "../deck-queries";
import { useDeck } from "../use-decks";
import { BuilderFooter } from "./builder-footer";
import { BuilderSheets } from "./builder-sheets";
import type { DeckEditor } from "./deck-editor";
import { EntryList } from "./entry-list";
import { useDeckPriceLabel } from "./use-deck-totals";
import { useDeckEditor } from "./use-deck-editor";
import { useUnsavedEditsGuard } from "./use-unsaved-edits-guard";

function BuilderHeader({ editor }: { editor: DeckEditor }) {
  const name = useStore(editor, ({ deck }) => deck.name);
  const format = useStore(editor, ({ deck }) => deck.format);
  const isNarrow = useIsNarrowScreen();
  // A draft pool is picked from while the validity banner is scrolled out of view.
  const sizeLabel = useStore(
    editor,
    ({ deck }) =>
      (isNarrow || isPoolDeck(deck)) &&
      `${getDeckSize(deck.entries)}/${RULES_BY_FORMAT[deck.format].deckSize}`,
  );
  const priceLabel = useDeckPriceLabel(editor);
  const { openSheet } = editor.getState();
  return (
    <BackHeader
      title={name}
      subtitle={joinDetails([!isNarrow && FORMAT_LABELS[format], sizeLabel, priceLabel])}
    >
      <IconButton
        icon={Hand}
        label="Sample hand"
        onPress={() => openSheet({ kind: "sampleHand" })}
      />
      <IconButton icon={Share} label="Export" onPress={() => openSheet({ kind: "export" })} />
    </BackHeader>
  );
}

function Deckbuilder({ storedDeck }: { storedDeck: Deck }) {
  const editor = useDeckEditor(storedDeck);
  useUnsavedEditsGuard(editor);
  return (
    <Screen header={<BuilderHeader editor={editor} />} footer={<BuilderFooter editor={editor} />}>
      <EntryList editor={editor} />
      <BuilderSheets editor={editor} />
    </Screen>
  );
}

export function DeckbuilderScreen() {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  const query = useDeck(deckId);
  if (query.data) {
    return <Deckbuilder key={deckId} storedDeck={query.data} />;
  }
  return (
    <Screen header={<BackHeader title="Deck" />}>
      <QueryState query={query} subject="this deck">
        {() => (
          <EmptyState
            icon={Swords}
            title="This deck is gone"
            message="It was deleted, or the link is out of date."
          >
            <Button
              label="See your decks"
              variant="tonal"
              onPress={() => router.dismissTo("/decks")}
            />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
