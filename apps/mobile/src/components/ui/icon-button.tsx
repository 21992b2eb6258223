import { Pressable, View } from "react-native";

import type { ContentColor } from "../../theme";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

const VARIANT_CLASSES = {
  outlined: "border border-border bg-panel",
  tonal: "bg-brand-container",
  plain: "",
};

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ContentColor;
  isDisabled?: boolean;
  /** Shown at the corner when above 0, such as the number of active filters. */
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  color = "brand",
  isDisabled = false,
  badgeCount = 0,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} active` : label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]} ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon icon={icon} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-0.5 -top-0.5 min-w-[18px] items-center rounded-full bg-premium-container px-1 py-0.5">
          <Text variant="tiny" color="premium" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
