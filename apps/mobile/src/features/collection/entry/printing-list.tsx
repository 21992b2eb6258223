import { groupBy } from "@cardloft/rules/arrays";
import type { Card } from "@cardloft/rules/cards";
import { getVariantLabel } from "@cardloft/rules/games";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { formatCount, formatDate } from "../../../components/format";
import {
  Badge,
  Divider,
  Icon,
  ListItem,
  QueryState,
  Sheet,
  SheetList,
  Text,
} from "../../../components/ui";
import { useServices } from "../../../services";
import { useCollectionQuery } from "../hooks/use-collection-query";
import { describePrinting, formatPrice, joinDetails } from "../labels";
import { listPrintingSummaries, type PrintingSummary } from "../queries/ownership-queries";
import { isPriceStale } from "../queries/value-queries";

export function usePrintingSummaries(oracleId: string) {
  return useCollectionQuery(["printings", oracleId], (database) =>
    listPrintingSummaries(database, oracleId),
  );
}

interface PrintingItemProps {
  printing: PrintingSummary;
  isSelected: boolean;
  onPress: () => void;
}

/** One printing with the price of each variant, the price date and the owned quantity. */
export function PrintingItem({
  printing: { card, prices, quantity },
  isSelected,
  onPress,
}: PrintingItemProps) {
  const { now } = useServices();
  const priceLabels = card.variants.map((variant) => {
    const priceCents = prices.find((price) => price.variant === variant)?.priceCents;
    return `${getVariantLabel(card.game, variant)} ${formatPrice(priceCents).toLowerCase()}`;
  });
  const dateLabels = [...groupBy(prices, (price) => price.priceDate).keys()].map(
    (date) => `${formatDate(date)}${isPriceStale(date, now()) ? " (stale)" : ""}`,
  );
  return (
    <ListItem
      title={card.setName}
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
    />
  );
}

interface PrintingPickerSheetProps {
  /** The selected printing. */
  card: Card;
  onClose: () => void;
  /** Called after `onClose`. */
  onSelect: (card: Card) => void;
}

/** Lists every printing of a card. It is open while mounted. */
export function PrintingPickerSheet({ card, onClose, onSelect }: PrintingPickerSheetProps) {
  const query = usePrintingSummaries(card.oracleId);
  const subtitle = joinDetails([
    card.name,
    query.data && formatCount(query.data.length, "printing"),
  ]);
  return (
    <Sheet isOpen onClose={onClose} title="Printings" subtitle={subtitle} size="full">
      <QueryState query={query} subject="the printings">
        {(printings) => (
          <SheetList
            data={printings}
            keyExtractor={(printing) => printing.card.id}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => (
              <PrintingItem
                printing={item}
                isSelected={item.card.id === card.id}
                onPress={() => {
                  onClose();
                  onSelect(item.card);
                }}
              />
            )}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
