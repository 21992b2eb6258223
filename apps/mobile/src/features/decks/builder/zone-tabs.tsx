import { DECK_ZONES, getZoneEntries, sumCounts } from "@cardloft/rules/deck";
import { useStore } from "zustand";

import { SegmentedControl } from "../../../components/ui";
import { useFeatureFlag } from "../../access";
import { useIsNarrowScreen } from "../../card-search";
import { isPoolDeck, ZONE_LABELS } from "../deck-details";
import type { DeckEditor } from "./deck-editor";

/** True when the selected zone is the sideboard and its flag is off. A draft pool always shows. */
export function useIsZoneDisabled(editor: DeckEditor): boolean {
  const isSideboardEnabled = useFeatureFlag("sideboard");
  return useStore(
    editor,
    ({ deck, zone }) => zone === "side" && !isSideboardEnabled && !isPoolDeck(deck),
  );
}

export function ZoneTabs({ editor }: { editor: DeckEditor }) {
  const deck = useStore(editor, (state) => state.deck);
  const selectedZone = useStore(editor, (state) => state.zone);
  const isSideboardEnabled = useFeatureFlag("sideboard");
  const hasCommandZone = deck.format === "commander";
  const isCrowded = useIsNarrowScreen() && hasCommandZone;
  const names = {
    ...ZONE_LABELS,
    side: !isSideboardEnabled && isPoolDeck(deck) ? "Pool" : ZONE_LABELS.side,
  };
  const segments = DECK_ZONES.filter((zone) => zone !== "commander" || hasCommandZone).map(
    (zone) => {
      const cardCount = sumCounts(getZoneEntries(deck.entries, zone));
      return {
        value: zone,
        label: `${isCrowded && zone === "side" ? "Side" : names[zone]} ${cardCount}`,
        accessibilityLabel: `${names[zone]} ${cardCount}`,
      };
    },
  );
  return (
    <SegmentedControl
      label="Deck zones"
      segments={segments}
      value={selectedZone}
      onChange={editor.getState().selectZone}
    />
  );
}
