import { groupBy } from "@cardloft/rules/arrays";
import { getVariantLabel } from "@cardloft/rules/games";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { CardPicture, openCardViewer } from "../../../components/card";
import { formatDate } from "../../../components/format";
import { Badge, Icon, ListItem, Text } from "../../../components/ui";
import { useIsPriceStale } from "../hooks/use-is-price-stale";
import { describePrinting, formatPrice, joinDetails } from "../labels";
import type { PrintingSummary } from "../queries/ownership-queries";

const PICTURE_WIDTH = 52;

interface PrintingItemProps {
  printing: PrintingSummary;
  isSelected: boolean;
  onPress: () => void;
}

/** One printing with its picture, the price of each variant, the price date and the owned quantity. */
export function PrintingItem({
  printing: { card, prices, quantity },
  isSelected,
  onPress,
}: PrintingItemProps) {
  const isPriceStale = useIsPriceStale();
  const priceLabels = card.variants.map((variant) => {
    const priceCents = prices.find((price) => price.variant === variant)?.priceCents;
    return `${getVariantLabel(card.game, variant)} ${formatPrice(priceCents).toLowerCase()}`;
  });
  const dateLabels = [...groupBy(prices, (price) => price.priceDate).keys()].map(
    (date) => `${formatDate(date)}${isPriceStale(date) ? " (stale)" : ""}`,
  );
  return (
    <ListItem
      title={card.setName}
      leading={<CardPicture card={card} width={PICTURE_WIDTH} />}
      subtitle={
        <View>
          <Text variant="caption" color="subtle">
            {joinDetails([describePrinting(card), ...dateLabels])}
          </Text>
          <Text variant="captionStrong" color="premium" isTabular>
            {joinDetails(priceLabels)}
          </Text>
        </View>
      }
      trailing={
        <>
          {quantity > 0 && <Badge label={`×${quantity}`} colorRole="positive" />}
          {isSelected && (
            <View accessible role="img" aria-label="Selected">
              <Icon icon={Check} color="brand" />
            </View>
          )}
        </>
      }
      onPress={onPress}
      onLongPress={() => openCardViewer(card)}
    />
  );
}
