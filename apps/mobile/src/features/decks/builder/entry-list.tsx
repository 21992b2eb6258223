import { View } from "react-native";
import { useStore } from "zustand";

import { CARD_GRID_GAP } from "../../../components/card";
import { Divider, List } from "../../../components/ui";
import type { DeckEditor } from "./deck-editor";
import { DeckOverview } from "./deck-overview";
import { EmptyZone } from "./empty-zone";
import { EntryRow, EntryTile } from "./entry-views";
import { buildListItems, GRID_COLUMN_COUNT, type DeckListItem } from "./list-items";
import { SectionHeading } from "./section-heading";
import { useViewMode } from "./use-view-mode";
import { useIsZoneDisabled } from "./zone-tabs";

function EntryListItem({ editor, item }: { editor: DeckEditor; item: DeckListItem }) {
  switch (item.type) {
    case "overview":
      return <DeckOverview editor={editor} />;
    case "empty":
      return <EmptyZone editor={editor} />;
    case "heading":
      return <SectionHeading editor={editor} section={item.section} />;
    case "row":
      return (
        <View
          className={`border-x border-border bg-panel px-3 ${item.isFirst ? "rounded-t-panel border-t pt-1" : ""} ${item.isLast ? "rounded-b-panel border-b pb-1" : ""}`}
        >
          {!item.isFirst && <Divider />}
          <EntryRow editor={editor} entryKey={item.key} />
        </View>
      );
    case "tiles":
      return (
        <View className="flex-row pb-3" style={{ gap: CARD_GRID_GAP }}>
          {item.entryKeys.map((entryKey, columnIndex) => (
            <EntryTile
              key={columnIndex}
              editor={editor}
              entryKey={entryKey}
              columnCount={GRID_COLUMN_COUNT}
            />
          ))}
        </View>
      );
    case "commanders":
      return (
        <View className="flex-row flex-wrap justify-center pt-4" style={{ gap: CARD_GRID_GAP }}>
          {item.entryKeys.map((entryKey) => (
            <EntryTile key={entryKey} editor={editor} entryKey={entryKey} columnCount={2} />
          ))}
        </View>
      );
  }
}

/** The scrolling body of the Deckbuilder. Renders again only when an entry is added or removed. */
export function EntryList({ editor }: { editor: DeckEditor }) {
  const zone = useStore(editor, (state) => state.zone);
  const sections = useStore(editor, (state) => state.sections);
  const { value: viewMode } = useViewMode();
  const isZoneDisabled = useIsZoneDisabled(editor);
  const items = buildListItems(zone, isZoneDisabled ? [] : sections, viewMode);
  return (
    <List
      // With the list's row heights still cached, the grid would mount several screens of cards.
      key={viewMode}
      data={items}
      renderItem={({ item }) => <EntryListItem editor={editor} item={item} />}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
    />
  );
}
