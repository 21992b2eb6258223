import { CONDITION_LABELS } from "@cardloft/rules/collection";
import { getVariantLabel } from "@cardloft/rules/games";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CardPicture, openCardViewer } from "../../components/card";
import { ListItem, Text } from "../../components/ui";
import {
  describeCopies,
  describePrinting,
  formatPrice,
  joinDetails,
  useCurrentPrices,
} from "../collection";
import type { Copies } from "./use-scan-session";

/** In points. A whole card, because its image tells printings apart. */
const PICTURE_WIDTH = 46;

interface CopiesItemProps {
  copies: Copies;
  trailing: ReactNode;
  /** Defaults to opening the card full size, which a long press always does. */
  onPress?: () => void;
}

/** A row that states everything that a confirmation adds, with the price of one copy. */
export function CopiesItem({ copies, trailing, onPress }: CopiesItemProps) {
  const { card, variant, condition, quantity } = copies;
  const { data: prices } = useCurrentPrices([card.id]);
  const priceCents = prices?.find((price) => price.variant === variant)?.priceCents;
  const openFullSize = () => openCardViewer(card, variant);
  return (
    <ListItem
      title={describeCopies(quantity, card)}
      leading={<CardPicture card={card} variant={variant} width={PICTURE_WIDTH} />}
      subtitle={
        <View>
          <Text variant="caption" color="subtle" numberOfLines={1}>
            {describePrinting(card)}
            {prices && " · "}
            <Text variant="captionStrong" color="premium" isTabular>
              {prices && formatPrice(priceCents)}
            </Text>
          </Text>
          <Text variant="caption" color="subtle" numberOfLines={1}>
            {joinDetails([getVariantLabel(card.game, variant), CONDITION_LABELS[condition]])}
          </Text>
        </View>
      }
      trailing={trailing}
      onPress={onPress ?? openFullSize}
      onLongPress={openFullSize}
    />
  );
}
