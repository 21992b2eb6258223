import type { Card } from "@cardloft/rules/cards";
import { canBeCommander, selectCommander, type AvailableDeckEntry } from "@cardloft/rules/deck";
import Check from "lucide-react-native/icons/check";
import Crown from "lucide-react-native/icons/crown";
import { useState } from "react";
import { View } from "react-native";

import {
  Button,
  Divider,
  EmptyState,
  Icon,
  Panel,
  Sheet,
  SheetList,
  Text,
} from "../../../components/ui";
import { CardRow } from "../../card-search";

interface CommanderQuestionProps {
  /** The cards of the list, from which a commander can be chosen. */
  entries: readonly AvailableDeckEntry[];
  commanders: Card[];
  /** False while `commanders` is only inferred. */
  isConfirmed: boolean;
  onConfirm: (commanders: Card[]) => void;
}

function CommanderPicker({
  entries,
  commanders,
  onConfirm,
  onClose,
}: CommanderQuestionProps & { onClose: () => void }) {
  const candidates = [...new Set(entries.map(({ card }) => card).filter(canBeCommander))];
  const toggleCard = (card: Card) =>
    onConfirm(
      commanders.includes(card)
        ? commanders.filter((other) => other !== card)
        : selectCommander(commanders, card),
    );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      size="full"
      title="Choose a commander"
      subtitle="One card, or two partners"
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SheetList
        data={candidates}
        keyExtractor={(card) => card.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: card }) => (
          <CardRow
            card={card}
            {...(commanders.includes(card) && {
              note: "Commander",
              noteColor: "brand",
              trailing: <Icon icon={Check} color="brand" />,
            })}
            onPress={() => toggleCard(card)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Crown}
            title="No legends in this list"
            message="Import it, then search for a commander in the deck."
          />
        }
      />
    </Sheet>
  );
}

function getQuestion(commanders: Card[], isConfirmed: boolean): string {
  if (commanders.length === 0) {
    return "This list has no commander yet";
  }
  if (isConfirmed) {
    return commanders.length === 1 ? "Your commander" : "Your commanders";
  }
  return commanders.length === 1 ? "Is this your commander?" : "Are these your commanders?";
}

/** Asks the user to confirm or choose the commanders of a list that marks none. */
export function CommanderQuestion(props: CommanderQuestionProps) {
  const { commanders, isConfirmed, onConfirm } = props;
  const [isPicking, setIsPicking] = useState(false);
  const hasCommander = commanders.length > 0;
  return (
    <Panel className="gap-1 p-4">
      <Text role="heading" variant="headline">
        {getQuestion(commanders, isConfirmed)}
      </Text>
      {commanders.map((card) => (
        <CardRow key={card.id} card={card} />
      ))}
      <View className="flex-row gap-2 pt-1">
        {hasCommander && !isConfirmed && (
          <Button
            label="Yes"
            icon={Check}
            variant="tonal"
            size="small"
            className="flex-1"
            onPress={() => onConfirm(commanders)}
          />
        )}
        <Button
          label={hasCommander ? "Change" : "Choose from the list"}
          variant="outlined"
          size="small"
          className="flex-1"
          onPress={() => setIsPicking(true)}
        />
      </View>
      {isPicking && <CommanderPicker {...props} onClose={() => setIsPicking(false)} />}
    </Panel>
  );
}
