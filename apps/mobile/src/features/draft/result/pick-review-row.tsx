import { getPickIndex } from "@cardloft/rules/draft";
import Bot from "lucide-react-native/icons/bot";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { CardThumbnail } from "../../../components/card";
import { Badge, Divider, Icon, ListItem, SectionTitle, Text } from "../../../components/ui";
import { matchesHardBot, type PickReview } from "./pick-reviews";

export function MatchCount({ reviews }: { reviews: PickReview[] }) {
  return (
    <Text variant="caption" color="subtle" className="py-1 text-center">
      You matched the hard bot on {reviews.filter(matchesHardBot).length} of {reviews.length} picks.
    </Text>
  );
}

interface PickReviewRowProps {
  review: PickReview;
  onOpen: (pickIndex: number) => void;
}

export function PickReviewRow({ review, onOpen }: PickReviewRowProps) {
  const { packNo, pickNo, pickedCard, botCard, isAutomatic } = review;
  const isMatch = matchesHardBot(review);
  const color = isMatch ? "positive" : "subtle";
  const verdict = isMatch ? "Hard bot agrees" : `Hard bot: ${botCard.faces[0].name}`;
  return (
    <View>
      {pickNo === 1 ? <SectionTitle title={`Pack ${packNo}`} /> : <Divider />}
      <ListItem
        title={pickedCard.faces[0].name}
        subtitle={
          <View className="flex-row items-center gap-1">
            <Icon icon={isMatch ? Check : Bot} size={14} color={color} />
            <Text variant="caption" color={color} numberOfLines={1} className="shrink">
              {verdict}
            </Text>
          </View>
        }
        leading={
          <>
            <Text variant="captionStrong" color="subtle" isTabular className="min-w-5 text-center">
              {pickNo}
            </Text>
            <CardThumbnail card={pickedCard} />
          </>
        }
        trailing={isAutomatic && <Badge label="Auto" colorRole="warning" />}
        accessibilityLabel={`Pack ${packNo}, pick ${pickNo}: ${pickedCard.name}. ${verdict}`}
        onPress={() => onOpen(getPickIndex(review))}
      />
    </View>
  );
}
