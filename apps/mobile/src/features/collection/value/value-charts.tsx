import type { Rarity } from "@cardloft/rules/cards";
import type { GameDefinition } from "@cardloft/rules/games";
import { useState } from "react";
import { Pressable, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { formatCount, formatEuro } from "../../../components/format";
import { Button, Panel, ProgressBar, Text } from "../../../components/ui";
import { usePalette, type ColorRole } from "../../../theme";
import type { RarityValue, SetValue } from "../queries/value-queries";
import { openSetBinder } from "../sets/binder-navigation";

const RING_SIZE = 104;
const RING_WIDTH = 18;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const INITIAL_SET_COUNT = 6;
const SET_BATCH_SIZE = 30;

const RARITY_COLOR_ROLES: Record<Rarity, ColorRole> = {
  common: "positive",
  uncommon: "informative",
  rare: "premium",
  mythic: "negative",
  special: "brand",
};

function sumValues(values: RarityValue[]): number {
  return values.reduce((sum, value) => sum + value.valueCents, 0);
}

/** A ring of each rarity's share of the value, with a legend that states the figures. */
export function RarityChart({ game, values }: { game: GameDefinition; values: RarityValue[] }) {
  const palette = usePalette();
  const getColor = (rarity: Rarity) => palette[RARITY_COLOR_ROLES[rarity]].gradient[0];
  const lengthPerCent = RING_LENGTH / Math.max(1, sumValues(values));
  const ring = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: "none",
  };
  return (
    <Panel className="flex-row items-center gap-4 p-4">
      <View aria-hidden style={{ transform: [{ rotate: "-90deg" }] }}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...ring} stroke={palette.border} />
          {values.map(({ rarity, valueCents }, index) => (
            <Circle
              key={rarity}
              {...ring}
              stroke={getColor(rarity)}
              strokeDasharray={[valueCents * lengthPerCent, RING_LENGTH]}
              strokeDashoffset={-sumValues(values.slice(0, index)) * lengthPerCent}
            />
          ))}
        </Svg>
      </View>
      <View className="flex-1 gap-1.5">
        {values.map(({ rarity, quantity, valueCents }) => (
          <View key={rarity} className="flex-row items-center gap-2">
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: getColor(rarity) }}
            />
            <View className="flex-1">
              <Text variant="captionStrong">{game.rarityLabels[rarity]}</Text>
              <Text variant="tiny" color="subtle">
                {formatCount(quantity, "card")}
              </Text>
            </View>
            <Text variant="captionStrong" color="premium" isTabular>
              {formatEuro(valueCents)}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

/** One bar per set, relative to the first and most valuable one. */
export function SetChart({ values }: { values: SetValue[] }) {
  const [setLimit, setSetLimit] = useState(INITIAL_SET_COUNT);
  const highestCents = Math.max(1, values[0]?.valueCents ?? 0);
  return (
    <Panel className="px-4 py-2">
      {values.slice(0, setLimit).map(({ setId, setName, quantity, valueCents }) => (
        <Pressable
          key={setId}
          role="button"
          aria-label={`${setName}, ${formatCount(quantity, "card")}, ${formatEuro(valueCents)}`}
          onPress={() => openSetBinder(setId)}
          className="min-h-11 justify-center py-2 active:opacity-60"
        >
          <View aria-hidden className="gap-1">
            <View className="flex-row items-baseline gap-2">
              <Text variant="captionStrong" numberOfLines={1} className="shrink">
                {setName}
              </Text>
              <Text variant="tiny" color="subtle" className="shrink-0 grow">
                {formatCount(quantity, "card")}
              </Text>
              <Text variant="captionStrong" color="premium" isTabular>
                {formatEuro(valueCents)}
              </Text>
            </View>
            <ProgressBar label={setName} fraction={valueCents / highestCents} />
          </View>
        </Pressable>
      ))}
      {values.length > setLimit && (
        <Button
          label="Show more sets"
          variant="plain"
          size="small"
          onPress={() => setSetLimit(setLimit + SET_BATCH_SIZE)}
        />
      )}
    </Panel>
  );
}
