import type { Card, Variant } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";
import { getGame, getRarityLabel } from "@cardloft/rules/games";
import { router } from "expo-router";
import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";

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
import { useCardEntries } from "./use-card-entries";

interface CardDetailSheetProps {
  cardId: string;
  initialVariant?: Variant;
  onClose: () => void;
}

/** Card Detail. It is open while mounted. */
export function CardDetailSheet({
  cardId: initialCardId,
  initialVariant,
  onClose,
}: CardDetailSheetProps) {
  const [selection, setSelection] = useState({ cardId: initialCardId, variant: initialVariant });
  const [openSheet, setOpenSheet] = useState<"add" | "export" | "printings" | null>(null);
  const { cardId } = selection;
  const cardQuery = useCard(cardId);
  const entriesQuery = useCardEntries(cardId);
  const card = cardQuery.data ?? null;
  const groups = entriesQuery.data ?? [];
  const variant = selection.variant ?? card?.variants[0] ?? "nonfoil";

  const closeSheet = () => setOpenSheet(null);
  const showPrintings = () => setOpenSheet("printings");
  const selectPrinting = (printing: Card) => {
    closeSheet();
    setSelection({
      cardId: printing.id,
      variant: printing.variants.includes(variant) ? variant : undefined,
    });
  };
  const openDeck = (deckId: string) => {
    onClose();
    router.navigate({ pathname: "/decks/[deckId]", params: { deckId } });
  };

  const ownedCopies = (
    <QueryState query={entriesQuery} subject="your copies">
      {() => (
        <OwnedCopies
          cardId={cardId}
          card={card}
          groups={groups}
          onPrintingChange={selectPrinting}
        />
      )}
    </QueryState>
  );
  const renderContent = () =>
    card ? (
      <SheetScrollView>
        <CardShowcase card={card} variant={variant} />
        <VariantField
          card={card}
          value={variant}
          onChange={(value) => setSelection({ cardId, variant: value })}
        />
        {ownedCopies}
        <CardBadges card={card} variant={variant} onShowPrintings={showPrintings} />
        <CardText card={card} />
        {getGame(card.game).modules.includes("decks") && <Legalities card={card} />}
        <PrintingsSection card={card} onSelect={selectPrinting} onShowAll={showPrintings} />
        <DecksSection card={card} onOpenDeck={openDeck} />
      </SheetScrollView>
    ) : (
      <SheetScrollView>
        <EmptyState
          icon={CircleHelp}
          title="Card unavailable"
          message="This printing is not in the card catalogue on this phone. Any copies you own are kept."
        />
        {groups.length > 0 && ownedCopies}
      </SheetScrollView>
    );

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={card?.name ?? groups[0]?.cardName ?? "Card"}
        subtitle={
          card
            ? joinDetails([card.setName, `No. ${card.collectorNo}`, getRarityLabel(card)])
            : undefined
        }
        size="full"
        headerActions={
          (card || groups.length > 0) && (
            <IconButton icon={Share} label="Export" onPress={() => setOpenSheet("export")} />
          )
        }
        footer={
          card && <Button label="Add copies" icon={Plus} onPress={() => setOpenSheet("add")} />
        }
      >
        <QueryState query={cardQuery} subject="the card">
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
        <CardExportSheet
          cardId={cardId}
          card={card}
          variant={variant}
          ownedQuantity={sumQuantities(groups)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
