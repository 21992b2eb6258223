import { MAX_ENTRY_QUANTITY } from "@cardloft/rules/collection";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { CardView } from "../../components/card";
import { Button, ListItem, ListPanel, Sheet, Stepper } from "../../components/ui";
import {
  ConditionField,
  describePrinting,
  PrintingPickerSheet,
  usePrefetchPrintings,
  VariantField,
} from "../collection";
import { chooseVariant, type Copies } from "./use-scan-session";

/** Below this window height, in points, the card is smaller so that the fields need no scrolling. */
const TALL_WINDOW_HEIGHT = 780;

interface ConfirmSheetProps {
  initialCopies: Copies;
  onConfirm: (copies: Copies) => void;
  onClose: () => void;
}

/** Chooses the printing, variant, condition and quantity. It is open while mounted. */
export function ConfirmSheet({ initialCopies, onConfirm, onClose }: ConfirmSheetProps) {
  const [copies, setCopies] = useState(initialCopies);
  const [isChoosingPrinting, setIsChoosingPrinting] = useState(false);
  const prefetchPrintings = usePrefetchPrintings();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const { card, variant, condition, quantity } = copies;

  const stepQuantity = (difference: number) =>
    setCopies((previous) => ({
      ...previous,
      quantity: Math.min(Math.max(previous.quantity + difference, 1), MAX_ENTRY_QUANTITY),
    }));

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={card.faces[0].name}
        subtitle={card.faces[0].typeLine}
        footer={<Button label="Add to collection" icon={Plus} onPress={() => onConfirm(copies)} />}
      >
        <View className="items-center">
          <CardView card={card} variant={variant} width={isTall ? 180 : 104} />
        </View>
        <ListPanel>
          <ListItem
            title={card.setName}
            subtitle={describePrinting(card)}
            accessibilityLabel={`Printing: ${card.setName}, number ${card.collectorNo}`}
            onPressIn={() => prefetchPrintings(card)}
            onPress={() => setIsChoosingPrinting(true)}
          />
          <ListItem
            title="Quantity"
            trailing={
              <Stepper
                label="quantity"
                value={quantity}
                minimum={1}
                maximum={MAX_ENTRY_QUANTITY}
                onStep={stepQuantity}
              />
            }
          />
        </ListPanel>
        <VariantField
          card={card}
          value={variant}
          onChange={(value) => setCopies({ ...copies, variant: value })}
        />
        <ConditionField
          value={condition}
          onChange={(value) => setCopies({ ...copies, condition: value })}
        />
      </Sheet>
      {isChoosingPrinting && (
        <PrintingPickerSheet
          card={card}
          onClose={() => setIsChoosingPrinting(false)}
          onSelect={(printing) =>
            setCopies({ ...copies, card: printing, variant: chooseVariant(printing, variant) })
          }
        />
      )}
    </>
  );
}
