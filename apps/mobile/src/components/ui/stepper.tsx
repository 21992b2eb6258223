import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

interface StepperProps {
  /** What is counted. The buttons are named "Decrease `label`" and "Increase `label`". */
  label: string;
  value: number;
  /** Receives a difference, so that taps between two renders are all counted. */
  onStep: (difference: -1 | 1) => void;
  minimum?: number;
  maximum?: number;
}

export function Stepper({ label, value, onStep, minimum = 0, maximum = Infinity }: StepperProps) {
  return (
    <View className="flex-row items-center rounded-full bg-brand-container">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        variant="plain"
        isDisabled={value <= minimum}
        onPress={() => onStep(-1)}
      />
      <Text variant="bodyStrong" color="brand" isTabular className="min-w-5 text-center">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant="plain"
        isDisabled={value >= maximum}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
