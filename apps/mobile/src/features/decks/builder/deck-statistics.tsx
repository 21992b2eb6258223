import { MANA_COLORS } from "@cardloft/rules/cards";
import {
  countLands,
  countManaSymbols,
  getManaCurve,
  getZoneEntries,
  isAvailableEntry,
} from "@cardloft/rules/deck";
import { View } from "react-native";

import { COLOR_NAMES, ManaCurve, ManaSymbol } from "../../../components/card";
import { formatCount } from "../../../components/format";
import { Panel, Text } from "../../../components/ui";
import type { DeckEditor } from "./deck-editor";
import { useDeferredEntries } from "./use-deck-totals";

/** The mana curve, mana symbols and land count of the main deck and the commanders. */
export function DeckStatistics({ editor }: { editor: DeckEditor }) {
  const entries = useDeferredEntries(editor);
  const cardCounts = getZoneEntries(entries, "main", "commander").filter(isAvailableEntry);
  const symbolCountByColor = countManaSymbols(cardCounts);
  const colors = MANA_COLORS.filter((color) => symbolCountByColor[color] > 0);
  return (
    <Panel className="flex-row items-end gap-4 px-4 py-3">
      <View className="flex-1">
        <ManaCurve counts={getManaCurve(cardCounts)} />
      </View>
      <View className="gap-1">
        <View className={`flex-row flex-wrap gap-y-1 ${colors.length > 3 ? "w-24" : "w-12"}`}>
          {colors.map((color) => (
            <View
              key={color}
              accessible
              role="img"
              aria-label={formatCount(
                symbolCountByColor[color],
                `${COLOR_NAMES[color]} mana symbol`,
              )}
              className="min-w-12 flex-row items-center gap-1"
            >
              <ManaSymbol symbol={color} />
              <Text variant="captionStrong" isTabular>
                {symbolCountByColor[color]}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="captionStrong" color="subtle" isTabular className="min-w-14">
          {formatCount(countLands(cardCounts), "land")}
        </Text>
      </View>
    </Panel>
  );
}
