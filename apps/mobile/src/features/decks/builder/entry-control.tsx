import { canAddFromPool, MAX_CARD_COUNT, type DeckEntry } from "@cardloft/rules/deck";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton, Stepper, Text } from "../../../components/ui";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";
import { getEntryName, stepEntry } from "./entry-commands";

/** The stepper of an entry or, for a card in the draft pool, the button that plays a copy. */
export function EntryControl({ editor, entry }: { editor: DeckEditor; entry: DeckEntry }) {
  const isInPool = useStore(editor, ({ deck }) => isPoolDeck(deck) && entry.zone === "side");
  const canAdd = useStore(editor, ({ deck }) =>
    isPoolDeck(deck) ? canAddFromPool(deck.entries, entry) : entry.zone !== "commander",
  );
  const name = getEntryName(entry);
  if (isInPool) {
    return (
      <View className="flex-row items-center gap-2">
        <Text variant="bodyStrong" color="subtle" isTabular>
          ×{entry.count}
        </Text>
        <IconButton
          icon={Plus}
          label={`Add ${name} to the main deck`}
          variant="tonal"
          onPress={() => stepEntry(editor, entry, 1)}
        />
      </View>
    );
  }
  return (
    <Stepper
      label={name}
      value={entry.count}
      maximum={canAdd ? MAX_CARD_COUNT : entry.count}
      onStep={(difference) => stepEntry(editor, entry, difference)}
    />
  );
}
