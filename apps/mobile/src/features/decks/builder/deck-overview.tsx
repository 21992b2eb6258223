import { DECK_ZONES, getZoneEntries, isAvailableEntry, sumCounts } from "@cardloft/rules/deck";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import Mountain from "lucide-react-native/icons/mountain";
import { View } from "react-native";
import { z } from "zod";
import { useStore } from "zustand";

import { Button, IconButton, SegmentedControl } from "../../../components/ui";
import { useStoredValue, type StoredValue } from "../../../services";
import { useFeatureFlag } from "../../access";
import { NotOwnedBanner } from "../../collection";
import { isPoolDeck, ZONE_LABELS } from "../deck-details";
import type { DeckEditor } from "./deck-editor";
import { DeckStatistics } from "./deck-statistics";
import type { ViewMode } from "./list-items";
import { ValidityBanner } from "./validity-banner";

export const VIEW_MODE_PREFERENCE: StoredValue<ViewMode> = {
  key: "decks.viewMode",
  schema: z.enum(["list", "grid"]),
  defaultValue: "list",
};

function ZoneTabs({ editor }: { editor: DeckEditor }) {
  const deck = useStore(editor, (state) => state.deck);
  const selectedZone = useStore(editor, (state) => state.zone);
  const isSideboardEnabled = useFeatureFlag("sideboard");
  const labels = {
    ...ZONE_LABELS,
    side: !isSideboardEnabled && isPoolDeck(deck) ? "Pool" : ZONE_LABELS.side,
  };
  const segments = DECK_ZONES.filter(
    (zone) => zone !== "commander" || deck.format === "commander",
  ).map((zone) => ({
    value: zone,
    label: `${labels[zone]} ${sumCounts(getZoneEntries(deck.entries, zone))}`,
  }));
  return (
    <SegmentedControl
      label="Deck zones"
      segments={segments}
      value={selectedZone}
      onChange={editor.getState().selectZone}
    />
  );
}

function OwnershipSummary({ editor }: { editor: DeckEditor }) {
  const entries = useStore(editor, (state) => state.deck.entries);
  return <NotOwnedBanner requiredCards={entries.filter(isAvailableEntry)} />;
}

/** Everything above the cards. Each part subscribes to the editor on its own. */
export function DeckOverview({ editor }: { editor: DeckEditor }) {
  const { value: viewMode, setValue: setViewMode } = useStoredValue(VIEW_MODE_PREFERENCE);
  const isGrid = viewMode === "grid";
  const isEmpty = useStore(editor, ({ deck }) => deck.entries.length === 0);
  const showsOwnership = !useStore(editor, ({ deck }) => isPoolDeck(deck)) && !isEmpty;
  const openBasicLands = () => editor.getState().openSheet({ kind: "basicLands" });
  return (
    <View className="gap-3 pt-1">
      <ValidityBanner editor={editor} />
      {!isEmpty && <DeckStatistics editor={editor} />}
      <ZoneTabs editor={editor} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {showsOwnership ? (
            <OwnershipSummary editor={editor} />
          ) : (
            <Button
              label="Basic lands"
              icon={Mountain}
              variant="outlined"
              size="small"
              onPress={openBasicLands}
            />
          )}
        </View>
        {showsOwnership && (
          <IconButton icon={Mountain} label="Basic lands" onPress={openBasicLands} />
        )}
        <IconButton
          icon={isGrid ? List : LayoutGrid}
          label={isGrid ? "Show as a list" : "Show as a grid"}
          onPress={() => setViewMode(isGrid ? "list" : "grid")}
        />
      </View>
    </View>
  );
}
