import type { CardSet, GameCode, SlotRarity } from "@cardloft/rules/cards";
import type { RarityOdds, SlotOdds } from "@cardloft/rules/pack-odds";
import { View } from "react-native";

import { RARITY_COLORS } from "../../components/card";
import {
  ListPanel,
  QueryState,
  SectionTitle,
  Sheet,
  SheetScrollView,
  Text,
} from "../../components/ui";
import { usePackOdds } from "./hooks";
import { describeFrequency, formatPercent, getSlotRarityLabel } from "./odds-labels";

/** The printed colour of commons is too dark for the dark theme. */
const CHART_COLORS: Record<SlotRarity, string> = {
  ...RARITY_COLORS,
  common: "#6F6594",
  basicLand: "#4FA372",
};

/** Open for as long as it is mounted. */
export function OddsSheet({ set, onClose }: { set: CardSet; onClose: () => void }) {
  const oddsQuery = usePackOdds(set);
  return (
    <Sheet isOpen onClose={onClose} title="Pack odds" subtitle={set.name} size="full">
      <SheetScrollView>
        <QueryState query={oddsQuery} subject="the odds">
          {({ rarities, slots }) => (
            <>
              <ListPanel>
                {[...rarities].reverse().map((odds) => (
                  <RarityRow key={odds.rarity} game={set.game} odds={odds} />
                ))}
              </ListPanel>
              <SectionTitle title="Slot by slot" />
              <ListPanel>
                {slots.map((odds) => (
                  <SlotRow key={odds.slot.name} game={set.game} odds={odds} />
                ))}
              </ListPanel>
              <Text variant="caption" color="subtle" className="px-1">
                These are the odds of Cardloft’s virtual packs, which are modelled on real ones. No
                card repeats within a pack.
              </Text>
            </>
          )}
        </QueryState>
      </SheetScrollView>
    </Sheet>
  );
}

function RarityMark({ rarity, size }: { rarity: SlotRarity; size: number }) {
  return (
    <View
      className="rounded-sm"
      style={{
        transform: [{ rotate: "45deg" }],
        width: size,
        height: size,
        backgroundColor: CHART_COLORS[rarity],
      }}
    />
  );
}

function RarityRow({ game, odds }: { game: GameCode; odds: RarityOdds }) {
  return (
    <View accessible className="min-h-11 flex-row items-center gap-3 py-1">
      <RarityMark rarity={odds.rarity} size={12} />
      <Text variant="bodyStrong" className="flex-1">
        {getSlotRarityLabel(game, odds.rarity)}
      </Text>
      <Text variant="captionStrong" color="subtle" isTabular>
        {describeFrequency(odds)}
      </Text>
    </View>
  );
}

function SlotRow({ game, odds: { slot, rarities } }: { game: GameCode; odds: SlotOdds }) {
  return (
    <View accessible className="gap-2 py-3">
      <Text variant="bodyStrong">{`${slot.cardCount} × ${slot.name}`}</Text>
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {rarities.map(({ rarity, probability }) => (
          <View
            key={rarity}
            style={{ flexGrow: probability, backgroundColor: CHART_COLORS[rarity] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {rarities.map(({ rarity, probability }) => (
          <View key={rarity} className="flex-row items-center gap-1.5">
            <RarityMark rarity={rarity} size={8} />
            <Text variant="caption" color="subtle" isTabular>
              {`${getSlotRarityLabel(game, rarity)} ${formatPercent(probability)}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
