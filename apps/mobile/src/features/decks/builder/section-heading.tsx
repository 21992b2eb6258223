import { MANA_COLORS } from "@cardloft/rules/cards";
import { sumCounts, type EntryGroupKey } from "@cardloft/rules/deck";
import { View } from "react-native";
import { useStore } from "zustand";

import { ManaSymbol } from "../../../components/card";
import { SectionTitle } from "../../../components/ui";
import type { DeckEditor, DeckSection } from "./deck-editor";

const GROUP_LABELS: Record<EntryGroupKey, string> = {
  Creature: "Creatures",
  Planeswalker: "Planeswalkers",
  Battle: "Battles",
  Instant: "Instants",
  Sorcery: "Sorceries",
  Artifact: "Artifacts",
  Enchantment: "Enchantments",
  Land: "Lands",
  W: "White",
  U: "Blue",
  B: "Black",
  R: "Red",
  G: "Green",
  multicolor: "Multicolour",
  colorless: "Colourless",
  other: "Other cards",
  unavailable: "Unavailable",
};

export function SectionHeading({ editor, section }: { editor: DeckEditor; section: DeckSection }) {
  const { groupKey, entryKeys } = section;
  const cardCount = useStore(editor, ({ entryByKey }) =>
    sumCounts(entryKeys.flatMap((entryKey) => entryByKey.get(entryKey) ?? [])),
  );
  const isColor = MANA_COLORS.some((color) => color === groupKey);
  return (
    <View className="pb-2 pt-1">
      <SectionTitle
        title={GROUP_LABELS[groupKey]}
        detail={String(cardCount)}
        leading={isColor && <ManaSymbol symbol={groupKey} size={22} />}
      />
    </View>
  );
}
