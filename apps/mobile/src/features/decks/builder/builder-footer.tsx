import {
  applySuggestedDeck,
  canHavePartner,
  getCommanders,
  getZoneEntries,
} from "@cardloft/rules/deck";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Crown from "lucide-react-native/icons/crown";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Search from "lucide-react-native/icons/search";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner, Button, IconButton } from "../../../components/ui";
import { usePreloadCardSearch } from "../../card-search";
import { isPoolDeck } from "../deck-details";
import { useSearchLimits } from "./add-card-sheet";
import type { DeckEditor, DeckEditorState } from "./deck-editor";
import { showUndoToast } from "./entry-commands";
import { useBasicLands } from "./use-basic-lands";
import { useIsZoneDisabled } from "./zone-tabs";

function SuggestButton({ editor }: { editor: DeckEditor }) {
  const { data: basicLands = [], isPending } = useBasicLands(editor);
  const applySuggestion = () => {
    const { deck, editEntries, selectZone } = editor.getState();
    editEntries((entries) => applySuggestedDeck(entries, basicLands));
    selectZone("main");
    if (getZoneEntries(deck.entries, "main").length > 0) {
      showUndoToast("Rebuilt your main deck", () => editEntries(() => deck.entries));
    }
  };
  return (
    <Button
      label="Suggest a deck"
      icon={WandSparkles}
      className="flex-1"
      isLoading={isPending}
      onPress={applySuggestion}
    />
  );
}

function getSearchLabel({ deck, zone }: DeckEditorState): string {
  if (zone !== "commander") {
    return "Add a card";
  }
  const [commander, partner] = getCommanders(deck.entries);
  if (!commander) {
    return "Add commander";
  }
  return !partner && canHavePartner(commander) ? "Add a partner" : "Swap commander";
}

function SearchButton({ editor }: { editor: DeckEditor }) {
  const isCommandZone = useStore(editor, ({ zone }) => zone === "commander");
  const label = useStore(editor, getSearchLabel);
  const isZoneDisabled = useIsZoneDisabled(editor);
  usePreloadCardSearch(useSearchLimits(editor));
  return (
    <Button
      label={label}
      icon={isCommandZone ? Crown : Search}
      className="flex-1"
      isDisabled={isZoneDisabled}
      onPress={() => editor.getState().openSheet({ kind: "search" })}
    />
  );
}

export function BuilderFooter({ editor }: { editor: DeckEditor }) {
  const hasPool = useStore(editor, ({ deck }) => isPoolDeck(deck));
  const hasSaveFailed = useStore(editor, (state) => state.hasSaveFailed);
  const { openSheet, retrySave } = editor.getState();
  return (
    <>
      {hasSaveFailed && (
        <Banner
          icon={CircleAlert}
          colorRole="negative"
          message="Your latest changes aren't saved yet. Tap to try again."
          onPress={retrySave}
        />
      )}
      <View className="flex-row items-center gap-2">
        {hasPool ? <SuggestButton editor={editor} /> : <SearchButton editor={editor} />}
        <IconButton
          icon={Ellipsis}
          label="Deck options"
          onPress={() => openSheet({ kind: "menu" })}
        />
      </View>
    </>
  );
}
