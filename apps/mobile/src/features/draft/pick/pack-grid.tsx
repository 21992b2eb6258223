import type { Card } from "@cardloft/rules/cards";
import { getPassDirection, type SeatView } from "@cardloft/rules/draft";
import { ScrollView, View } from "react-native";
import Animated, { FadeInLeft, FadeInRight } from "react-native-reanimated";

import {
  CARD_GRID_GAP,
  CardView,
  openCardViewer,
  useGridCardWidth,
} from "../../../components/card";
import { GUTTER } from "../../../theme";
import { sortPack } from "./sort-pack";

const ENTRANCE_DURATION_MS = 160;

interface PackGridProps {
  view: SeatView;
  selectedCard: Card | null;
  onSelect: (card: Card) => void;
}

/** Slides in from the side of the passing neighbour on mount, so give each pick its own `key`. */
export function PackGrid({ view, selectedCard, onSelect }: PackGridProps) {
  const cardWidth = useGridCardWidth();
  const entrance = getPassDirection(view.packNo) === "left" ? FadeInRight : FadeInLeft;
  return (
    <Animated.View entering={entrance.duration(ENTRANCE_DURATION_MS)} style={{ flex: 1 }}>
      <ScrollView
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: CARD_GRID_GAP }}
      >
        <View
          role="radiogroup"
          aria-label="Pack"
          className="flex-row flex-wrap"
          style={{ gap: CARD_GRID_GAP }}
        >
          {sortPack(view.pack).map((card) => {
            const isSelected = card.id === selectedCard?.id;
            return (
              <CardView
                key={card.id}
                card={card}
                width={cardWidth}
                isSelected={isSelected}
                onPress={() => (isSelected ? openCardViewer(card) : onSelect(card))}
              />
            );
          })}
        </View>
      </ScrollView>
    </Animated.View>
  );
}
