import { CONDITION_LABELS, CONDITIONS, type Condition } from "@cardloft/rules/collection";
import { View } from "react-native";

import { SegmentedControl, Text } from "../../../components/ui";

const SEGMENTS = CONDITIONS.map((value) => ({
  value,
  label: value,
  accessibilityLabel: CONDITION_LABELS[value],
}));

interface ConditionFieldProps {
  value: Condition;
  onChange: (condition: Condition) => void;
}

export function ConditionField({ value, onChange }: ConditionFieldProps) {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="captionStrong" color="subtle">
        {`Condition: ${CONDITION_LABELS[value]}`}
      </Text>
      <SegmentedControl label="Condition" segments={SEGMENTS} value={value} onChange={onChange} />
    </View>
  );
}
