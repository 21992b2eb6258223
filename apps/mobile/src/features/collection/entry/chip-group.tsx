import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../../components/ui";

interface ChipGroupProps {
  label: string;
  /** `radiogroup` when exactly one chip is selected. */
  role?: "group" | "radiogroup";
  children: ReactNode;
}

/** A labelled, wrapping row of chips. */
export function ChipGroup({ label, role = "group", children }: ChipGroupProps) {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="captionStrong" color="subtle">
        {label}
      </Text>
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  );
}
