import type { GameCode } from "@cardloft/rules/cards";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { IconButton, showToast } from "../../components/ui";
import { CardRow, CardSearchSheet } from "../card-search";
import { describeCopies, describePrinting } from "../collection";
import { ConfirmSheet } from "./confirm-sheet";
import type { Copies, ScanSession } from "./use-scan-session";

interface ManualSearchSheetProps {
  game: GameCode;
  lockedSetId: string | null;
  session: ScanSession;
  onClose: () => void;
}

/** Adds cards by search instead of by camera. It is open while mounted. */
export function ManualSearchSheet({ game, lockedSetId, session, onClose }: ManualSearchSheetProps) {
  const { createCopies, addCopies } = session;
  const [editedCopies, setEditedCopies] = useState<Copies | null>(null);

  async function addWithToast(copies: Copies) {
    if (await addCopies(copies)) {
      setEditedCopies(null);
      showToast(`Added ${describeCopies(copies.quantity, copies.card)}`);
    }
  }

  return (
    <>
      <CardSearchSheet
        isOpen
        onClose={onClose}
        title="Search cards"
        subtitle={lockedSetId === null ? undefined : "In the locked set only"}
        scope={{ game, includeAllCards: true, setId: lockedSetId ?? undefined }}
        renderCard={(card) => (
          <CardRow
            card={card}
            note={describePrinting(card)}
            onPress={() => setEditedCopies(createCopies(card))}
            trailing={
              <IconButton
                icon={Plus}
                label={`Add ${card.name}`}
                variant="tonal"
                onPress={() => void addWithToast(createCopies(card))}
              />
            }
          />
        )}
      />
      {editedCopies && (
        <ConfirmSheet
          initialCopies={editedCopies}
          onConfirm={(copies) => void addWithToast(copies)}
          onClose={() => setEditedCopies(null)}
        />
      )}
    </>
  );
}
