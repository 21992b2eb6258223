import { getBoosterSize } from "@cardloft/rules/booster";
import type { CardSet } from "@cardloft/rules/cards";
import { useState } from "react";
import { View } from "react-native";

import { formatCount } from "../../components/format";
import { Button, Panel, Text, TEXT_STYLES } from "../../components/ui";
import { usePrefetchBoosterCards } from "./hooks";
import { OddsSheet } from "./odds-sheet";

/** Sets a longer name in smaller type, so that it fits one line. */
function getNameVariant(name: string) {
  if (name.length > 32) {
    return "captionStrong";
  }
  return name.length > 22 ? "headline" : "heading";
}

/** The selected set and its actions. Its height is the same for every set. */
export function SetPanel({ set, onOpenPack }: { set: CardSet; onOpenPack: () => void }) {
  const [isOddsOpen, setIsOddsOpen] = useState(false);
  usePrefetchBoosterCards(set);
  const packSizeText = formatCount(getBoosterSize(set.boosterSlots ?? []), "card");
  return (
    <Panel>
      <View>
        <Text
          role="heading"
          variant={getNameVariant(set.name)}
          numberOfLines={1}
          className="text-center"
          style={{ lineHeight: TEXT_STYLES.heading.lineHeight }}
        >
          {set.name}
        </Text>
        <Text variant="caption" color="subtle" className="text-center">
          {`${packSizeText} a pack · ${set.isSample ? "Sample set" : set.releaseDate.slice(0, 4)}`}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button label="Odds" variant="tonal" onPress={() => setIsOddsOpen(true)} />
        <Button label="Open a pack" className="flex-1" onPress={onOpenPack} />
      </View>
      {isOddsOpen && <OddsSheet set={set} onClose={() => setIsOddsOpen(false)} />}
    </Panel>
  );
}
