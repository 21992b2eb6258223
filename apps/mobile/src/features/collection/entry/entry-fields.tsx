import type { Card, GameCode } from "@cardloft/rules/cards";
import {
  LANGUAGE_LABELS,
  LANGUAGES,
  MAX_ENTRY_QUANTITY,
  type Language,
} from "@cardloft/rules/collection";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Controller, useController, type Control } from "react-hook-form";
import { View } from "react-native";

import {
  Chip,
  FormTextField,
  IconButton,
  ListItem,
  ListPanel,
  Sheet,
  SwitchItem,
} from "../../../components/ui";
import { useBinders } from "../hooks/use-collection-data";
import { ChoiceGroup } from "./choice-group";
import { ConditionField } from "./condition-field";
import type { EntryFormInput, EntryFormOutput } from "./entry-form";
import { VariantField } from "./variant-field";

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_LABELS[value] }));
const BINDER_SUGGESTION_COUNT = 4;
const FLAG_TEXTS = {
  isProxy: { title: "Proxy", subtitle: "Adds nothing to the value" },
  isVirtual: { title: "Virtual", subtitle: "Left out of value and set progress" },
};

interface FieldProps {
  control: Control<EntryFormInput, unknown, EntryFormOutput>;
}

function QuantityField({ control, minimum }: FieldProps & { minimum: number }) {
  const { field } = useController({ control, name: "quantity" });
  const quantity = Number.parseInt(field.value, 10) || 0;
  const setQuantity = (value: number) => field.onChange(String(value));
  return (
    <FormTextField
      control={control}
      name="quantity"
      label="Quantity"
      keyboardType="number-pad"
      selectTextOnFocus
      trailing={
        <>
          <IconButton
            icon={Minus}
            label="Decrease quantity"
            variant="plain"
            isDisabled={quantity <= minimum}
            onPress={() => setQuantity(quantity - 1)}
          />
          <IconButton
            icon={Plus}
            label="Increase quantity"
            variant="plain"
            isDisabled={quantity >= MAX_ENTRY_QUANTITY}
            onPress={() => setQuantity(quantity + 1)}
          />
        </>
      }
    />
  );
}

function BinderField({ control, game }: FieldProps & { game: GameCode }) {
  const { field } = useController({ control, name: "binder" });
  const { data: binders = [] } = useBinders(game);
  const suggestions = binders
    .filter(
      (binder) =>
        binder !== field.value && binder.toLowerCase().includes(field.value.toLowerCase()),
    )
    .slice(0, BINDER_SUGGESTION_COUNT);
  return (
    <View className="gap-1.5">
      <FormTextField
        control={control}
        name="binder"
        label="Binder"
        placeholder="Where you keep it"
      />
      <View className="flex-row flex-wrap gap-1.5">
        {suggestions.map((binder) => (
          <Chip
            key={binder}
            label={binder}
            isSelected={false}
            onPress={() => field.onChange(binder)}
          />
        ))}
      </View>
    </View>
  );
}

function LanguageItem({ control }: FieldProps) {
  const { field } = useController({ control, name: "language" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectLanguage = (language: Language) => {
    setIsPickerOpen(false);
    field.onChange(language);
  };
  return (
    <>
      <ListItem
        title="Language"
        subtitle={LANGUAGE_LABELS[field.value]}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title="Language">
        <ChoiceGroup
          label="Printed in"
          options={LANGUAGE_OPTIONS}
          value={field.value}
          onChange={selectLanguage}
        />
      </Sheet>
    </>
  );
}

function FlagItem({ control, name }: FieldProps & { name: keyof typeof FLAG_TEXTS }) {
  const { field } = useController({ control, name });
  return <SwitchItem {...FLAG_TEXTS[name]} value={field.value} onChange={field.onChange} />;
}

interface EntryFieldsProps extends FieldProps {
  game: GameCode;
  /** Null when the catalog lacks the card, whose variants are then unknown. */
  card: Card | null;
  minimumQuantity: number;
  /** Only a virtual entry offers the switch, so that it can become a real one. */
  hasVirtualSwitch: boolean;
}

export function EntryFields({
  control,
  game,
  card,
  minimumQuantity,
  hasVirtualSwitch,
}: EntryFieldsProps) {
  return (
    <>
      {card && (
        <Controller
          control={control}
          name="variant"
          render={({ field }) => (
            <VariantField card={card} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <QuantityField control={control} minimum={minimumQuantity} />
      <Controller
        control={control}
        name="condition"
        render={({ field }) => <ConditionField value={field.value} onChange={field.onChange} />}
      />
      <BinderField control={control} game={game} />
      <FormTextField control={control} name="notes" label="Notes" multiline />
      <ListPanel>
        <LanguageItem control={control} />
        <FlagItem control={control} name="isProxy" />
        {hasVirtualSwitch && <FlagItem control={control} name="isVirtual" />}
      </ListPanel>
    </>
  );
}
