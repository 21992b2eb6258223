import { View } from "react-native";

import { Chip, Text } from "../../../components/ui";

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled, wrapping row of chips, of which one is selected. */
export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      <Text aria-hidden variant="captionStrong" color="subtle">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {options.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
