import { groupBy } from "@cardloft/rules/arrays";
import type { Card } from "@cardloft/rules/cards";
import Blend from "lucide-react-native/icons/blend";
import Mountain from "lucide-react-native/icons/mountain";
import { View } from "react-native";

import {
  CARD_ASPECT_RATIO,
  CARD_GRID_GAP,
  CardView,
  COLOR_NAMES,
  ManaSymbol,
  useGridCardWidth,
} from "../../../components/card";
import { formatCount } from "../../../components/format";
import { IconBadge, SectionTitle, Text } from "../../../components/ui";
import { CURVE_COLUMN_COUNT, groupByCurve, type CurveColumn, type PoolGroup } from "./pool-groups";

/** The visible height of a covered card, which is its touch target. */
const STACK_OFFSET = 44;
const SYMBOL_SIZE = 22;

/** Of the equal cards in `cards`, marks as many as `automaticCardIds` has copies. */
function isAutomaticPick(cards: Card[], index: number, automaticCardIds: string[]): boolean {
  const cardId = cards[index]?.id;
  const copyIndex = cards.slice(0, index).filter((card) => card.id === cardId).length;
  return copyIndex < automaticCardIds.filter((id) => id === cardId).length;
}

function AutomaticMark() {
  return (
    <View
      style={{ pointerEvents: "none" }}
      className="absolute left-1 top-6 rounded-full bg-warning-container px-1.5"
    >
      <Text variant="tiny" color="warning" maxFontSizeMultiplier={1.2}>
        Auto
      </Text>
    </View>
  );
}

interface CardStackProps {
  column: CurveColumn;
  width: number;
  automaticCardIds: string[];
}

function CardStack({ column, width, automaticCardIds }: CardStackProps) {
  const overlap = width / CARD_ASPECT_RATIO - STACK_OFFSET;
  return (
    <View style={{ width }}>
      <Text variant="captionStrong" color="subtle" className="pb-1 text-center">
        {column.label}
      </Text>
      {column.cards.length === 0 && (
        <View
          className="rounded border border-dashed border-border"
          style={{ aspectRatio: CARD_ASPECT_RATIO }}
        />
      )}
      {column.cards.map((card, index) => (
        <View key={index} style={{ marginTop: index === 0 ? 0 : -overlap }}>
          <CardView card={card} width={width} isCovered={index < column.cards.length - 1} />
          {isAutomaticPick(column.cards, index, automaticCardIds) && <AutomaticMark />}
        </View>
      ))}
    </View>
  );
}

interface LandCopiesProps extends Omit<CardStackProps, "column"> {
  copies: [Card, ...Card[]];
}

function LandCopies({ copies, width, automaticCardIds }: LandCopiesProps) {
  const automaticCount = automaticCardIds.filter((id) =>
    copies.some((card) => card.id === id),
  ).length;
  return (
    <View className="items-center gap-1">
      <Text variant="captionStrong" color="subtle">
        × {copies.length}
        {automaticCount > 0 && ` · ${automaticCount} auto`}
      </Text>
      <CardView card={copies[0]} width={width} />
    </View>
  );
}

function getHeading(groupKey: string) {
  if (groupKey === "lands") {
    return { title: "Lands", leading: <IconBadge icon={Mountain} size={SYMBOL_SIZE + 4} /> };
  }
  if (groupKey === "multicolor") {
    const leading = <IconBadge icon={Blend} colorRole="premium" size={SYMBOL_SIZE + 4} />;
    return { title: "Multicolour", leading };
  }
  const leading = <ManaSymbol symbol={groupKey} size={SYMBOL_SIZE} />;
  return { title: COLOR_NAMES[groupKey] ?? groupKey, leading };
}

interface PoolGroupViewProps {
  group: PoolGroup;
  /** One element per automatic pick. */
  automaticCardIds: string[];
}

/** The cards of one colour, stacked in columns by mana value. */
export function PoolGroupView({ group, automaticCardIds }: PoolGroupViewProps) {
  const width = useGridCardWidth(CURVE_COLUMN_COUNT);
  const isLands = group.key === "lands";
  const cardCount = formatCount(group.cards.length, "card");
  return (
    <View className="gap-2 pb-3">
      <SectionTitle
        {...getHeading(group.key)}
        detail={isLands ? cardCount : `${cardCount}, by mana value`}
      />
      <View className="flex-row flex-wrap" style={{ gap: CARD_GRID_GAP }}>
        {isLands
          ? [...groupBy(group.cards, (card) => card.name)].map(([name, copies]) => (
              <LandCopies
                key={name}
                copies={copies}
                width={width}
                automaticCardIds={automaticCardIds}
              />
            ))
          : groupByCurve(group.cards).map((column) => (
              <CardStack
                key={column.label}
                column={column}
                width={width}
                automaticCardIds={automaticCardIds}
              />
            ))}
      </View>
    </View>
  );
}
