import { sumCounts } from "@cardloft/rules/deck";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Library from "lucide-react-native/icons/library";
import List from "lucide-react-native/icons/list";
import Mountain from "lucide-react-native/icons/mountain";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { formatCount } from "../../../components/format";
import { Button, IconButton } from "../../../components/ui";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";
import { MissingCardsSheet } from "./missing-cards-sheet";
import { useBasicLands } from "./use-basic-lands";
import { useMissingCards } from "./use-deck-totals";
import { useViewMode } from "./use-view-mode";

function MissingCardsButton({ editor }: { editor: DeckEditor }) {
  const missingCards = useMissingCards(editor);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ownsAllCards = missingCards?.length === 0;
  const subject = missingCards ? formatCount(sumCounts(missingCards), "card") : "Cards";
  return (
    <>
      <Button
        label={ownsAllCards ? "All cards owned" : `${subject} to get`}
        icon={ownsAllCards ? Library : ShoppingBasket}
        colorRole={ownsAllCards ? "positive" : "informative"}
        variant="tonal"
        size="small"
        className="flex-1"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && missingCards && (
        <MissingCardsSheet missingCards={missingCards} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** One row of constant height, so that an edit never moves the cards below it. */
export function DeckToolbar({ editor }: { editor: DeckEditor }) {
  const { value: viewMode, setValue: setViewMode } = useViewMode();
  const isGrid = viewMode === "grid";
  const showsOwnership = useStore(
    editor,
    ({ deck }) => !isPoolDeck(deck) && deck.entries.length > 0,
  );
  // Loaded with the deck, so that their sheet opens at its full height.
  useBasicLands(editor);
  const openBasicLands = () => editor.getState().openSheet({ kind: "basicLands" });
  return (
    <View className="flex-row items-center gap-2">
      {showsOwnership ? (
        <>
          <MissingCardsButton editor={editor} />
          <IconButton icon={Mountain} label="Basic lands" onPress={openBasicLands} />
        </>
      ) : (
        <Button
          label="Basic lands"
          icon={Mountain}
          variant="outlined"
          size="small"
          className="flex-1"
          onPress={openBasicLands}
        />
      )}
      <IconButton
        icon={isGrid ? List : LayoutGrid}
        label={isGrid ? "Show as a list" : "Show as a grid"}
        onPress={() => setViewMode(isGrid ? "list" : "grid")}
      />
    </View>
  );
}
