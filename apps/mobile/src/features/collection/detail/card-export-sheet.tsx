import { writeCardList } from "@cardloft/formats/collection";
import type { Card, Variant } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";

import { formatCount } from "../../../components/format";
import { useDatabase } from "../../../database";
import { ExportSheet } from "../export/export-sheet";
import { exportCollection } from "../queries/export-queries";
import { useEntryGroups } from "./use-card-detail";

interface CardExportSheetProps {
  cardId: string;
  card: Card | null;
  variant: Variant;
  onClose: () => void;
}

/** Exports the entries of one printing. Without any, it exports the printing as one line of text. */
export function CardExportSheet({ cardId, card, variant, onClose }: CardExportSheetProps) {
  const database = useDatabase();
  const ownedQuantity = sumQuantities(useEntryGroups(cardId).data ?? []);
  if (card && ownedQuantity === 0) {
    const createText = async () => writeCardList([{ ...card, variant, quantity: 1 }]);
    return (
      <ExportSheet
        subtitle={card.name}
        formats={["text"]}
        createText={createText}
        onClose={onClose}
      />
    );
  }
  return (
    <ExportSheet
      subtitle={`${formatCount(ownedQuantity, "copy", "copies")} of this printing`}
      formats={["csv", "text"]}
      createText={(format) => exportCollection(database, { cardId }, format)}
      onClose={onClose}
    />
  );
}
