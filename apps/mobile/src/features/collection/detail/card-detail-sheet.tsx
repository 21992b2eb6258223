import type { Card, Variant } from "@cardloft/rules/cards";
import { getGame, getRarityLabel } from "@cardloft/rules/games";
import { router } from "expo-router";
import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import { useDeferredValue, useState, type ReactNode } from "react";

import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Sheet,
  SheetScrollView,
} from "../../../components/ui";
import { useCard } from "../../../database";
import { AddCopiesSheet } from "../entry/add-copies-sheet";
import { PrintingPickerSheet } from "../entry/printing-picker-sheet";
import { VariantField } from "../entry/variant-field";
import { joinDetails } from "../labels";
import { CardExportSheet } from "./card-export-sheet";
import { CardBadges, CardShowcase, DecksSection, PrintingsSection } from "./card-sections";
import { CardText, Legalities } from "./card-text";
import { OwnedCopies } from "./owned-copies";
import { useStoredCardName } from "./use-card-detail";

/** Mounts content that starts below the fold in a background render, after the visible content. */
function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}

interface CardDetailSheetProps {
  cardId: string;
  /** The card of `cardId`, from a caller that has it, so that the sheet opens complete. */
  initialCard?: Card | null;
  initialVariant?: Variant;
  onClose: () => void;
}

/** Card Detail. It is open while mounted. */
export function CardDetailSheet({
  cardId: initialCardId,
  initialCard,
  initialVariant,
  onClose,
}: CardDetailSheetProps) {
  const [selection, setSelection] = useState({
    cardId: initialCardId,
    card: initialCard,
    variant: initialVariant,
  });
  const [openSheet, setOpenSheet] = useState<"add" | "export" | "printings" | null>(null);
  const { cardId } = selection;
  const { data, isError, refetch } = useCard(cardId, selection.card);
  const storedName = useStoredCardName(cardId);
  const card = data ?? null;
  const variant = selection.variant ?? card?.variants[0] ?? "nonfoil";

  const closeSheet = () => setOpenSheet(null);
  const showPrintings = () => setOpenSheet("printings");
  const selectPrinting = (printing: Card) => {
    closeSheet();
    setSelection({
      cardId: printing.id,
      card: printing,
      variant: printing.variants.includes(variant) ? variant : undefined,
    });
  };
  const openDeck = (deckId: string) => {
    onClose();
    router.navigate({ pathname: "/decks/[deckId]", params: { deckId } });
  };

  const ownedCopies = <OwnedCopies cardId={cardId} card={card} onPrintingChange={selectPrinting} />;
  const renderContent = () =>
    card ? (
      <SheetScrollView>
        <CardShowcase key={card.id} card={card} variant={variant} />
        <VariantField
          card={card}
          value={variant}
          onChange={(value) => setSelection({ cardId, card, variant: value })}
        />
        {ownedCopies}
        <CardBadges card={card} variant={variant} onShowPrintings={showPrintings} />
        <CardText card={card} />
        <Deferred>
          {getGame(card.game).modules.includes("decks") && <Legalities card={card} />}
          <PrintingsSection card={card} onSelect={selectPrinting} onShowAll={showPrintings} />
          <DecksSection card={card} onOpenDeck={openDeck} />
        </Deferred>
      </SheetScrollView>
    ) : (
      <SheetScrollView>
        <EmptyState
          icon={CircleHelp}
          title="Card unavailable"
          message="This printing is not in the card catalogue on this phone. Any copies you own are kept."
        />
        {ownedCopies}
      </SheetScrollView>
    );

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={card?.name ?? storedName ?? "Card"}
        subtitle={
          card
            ? joinDetails([card.setName, `No. ${card.collectorNo}`, getRarityLabel(card)])
            : undefined
        }
        size="full"
        headerActions={
          (card || storedName !== undefined) && (
            <IconButton icon={Share} label="Export" onPress={() => setOpenSheet("export")} />
          )
        }
        footer={
          card && <Button label="Add copies" icon={Plus} onPress={() => setOpenSheet("add")} />
        }
      >
        <QueryState query={{ data, isError, refetch }} subject="the card">
          {renderContent}
        </QueryState>
      </Sheet>
      {openSheet === "add" && card && (
        <AddCopiesSheet
          card={card}
          variant={variant}
          onAdded={selectPrinting}
          onClose={closeSheet}
        />
      )}
      {openSheet === "printings" && card && (
        <PrintingPickerSheet card={card} onSelect={selectPrinting} onClose={closeSheet} />
      )}
      {openSheet === "export" && (
        <CardExportSheet cardId={cardId} card={card} variant={variant} onClose={closeSheet} />
      )}
    </>
  );
}
