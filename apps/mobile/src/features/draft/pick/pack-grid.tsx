import type { Card } from "@cardloft/rules/cards";
import { getPassDirection, type SeatView } from "@cardloft/rules/draft";
import { useEffect, useLayoutEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import {
  CARD_GRID_GAP,
  CardView,
  openCardViewer,
  useGridCardWidth,
} from "../../../components/card";
import { GUTTER } from "../../../theme";
import { sortPack } from "./sort-pack";

const ENTRANCE_DURATION_MS = 160;
const ENTRANCE_DISTANCE = 48;

/** Returns the style that slides each new pack in from the side of the passing neighbour. */
function useEntranceStyle({ packNo, pickNo }: SeatView) {
  const offset = useSharedValue(0);
  useLayoutEffect(() => {
    offset.set(getPassDirection(packNo) === "left" ? ENTRANCE_DISTANCE : -ENTRANCE_DISTANCE);
    offset.set(withTiming(0, { duration: ENTRANCE_DURATION_MS }));
  }, [offset, packNo, pickNo]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}

interface PackCardProps {
  card: Card;
  width: number;
  isSelected: boolean;
  onSelect: ((card: Card) => void) | null;
}

function PackCard({ card, width, isSelected, onSelect }: PackCardProps) {
  const handlePress = isSelected || onSelect === null ? openCardViewer : onSelect;
  return (
    <CardView card={card} width={width} isSelected={isSelected} onPress={() => handlePress(card)} />
  );
}

interface PackGridProps {
  view: SeatView;
  selectedCard: Card | null;
  /** Null once the pick is confirmed. A press then opens the card, as it does on `selectedCard`. */
  onSelect: ((card: Card) => void) | null;
}

export function PackGrid({ view, selectedCard, onSelect }: PackGridProps) {
  const cardWidth = useGridCardWidth();
  const entranceStyle = useEntranceStyle(view);
  const scrollViewRef = useRef<ScrollView>(null);
  const pickIndex = view.pool.length;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [pickIndex]);
  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: CARD_GRID_GAP }}
    >
      <Animated.View style={entranceStyle}>
        <View
          role="radiogroup"
          aria-label="Pack"
          className="flex-row flex-wrap"
          style={{ gap: CARD_GRID_GAP }}
        >
          {sortPack(view.pack).map((card, index) => (
            // Keyed by position, so that the next pack reuses the mounted faces.
            <PackCard
              key={index}
              card={card}
              width={cardWidth}
              isSelected={card.id === selectedCard?.id}
              onSelect={onSelect}
            />
          ))}
        </View>
      </Animated.View>
    </ScrollView>
  );
}
