import { CardDetailSheet } from "../detail/card-detail-sheet";
import type { CollectionItem } from "../queries/list-queries";

/** Card Detail for a listed item, which supplies its card and variant. */
export function ItemDetailSheet({ item, onClose }: { item: CollectionItem; onClose: () => void }) {
  return (
    <CardDetailSheet
      cardId={item.cardId}
      initialCard={item.card}
      initialVariant={item.variant}
      onClose={onClose}
    />
  );
}
