import { MAX_CARD_COUNT } from "@cardloft/rules/deck";
import { useState } from "react";

import { ListItem, Stepper } from "../../../components/ui";
import { CardRow, CardSearchSheet } from "../../card-search";
import { getLineQuantity, type ResolvedLine } from "./resolve-decklist";

/** A misspelt name finds nothing as a whole, but the first letters of its words usually do. */
const WORD_PREFIX_LENGTH = 4;

function getInitialSearchText({ card, reference }: ResolvedLine): string {
  const words = reference.name.replace(/^A-/, "").split(" ").slice(0, 3);
  return card?.name ?? words.map((word) => word.slice(0, WORD_PREFIX_LENGTH)).join(" ");
}

interface FixLineSheetProps {
  line: ResolvedLine;
  onFix: (fixedLine: ResolvedLine) => void;
  onClose: () => void;
}

/** Lets the user choose the card and the count of an unread line. Open while mounted. */
export function FixLineSheet({ line, onFix, onClose }: FixLineSheetProps) {
  const [quantity, setQuantity] = useState(getLineQuantity(line) || 1);
  return (
    <CardSearchSheet
      isOpen
      onClose={onClose}
      title={`Fix line ${line.lineNumber}`}
      subtitle={line.text.slice(0, 80)}
      scope={{ game: "mtg" }}
      initialText={getInitialSearchText(line)}
      header={
        <ListItem
          title="Copies"
          subtitle="Then tap the card that you meant"
          trailing={
            <Stepper
              label="copies"
              value={quantity}
              minimum={1}
              maximum={MAX_CARD_COUNT}
              onStep={(difference) => setQuantity((value) => value + difference)}
            />
          }
        />
      }
      renderCard={(card) => (
        <CardRow card={card} onPress={() => onFix({ ...line, card, quantity })} />
      )}
    />
  );
}
