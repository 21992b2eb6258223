import type { Card } from "@cardloft/rules/cards";
import { MAX_CARD_COUNT, sumCounts, type DeckZone } from "@cardloft/rules/deck";
import Plus from "lucide-react-native/icons/plus";
import { useStore } from "zustand";

import { IconButton, Stepper } from "../../../components/ui";
import type { DeckEditor } from "./deck-editor";
import { findCardTarget, stepCopies } from "./entry-commands";

interface CardStepperProps {
  editor: DeckEditor;
  card: Card;
  zone: DeckZone;
  /** Shows only an add button while the zone has no copy. */
  isCollapsible?: boolean;
}

/** Counts and changes the copies of `card` in `zone`, whatever their printings. */
export function CardStepper({ editor, card, zone, isCollapsible = false }: CardStepperProps) {
  const count = useStore(editor, ({ deck }) =>
    sumCounts(
      deck.entries.filter((entry) => entry.zone === zone && entry.card?.name === card.name),
    ),
  );
  const stepCount = (difference: -1 | 1) =>
    stepCopies(editor, findCardTarget(editor.getState().deck.entries, card, zone), difference);
  if (isCollapsible && count === 0) {
    return (
      <IconButton
        icon={Plus}
        label={`Add ${card.name}`}
        variant="tonal"
        onPress={() => stepCount(1)}
      />
    );
  }
  return <Stepper label={card.name} value={count} maximum={MAX_CARD_COUNT} onStep={stepCount} />;
}
