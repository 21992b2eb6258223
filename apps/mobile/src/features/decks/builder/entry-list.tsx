import { getEntryKey, sumCounts, type TypeGroup } from "@cardloft/rules/deck";
import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CARD_GRID_GAP, useGridCardWidth } from "../../../components/card";
import { Divider, SectionTitle, useListPadding } from "../../../components/ui";
import { useStoredValue } from "../../../services";
import { useFeatureFlag } from "../../access";
import { isPoolDeck } from "../deck-details";
import { DeckOverview, VIEW_MODE_PREFERENCE } from "./deck-overview";
import type { DeckEditor, DeckSection } from "./deck-editor";
import { EmptyZone } from "./empty-zone";
import { EntryRow, EntryTile } from "./entry-views";
import { buildListItems, GRID_COLUMN_COUNT, type DeckListItem } from "./list-items";
import { useOwnedCopies } from "./use-deck-value";

const TYPE_GROUP_LABELS: Record<TypeGroup, string> = {
  Creature: "Creatures",
  Planeswalker: "Planeswalkers",
  Battle: "Battles",
  Instant: "Instants",
  Sorcery: "Sorceries",
  Artifact: "Artifacts",
  Enchantment: "Enchantments",
  Land: "Lands",
  other: "Other cards",
  unavailable: "Unavailable",
};

function SectionHeading({ editor, section }: { editor: DeckEditor; section: DeckSection }) {
  const cardCount = useStore(editor, ({ deck }) =>
    sumCounts(deck.entries.filter((entry) => section.entryKeys.includes(getEntryKey(entry)))),
  );
  return (
    <View className="pb-2 pt-1">
      <SectionTitle title={TYPE_GROUP_LABELS[section.typeGroup]} detail={String(cardCount)} />
    </View>
  );
}

/** True when the selected zone is the sideboard and its flag is off. A draft pool always shows. */
export function useIsZoneDisabled(editor: DeckEditor): boolean {
  const isSideboardEnabled = useFeatureFlag("sideboard");
  return useStore(
    editor,
    ({ deck, zone }) => zone === "side" && !isSideboardEnabled && !isPoolDeck(deck),
  );
}

/** The scrolling body of the Deckbuilder. Renders again only when an entry is added or removed. */
export function EntryList({ editor }: { editor: DeckEditor }) {
  const sections = useStore(editor, (state) => state.sections);
  const { value: viewMode } = useStoredValue(VIEW_MODE_PREFERENCE);
  const isZoneDisabled = useIsZoneDisabled(editor);
  const items = useMemo(
    () => (isZoneDisabled ? [] : buildListItems(sections, viewMode)),
    [isZoneDisabled, sections, viewMode],
  );
  const ownedQuantities = useOwnedCopies(editor);
  const tileWidth = useGridCardWidth(GRID_COLUMN_COUNT);
  const padding = useListPadding();

  const renderItem = ({ item }: { item: DeckListItem }) => {
    const entryProps = { editor, ownedQuantities };
    switch (item.type) {
      case "heading":
        return <SectionHeading editor={editor} section={item.section} />;
      case "row":
        return (
          <View
            className={`border-x border-border bg-panel px-3 ${item.isFirst ? "rounded-t-panel border-t pt-1" : ""} ${item.isLast ? "rounded-b-panel border-b pb-1" : ""}`}
          >
            {!item.isFirst && <Divider />}
            <EntryRow entryKey={item.key} {...entryProps} />
          </View>
        );
      case "tiles":
        return (
          <View className="flex-row pb-3" style={{ gap: CARD_GRID_GAP }}>
            {item.entryKeys.map((entryKey, columnIndex) => (
              <EntryTile key={columnIndex} entryKey={entryKey} width={tileWidth} {...entryProps} />
            ))}
          </View>
        );
    }
  };

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<DeckOverview editor={editor} />}
      ListEmptyComponent={<EmptyZone editor={editor} isDisabled={isZoneDisabled} />}
    />
  );
}
