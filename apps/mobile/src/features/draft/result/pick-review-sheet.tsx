import Bot from "lucide-react-native/icons/bot";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { CARD_GRID_GAP, CardView, useGridCardWidth } from "../../../components/card";
import { Badge, Button, SectionTitle, Sheet, SheetScrollView } from "../../../components/ui";
import { formatPickPosition } from "../labels";
import { sortPack } from "../pick/sort-pack";
import { chooseAlternativeCard, matchesHardBot, type PickReview } from "./pick-reviews";

/** The user's pick beside the hard bot's, or beside its second choice when they are the same. */
function ReviewedPack({ review }: { review: PickReview }) {
  const { pack, pickedCard } = review;
  const choiceWidth = useGridCardWidth(2);
  const cardWidth = useGridCardWidth();
  const alternativeCard = chooseAlternativeCard(review);
  const otherCards = sortPack(pack).filter(
    ({ id }) => id !== pickedCard.id && id !== alternativeCard?.id,
  );
  const isMatch = matchesHardBot(review);
  return (
    <SheetScrollView>
      <View className="flex-row justify-center" style={{ gap: CARD_GRID_GAP }}>
        <View className="items-center gap-2">
          <Badge label="Your pick" icon={Check} colorRole={isMatch ? "positive" : "brand"} />
          <CardView card={pickedCard} width={choiceWidth} />
        </View>
        {alternativeCard && (
          <View className="items-center gap-2">
            <Badge
              label={isMatch ? "Next best" : "Hard bot's pick"}
              icon={Bot}
              colorRole={isMatch ? "informative" : "warning"}
            />
            <CardView card={alternativeCard} width={choiceWidth} />
          </View>
        )}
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
      subtitle={matchesHardBot(review) ? "The hard bot agrees" : "The hard bot picks differently"}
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
