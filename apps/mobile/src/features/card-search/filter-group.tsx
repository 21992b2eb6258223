import { View } from "react-native";

import { ManaSymbol } from "../../components/card";
import { Chip, Text } from "../../components/ui";

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

interface FilterGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  values: Value[];
  onChange: (values: Value[]) => void;
  hasManaSymbols?: boolean;
}

/** A labelled group of chips, of which any number can be selected. */
export function FilterGroup<Value extends string | number>(props: FilterGroupProps<Value>) {
  const { label, options, values, onChange, hasManaSymbols = false } = props;
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text variant="captionStrong" color="subtle">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            leading={hasManaSymbols && <ManaSymbol symbol={String(option.value)} />}
            isSelected={values.includes(option.value)}
            onPress={() => onChange(toggleValue(values, option.value))}
          />
        ))}
      </View>
    </View>
  );
}
