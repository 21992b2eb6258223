import type { Card, GameCode } from "@cardloft/rules/cards";
import type { EntryAttributes } from "@cardloft/rules/collection";
import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { CardThumbnail } from "../../../components/card";
import {
  Button,
  IconButton,
  ListItem,
  ListPanel,
  Sheet,
  SheetScrollView,
  useConfirmation,
} from "../../../components/ui";
import { describePrinting } from "../labels";
import { EntryFields } from "./entry-fields";
import { createEntrySchema, type EntryFormOutput } from "./entry-form";
import { PrintingPickerSheet, usePrefetchPrintings } from "./printing-picker-sheet";

interface EntrySheetProps {
  game: GameCode;
  cardName: string;
  /** Null when the catalog lacks the card. */
  card: Card | null;
  initialValues: EntryAttributes & { quantity: number };
  isSaving: boolean;
  /** `card` is the printing that the user chose. The owner closes the sheet when the save succeeds. */
  onSave: (values: EntryFormOutput, card: Card | null) => void;
  /** Given for an existing entry. */
  onDelete?: () => void;
  onClose: () => void;
}

/** The form that adds copies or edits an entry. It is open while mounted. */
export function EntrySheet(props: EntrySheetProps) {
  const { initialValues, onSave, onDelete, onClose } = props;
  const [card, setCard] = useState(props.card);
  const [isPickingPrinting, setIsPickingPrinting] = useState(false);
  const prefetchPrintings = usePrefetchPrintings();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestConfirmation = useConfirmation();
  const minimumQuantity = onDelete ? 0 : 1;
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(createEntrySchema(minimumQuantity)),
    defaultValues: { ...initialValues, quantity: String(initialValues.quantity) },
  });

  // A swipe has already dismissed the sheet, so it is hidden during the question and then reopened.
  const closeUnlessTextChanged = async () => {
    const { binder, notes } = getValues();
    const hasTypedText = binder !== initialValues.binder || notes !== initialValues.notes;
    setIsConfirmingClose(hasTypedText);
    const question = {
      title: "Discard your changes?",
      message: "What you typed has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    };
    if (!hasTypedText || (await requestConfirmation(question))) {
      onClose();
    } else {
      setIsConfirmingClose(false);
    }
  };
  const selectPrinting = (printing: Card) => {
    setCard(printing);
    if (!printing.variants.includes(getValues("variant"))) {
      setValue("variant", printing.variants[0]);
    }
  };

  return (
    <>
      <Sheet
        isOpen={!isConfirmingClose}
        onClose={() => void closeUnlessTextChanged()}
        title={onDelete ? "Edit copies" : "Add copies"}
        subtitle={props.cardName}
        size="full"
        headerActions={
          onDelete && (
            <IconButton icon={Trash} label="Delete copies" color="negative" onPress={onDelete} />
          )
        }
        footer={
          <Button
            label={onDelete ? "Save" : "Add to collection"}
            isLoading={props.isSaving}
            onPress={() => void handleSubmit((values) => onSave(values, card))()}
          />
        }
      >
        <SheetScrollView>
          {card && (
            <ListPanel>
              <ListItem
                title={card.setName}
                subtitle={describePrinting(card)}
                accessibilityLabel={`Printing: ${card.setName} ${card.collectorNo}`}
                leading={<CardThumbnail card={card} />}
                onPressIn={() => prefetchPrintings(card)}
                onPress={() => setIsPickingPrinting(true)}
              />
            </ListPanel>
          )}
          <EntryFields
            control={control}
            game={props.game}
            card={card}
            minimumQuantity={minimumQuantity}
            hasVirtualSwitch={initialValues.isVirtual}
          />
        </SheetScrollView>
      </Sheet>
      {isPickingPrinting && card && (
        <PrintingPickerSheet
          card={card}
          onClose={() => setIsPickingPrinting(false)}
          onSelect={selectPrinting}
        />
      )}
    </>
  );
}
