import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { usePalette } from "../../theme";
import { Text } from "./text";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` when exactly one chip of a group is selected. */
  role?: "checkbox" | "radio";
  isDisabled?: boolean;
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A selectable option, such as a filter value. */
export function Chip({
  label,
  isSelected,
  onPress,
  role = "checkbox",
  isDisabled = false,
  accessibilityLabel = label,
  leading,
  trailing,
}: ChipProps) {
  const palette = usePalette();
  const colorClasses = isSelected ? "border-foreground bg-foreground" : "border-border bg-panel";
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${colorClasses} ${isDisabled ? "opacity-45" : ""}`}
    >
      {leading}
      <Text
        variant="captionStrong"
        numberOfLines={1}
        style={{ color: isSelected ? palette.background : palette.foreground }}
      >
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}
