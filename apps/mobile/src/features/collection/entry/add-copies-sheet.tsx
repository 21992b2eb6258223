import type { Card, Variant } from "@cardloft/rules/cards";
import { DEFAULT_ENTRY_ATTRIBUTES } from "@cardloft/rules/collection";

import { useAddCopiesWithUndo } from "../hooks/use-entry-mutations";
import { EntrySheet } from "./entry-sheet";

interface AddCopiesSheetProps {
  card: Card;
  variant: Variant;
  /** Receives the printing that was added, which the user can change in the form. */
  onAdded: (card: Card) => void;
  onClose: () => void;
}

export function AddCopiesSheet({ card, variant, onAdded, onClose }: AddCopiesSheetProps) {
  const { mutateOnce: addCopies, isPending } = useAddCopiesWithUndo();
  return (
    <EntrySheet
      game={card.game}
      cardName={card.name}
      card={card}
      initialValues={{ ...DEFAULT_ENTRY_ATTRIBUTES, variant, quantity: 1 }}
      isSaving={isPending}
      onSave={(values, printing) =>
        addCopies(
          { ...values, card: printing ?? card },
          { onSuccess: () => onAdded(printing ?? card) },
        )
      }
      onClose={onClose}
    />
  );
}
