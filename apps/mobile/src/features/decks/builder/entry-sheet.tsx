import type { Card } from "@cardloft/rules/cards";
import { createEntryTarget, getEntryKey, transferCopies } from "@cardloft/rules/deck";
import { getRarityLabel } from "@cardloft/rules/games";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CardView } from "../../../components/card";
import { Button, MenuList, Sheet, Text } from "../../../components/ui";
import { useFeatureFlag } from "../../access";
import { PrintingPickerSheet } from "../../collection";
import type { DeckEditor } from "./deck-editor";
import { buildEntryActions } from "./entry-actions";
import { getEntryName } from "./entry-commands";
import { EntryControl } from "./entry-control";

const CARD_WIDTH = 150;

/** One entry with its count, printing and moves. Closes when the entry is gone. */
export function EntrySheet({ editor, entryKey }: { editor: DeckEditor; entryKey: string }) {
  const entry = useStore(editor, ({ entryByKey }) => entryByKey.get(entryKey));
  const { closeSheet, openSheet, editEntries } = editor.getState();
  const isSideboardEnabled = useFeatureFlag("sideboard");
  const [isChoosingPrinting, setIsChoosingPrinting] = useState(false);
  useEffect(() => {
    if (!entry) {
      closeSheet();
    }
  }, [entry, closeSheet]);
  if (!entry) {
    return null;
  }

  const { card } = entry;
  const selectPrinting = (printing: Card) => {
    const destination = createEntryTarget(printing, entry.zone);
    editEntries((entries) =>
      transferCopies(entries, { source: entry, destination, count: entry.count }),
    );
    openSheet({ kind: "card", entryKey: getEntryKey(destination) });
  };
  return (
    <>
      <Sheet isOpen onClose={closeSheet} title={getEntryName(entry)} subtitle={card?.typeLine}>
        <View className="flex-row items-center gap-4">
          {card && <CardView card={card} width={CARD_WIDTH} />}
          <View className="flex-1 items-start gap-3">
            <EntryControl editor={editor} entry={entry} />
            <View>
              <Text variant="bodyStrong" numberOfLines={3}>
                {card?.setName ?? "This card is not in the catalogue on this phone."}
              </Text>
              <Text variant="caption" color="subtle">
                {card
                  ? `No. ${card.collectorNo} · ${getRarityLabel(card)}`
                  : "It stays in your deck and returns with a catalogue that has it."}
              </Text>
            </View>
            {card && (
              <Button
                label="Printings"
                variant="outlined"
                size="small"
                onPress={() => setIsChoosingPrinting(true)}
              />
            )}
          </View>
        </View>
        <MenuList
          actions={buildEntryActions(editor, entry, isSideboardEnabled)}
          onClose={closeSheet}
        />
      </Sheet>
      {card && isChoosingPrinting && (
        <PrintingPickerSheet
          card={card}
          onSelect={selectPrinting}
          onClose={() => setIsChoosingPrinting(false)}
        />
      )}
    </>
  );
}
