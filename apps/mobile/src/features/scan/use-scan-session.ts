import { VARIANTS, type Card, type Variant } from "@cardloft/rules/cards";
import { CONDITIONS, DEFAULT_ENTRY_ATTRIBUTES, type Condition } from "@cardloft/rules/collection";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { z } from "zod";

import { useHaptics, useServices, useStoredValue, type StoredValue } from "../../services";
import { describeCopies, useAddCopies, useUndoChanges, type QuantityChange } from "../collection";

/** What one confirmation adds to the collection. */
export interface Copies {
  card: Card;
  variant: Variant;
  condition: Condition;
  quantity: number;
}

export interface Addition extends Copies {
  id: string;
  changes: QuantityChange[];
}

const LAST_CHOICES: StoredValue<Pick<Copies, "variant" | "condition">> = {
  key: "scan.lastChoices",
  schema: z.object({ variant: z.enum(VARIANTS), condition: z.enum(CONDITIONS) }),
  defaultValue: { variant: "nonfoil", condition: DEFAULT_ENTRY_ATTRIBUTES.condition },
};

/** Returns `preferredVariant` when `card` was printed in it, or else the card's first variant. */
export function chooseVariant(card: Card, preferredVariant: Variant): Variant {
  return card.variants.includes(preferredVariant) ? preferredVariant : card.variants[0];
}

export type ScanSession = ReturnType<typeof useScanSession>;

/** The additions made since the screen opened, newest first, and the choices to start from. */
export function useScanSession() {
  const { value: lastChoices, setValue: setLastChoices } = useStoredValue(LAST_CHOICES);
  const [additions, setAdditions] = useState<Addition[]>([]);
  const { mutateAsync: saveCopies } = useAddCopies();
  const { mutateAsync: undoChanges } = useUndoChanges();
  const playHaptic = useHaptics();
  const { createId } = useServices();
  /** Objects that were already added or undone, so that a double tap acts once. */
  const [submittedItems] = useState(() => new WeakSet<Copies>());

  /** Runs `write` once per `item`, or again after a failure, which the mutation reports itself. */
  async function submitOnce(item: Copies, write: () => Promise<void>): Promise<boolean> {
    if (submittedItems.has(item)) {
      return false;
    }
    submittedItems.add(item);
    try {
      await write();
      return true;
    } catch {
      submittedItems.delete(item);
      return false;
    }
  }

  /** Returns one copy of `card` in the last chosen variant and condition. */
  const createCopies = (card: Card): Copies => ({
    card,
    variant: chooseVariant(card, lastChoices.variant),
    condition: lastChoices.condition,
    quantity: 1,
  });

  /** Resolves to whether this call added `copies`. */
  const addCopies = (copies: Copies) =>
    submitOnce(copies, async () => {
      const addition = { ...copies, id: createId(), changes: await saveCopies(copies) };
      setAdditions((previous) => [addition, ...previous]);
      // A variant that the card left no choice about says nothing about the next card.
      const isVariantChosen = copies.variant !== chooseVariant(copies.card, lastChoices.variant);
      setLastChoices({
        variant: isVariantChosen ? copies.variant : lastChoices.variant,
        condition: copies.condition,
      });
      playHaptic("success");
      AccessibilityInfo.announceForAccessibility(
        `Added ${describeCopies(copies.quantity, copies.card)}`,
      );
    });

  const undoAddition = (addition: Addition) =>
    void submitOnce(addition, async () => {
      await undoChanges(addition.changes);
      setAdditions((previous) => previous.filter((other) => other !== addition));
    });

  return { additions, createCopies, addCopies, undoAddition };
}
