import type { Card, GameCode } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { formatInteger } from "../../components/format";
import { IconButton } from "../../components/ui";
import { CardRow, CardSearchSheet, type CardSearchLimits } from "../card-search";
import { describePrinting } from "../collection";
import { ConfirmSheet } from "./confirm-sheet";
import type { Copies, ScanSession } from "./use-scan-session";

interface ResultRowProps {
  card: Card;
  /** Copies of any printing of `card` that were added since the screen opened. */
  addedQuantity: number;
  onEdit: (card: Card) => void;
  onAdd: (card: Card) => void;
}

function ResultRow({ card, addedQuantity, onEdit, onAdd }: ResultRowProps) {
  const isAdded = addedQuantity > 0;
  return (
    <CardRow
      card={card}
      note={isAdded ? `${formatInteger(addedQuantity)} added` : describePrinting(card)}
      noteColor={isAdded ? "positive" : "subtle"}
      onPress={() => onEdit(card)}
      trailing={
        <IconButton
          icon={Plus}
          label={`Add ${card.name}`}
          variant="tonal"
          onPress={() => onAdd(card)}
        />
      }
    />
  );
}

export function getSearchLimits(game: GameCode, lockedSetId: string | null): CardSearchLimits {
  return { scope: { game, includeAllCards: true, setId: lockedSetId ?? undefined } };
}

interface ManualSearchSheetProps {
  game: GameCode;
  lockedSetId: string | null;
  session: ScanSession;
  onClose: () => void;
}

/** Adds cards by search instead of by camera. It is open while mounted. */
export function ManualSearchSheet({ game, lockedSetId, session, onClose }: ManualSearchSheetProps) {
  const { additions, createCopies, addCopies } = session;
  const [editedCopies, setEditedCopies] = useState<Copies | null>(null);
  const editCard = (card: Card) => setEditedCopies(createCopies(card));
  const addCard = (card: Card) => void addCopies(createCopies(card));

  async function confirmCopies(copies: Copies) {
    if (await addCopies(copies)) {
      setEditedCopies(null);
    }
  }

  return (
    <>
      <CardSearchSheet
        isOpen
        onClose={onClose}
        title="Search cards"
        subtitle={lockedSetId === null ? undefined : "In the locked set only"}
        {...getSearchLimits(game, lockedSetId)}
        renderCard={(card) => (
          <ResultRow
            card={card}
            addedQuantity={sumQuantities(
              additions.filter((addition) => addition.card.oracleId === card.oracleId),
            )}
            onEdit={editCard}
            onAdd={addCard}
          />
        )}
      />
      {editedCopies && (
        <ConfirmSheet
          initialCopies={editedCopies}
          onConfirm={(copies) => void confirmCopies(copies)}
          onClose={() => setEditedCopies(null)}
        />
      )}
    </>
  );
}
