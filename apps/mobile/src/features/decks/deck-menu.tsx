import CopyPlus from "lucide-react-native/icons/copy-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { MenuSheet } from "../../components/ui";
import { applyDeckDetails } from "./deck-details";
import { DeckDetailsSheet } from "./deck-details-sheet";
import type { Deck } from "./deck-queries";
import { ExportSheet } from "./export/export-sheet";

interface DeckMenuProps {
  /** The deck whose menu is open, or null. */
  deck: Deck | null;
  onClose: () => void;
  onUpdate: (deck: Deck) => void;
  onDuplicate: (deck: Deck) => void;
  onDelete: (deck: Deck) => void;
}

/** The actions on a whole deck, and the sheets that they open. */
export function DeckMenu({ deck, onClose, onUpdate, onDuplicate, onDelete }: DeckMenuProps) {
  const [editedDeck, setEditedDeck] = useState<Deck | null>(null);
  const [exportedDeck, setExportedDeck] = useState<Deck | null>(null);
  return (
    <>
      {deck && (
        <MenuSheet
          isOpen
          onClose={onClose}
          title={deck.name}
          actions={[
            { label: "Rename or change format", icon: Pencil, onPress: () => setEditedDeck(deck) },
            { label: "Duplicate", icon: CopyPlus, onPress: () => onDuplicate(deck) },
            { label: "Export", icon: Share, onPress: () => setExportedDeck(deck) },
            { label: "Delete", icon: Trash2, isDestructive: true, onPress: () => onDelete(deck) },
          ]}
        />
      )}
      {editedDeck && (
        <DeckDetailsSheet
          mode="edit"
          initialDetails={editedDeck}
          onClose={() => setEditedDeck(null)}
          onSubmit={(details) => {
            setEditedDeck(null);
            onUpdate(applyDeckDetails(editedDeck, details));
          }}
        />
      )}
      {exportedDeck && <ExportSheet deck={exportedDeck} onClose={() => setExportedDeck(null)} />}
    </>
  );
}
