import type { Card, Variant } from "@cardloft/rules/cards";
import { useQuery } from "@tanstack/react-query";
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
import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import { PrintingItem, usePrintingSummaries } from "../entry/printing-item";
import { useCurrentPrices } from "../hooks/use-collection-data";
import { listDecksUsingCard } from "../queries/ownership-queries";
import { isPriceStale } from "../queries/value-queries";

/** The card's width as a share of the screen's height, which keeps the owned copies in view. */
const CARD_WIDTH_RATIO = 0.26;
const INLINE_PRINTING_COUNT = 4;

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

/** The key starts with "decks", so that a change to a deck invalidates it. */
function useDecksUsingCard(oracleId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ["decks", "usingCard", oracleId],
    queryFn: () => listDecksUsingCard(database, oracleId),
    staleTime: 0,
  });
}

interface CardBadgesProps {
  card: Card;
  variant: Variant;
  onShowPrintings: () => void;
}

export function CardBadges({ card, variant, onShowPrintings }: CardBadgesProps) {
  const { now } = useServices();
  const priceDate = useCurrentPrices([card.id]).data?.find(
    (price) => price.variant === variant,
  )?.priceDate;
  const printingCount = usePrintingSummaries(card.oracleId).data?.length ?? 0;
  const deckCount = useDecksUsingCard(card.oracleId).data?.length ?? 0;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {priceDate &&
        (isPriceStale(priceDate, now()) ? (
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
  const { data: printings } = usePrintingSummaries(card.oracleId);
  if (!printings) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Printings" />
      <ListPanel>
        {printings.slice(0, INLINE_PRINTING_COUNT).map((printing) => (
          <PrintingItem
            key={printing.card.id}
            printing={printing}
            isSelected={printing.card.id === card.id}
            onPress={() => onSelect(printing.card)}
          />
        ))}
        {printings.length > INLINE_PRINTING_COUNT && (
          <Button
            label={`Show all ${formatCount(printings.length, "printing")}`}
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
  const { data: decks = [] } = useDecksUsingCard(card.oracleId);
  if (decks.length === 0) {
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
