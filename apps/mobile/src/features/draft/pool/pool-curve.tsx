import { isCreature, isLand, type Card } from "@cardloft/rules/cards";
import { countCards, getManaCurve } from "@cardloft/rules/deck";
import { View } from "react-native";

import { ManaCurve } from "../../../components/card";
import { formatCount } from "../../../components/format";
import { Panel, Text } from "../../../components/ui";

export function PoolCurve({ cards }: { cards: Card[] }) {
  const spells = cards.filter((card) => !isLand(card));
  const creatureCount = spells.filter(isCreature).length;
  return (
    <Panel className="mb-2 gap-1 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="bodyStrong">Mana curve</Text>
        <Text variant="caption" color="subtle">
          {formatCount(creatureCount, "creature")} ·{" "}
          {formatCount(spells.length - creatureCount, "other spell")}
        </Text>
      </View>
      <ManaCurve counts={getManaCurve(countCards(cards))} height={40} />
    </Panel>
  );
}
