import type { Card, Variant } from "@cardloft/rules/cards";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import Layers from "lucide-react-native/icons/layers";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Swords from "lucide-react-native/icons/swords";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { CardView, hasBackSide, type CardSide } from "../../../components/card";
import { formatCount, formatDate } from "../../../components/format";
import {
  Badge,
  Button,
  IconBadge,
  IconButton,
  ListItem,
  ListPanel,
  SectionTitle,
} from "../../../components/ui";
import { PrintingItem } from "../entry/printing-item";
import { usePrefetchPrintings } from "../entry/printing-picker-sheet";
import { useCurrentPrices } from "../hooks/use-collection-data";
import { useIsPriceStale } from "../hooks/use-is-price-stale";
import { useDecksUsingCard, useInlinePrintings } from "./use-card-detail";

/** The card's width as a share of the screen's height, which keeps the owned copies in view. */
const CARD_WIDTH_RATIO = 0.26;

export function CardShowcase({ card, variant }: { card: Card; variant: Variant }) {
  const [side, setSide] = useState<CardSide>("front");
  const width = Math.round(useWindowDimensions().height * CARD_WIDTH_RATIO);
  return (
    <View className="items-center">
      <CardView
        card={card}
        variant={variant}
        side={side}
        width={width}
        accessibilityLabel={`Enlarge ${card.name}`}
      />
      {hasBackSide(card) && (
        <View className="absolute bottom-0 right-0">
          <IconButton
            icon={RefreshCw}
            label={side === "front" ? "Show the back" : "Show the front"}
            onPress={() => setSide(side === "front" ? "back" : "front")}
          />
        </View>
      )}
    </View>
  );
}

interface CardBadgesProps {
  card: Card;
  variant: Variant;
  onShowPrintings: () => void;
}

export function CardBadges({ card, variant, onShowPrintings }: CardBadgesProps) {
  const prefetchPrintings = usePrefetchPrintings();
  const isPriceStale = useIsPriceStale();
  const priceDate = useCurrentPrices([card.id]).data?.find(
    (price) => price.variant === variant,
  )?.priceDate;
  const printingCount = useInlinePrintings(card.oracleId)?.printingCount ?? 0;
  const deckCount = useDecksUsingCard(card.oracleId)?.length ?? 0;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {priceDate &&
        (isPriceStale(priceDate) ? (
          <Badge
            label={`Stale price of ${formatDate(priceDate)}`}
            icon={ClockAlert}
            colorRole="negative"
          />
        ) : (
          <Badge label={`Price of ${formatDate(priceDate)}`} icon={Tag} colorRole="premium" />
        ))}
      {printingCount > 1 && (
        <Badge
          label={formatCount(printingCount, "printing")}
          icon={Layers}
          colorRole="informative"
          onPress={onShowPrintings}
          onPressIn={() => prefetchPrintings(card)}
        />
      )}
      {deckCount > 0 && (
        <Badge label={`In ${formatCount(deckCount, "deck")}`} icon={Swords} colorRole="positive" />
      )}
    </View>
  );
}

interface PrintingsSectionProps {
  card: Card;
  onSelect: (card: Card) => void;
  onShowAll: () => void;
}

export function PrintingsSection({ card, onSelect, onShowAll }: PrintingsSectionProps) {
  const overview = useInlinePrintings(card.oracleId);
  if (!overview) {
    return null;
  }
  const { printings, printingCount } = overview;
  return (
    <>
      <SectionTitle title="Printings" />
      <ListPanel>
        {printings.map((printing) => (
          <PrintingItem
            key={printing.card.id}
            printing={printing}
            isSelected={printing.card.id === card.id}
            onPress={() => onSelect(printing.card)}
          />
        ))}
        {printingCount > printings.length && (
          <Button
            label={`Show all ${formatCount(printingCount, "printing")}`}
            variant="plain"
            size="small"
            onPress={onShowAll}
          />
        )}
      </ListPanel>
    </>
  );
}

export function DecksSection({
  card,
  onOpenDeck,
}: {
  card: Card;
  onOpenDeck: (deckId: string) => void;
}) {
  const decks = useDecksUsingCard(card.oracleId);
  if (!decks?.length) {
    return null;
  }
  return (
    <>
      <SectionTitle title="In your decks" />
      <ListPanel>
        {decks.map(({ deckId, deckName, count }) => (
          <ListItem
            key={deckId}
            title={deckName}
            subtitle={formatCount(count, "copy", "copies")}
            leading={<IconBadge icon={Swords} colorRole="informative" size={36} />}
            onPress={() => onOpenDeck(deckId)}
          />
        ))}
      </ListPanel>
    </>
  );
}
