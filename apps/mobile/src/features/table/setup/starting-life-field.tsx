import type { TableSetup } from "@cardloft/rules/table";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

import { Chip, TextField } from "../../../components/ui";
import type { SetupFormValues } from "./setup-form";

const COMMON_STARTING_LIFE_VALUES = ["20", "30", "40"];

export function StartingLifeField({
  control,
}: {
  control: Control<SetupFormValues, unknown, TableSetup>;
}) {
  const { field, fieldState } = useController({ control, name: "startingLife" });
  return (
    <TextField
      label="Starting life"
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      inputMode="numeric"
      maxLength={4}
      selectTextOnFocus
      trailing={
        <View role="radiogroup" aria-label="Common life totals" className="flex-row gap-1 p-1">
          {COMMON_STARTING_LIFE_VALUES.map((life) => (
            <Chip
              key={life}
              role="radio"
              label={life}
              accessibilityLabel={`${life} life`}
              isSelected={field.value === life}
              onPress={() => field.onChange(life)}
            />
          ))}
        </View>
      }
    />
  );
}
