import type { Card } from "@cardloft/rules/cards";
import Bot from "lucide-react-native/icons/bot";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { CARD_GRID_GAP, CardView, useGridCardWidth } from "../../../components/card";
import { Badge, Button, SectionTitle, Sheet, SheetScrollView } from "../../../components/ui";
import { formatPickPosition } from "../labels";
import { sortPack } from "../pick/sort-pack";
import type { PickReview } from "./pick-reviews";

function ReviewedPack({ review: { pack, pickedCard, botCard } }: { review: PickReview }) {
  const choiceWidth = useGridCardWidth(2);
  const cardWidth = useGridCardWidth();
  const isChosen = (card: Card) => card.id === pickedCard.id || card.id === botCard.id;
  const otherCards = sortPack(pack).filter((card) => !isChosen(card));
  return (
    <SheetScrollView>
      <View className="flex-row" style={{ gap: CARD_GRID_GAP }}>
        <View className="items-center gap-2">
          <Badge label="Your pick" icon={Check} />
          <CardView card={pickedCard} width={choiceWidth} />
        </View>
        <View className="items-center gap-2">
          {pickedCard.id === botCard.id ? (
            <Badge label="Hard bot agrees" icon={Bot} colorRole="positive" />
          ) : (
            <Badge label="Hard bot's pick" icon={Bot} colorRole="warning" />
          )}
          <CardView card={botCard} width={choiceWidth} />
        </View>
      </View>
      {otherCards.length > 0 && <SectionTitle title="Rest of the pack" />}
      <View className="flex-row flex-wrap" style={{ gap: CARD_GRID_GAP }}>
        {otherCards.map((card, index) => (
          // Keyed by position, so that the next pick reuses the mounted faces.
          <CardView key={index} card={card} width={cardWidth} />
        ))}
      </View>
    </SheetScrollView>
  );
}

interface PickReviewSheetProps {
  reviews: PickReview[];
  pickIndex: number;
  onChangePickIndex: (pickIndex: number) => void;
  onClose: () => void;
}

export function PickReviewSheet(props: PickReviewSheetProps) {
  const { reviews, pickIndex, onChangePickIndex, onClose } = props;
  const review = reviews[pickIndex];
  if (review === undefined) {
    return null;
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={formatPickPosition(review)}
      size="full"
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Previous"
            icon={ChevronLeft}
            variant="tonal"
            className="flex-1"
            isDisabled={pickIndex === 0}
            onPress={() => onChangePickIndex(pickIndex - 1)}
          />
          <Button
            label="Next"
            icon={ChevronRight}
            variant="tonal"
            className="flex-1"
            isDisabled={pickIndex === reviews.length - 1}
            onPress={() => onChangePickIndex(pickIndex + 1)}
          />
        </View>
      }
    >
      <ReviewedPack review={review} />
    </Sheet>
  );
}
