import { DECK_FORMATS } from "@cardloft/rules/deck";
import { GAMES } from "@cardloft/rules/games";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, type Control } from "react-hook-form";
import { View } from "react-native";

import { Button, Chip, FormTextField, SegmentedControl, Sheet, Text } from "../../components/ui";
import { deckDetailsSchema, FORMAT_LABELS, type DeckDetails } from "./deck-details";

const FORMAT_SEGMENTS = DECK_FORMATS.map((value) => ({ value, label: FORMAT_LABELS[value] }));
const FORMAT_HINTS = {
  standard: "60 or more cards, up to 4 copies of each, and a sideboard of 15.",
  limited: "40 or more cards from a draft or sealed pool.",
  commander: "100 cards in your commander's colours, one of each except basic lands.",
};

interface FieldsProps {
  control: Control<DeckDetails>;
}

export function useDeckDetailsForm(defaultValues: DeckDetails) {
  return useForm({ resolver: zodResolver(deckDetailsSchema), defaultValues });
}

export function NameAndFormatFields({ control, autoFocus }: FieldsProps & { autoFocus?: boolean }) {
  const { field } = useController({ control, name: "format" });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Deck name"
        autoCapitalize="words"
        autoFocus={autoFocus}
        returnKeyType="done"
      />
      <View className="gap-1.5">
        <Text aria-hidden variant="captionStrong" color="subtle">
          Format
        </Text>
        <SegmentedControl
          label="Format"
          segments={FORMAT_SEGMENTS}
          value={field.value}
          onChange={field.onChange}
        />
        <Text variant="caption" color="subtle">
          {FORMAT_HINTS[field.value]}
        </Text>
      </View>
    </>
  );
}

function GameField({ control }: FieldsProps) {
  const { field } = useController({ control, name: "game" });
  return (
    <View role="radiogroup" aria-label="Game" className="gap-1.5">
      <Text aria-hidden variant="captionStrong" color="subtle">
        Game
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {GAMES.filter((game) => game.status !== "planned").map(({ code, name, modules }) => (
          <Chip
            key={code}
            role="radio"
            label={modules.includes("decks") ? name : `${name} (no decks yet)`}
            isSelected={code === field.value}
            isDisabled={!modules.includes("decks")}
            onPress={() => field.onChange(code)}
          />
        ))}
      </View>
    </View>
  );
}

interface DeckDetailsSheetProps {
  mode: "create" | "edit";
  initialDetails: DeckDetails;
  isSubmitting?: boolean;
  onSubmit: (details: DeckDetails) => void;
  onClose: () => void;
}

/** The form for a new or an existing deck. Open while mounted. */
export function DeckDetailsSheet({
  mode,
  initialDetails,
  isSubmitting,
  onSubmit,
  onClose,
}: DeckDetailsSheetProps) {
  const { name, format, game } = initialDetails;
  const { control, handleSubmit } = useDeckDetailsForm({ name, format, game });
  const isNew = mode === "create";
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={isNew ? "New deck" : "Name and format"}
      footer={
        <Button
          label={isNew ? "Create deck" : "Save"}
          isLoading={isSubmitting}
          onPress={() => void handleSubmit((details) => onSubmit(details))()}
        />
      }
    >
      <NameAndFormatFields control={control} autoFocus={isNew} />
      {isNew && <GameField control={control} />}
    </Sheet>
  );
}
