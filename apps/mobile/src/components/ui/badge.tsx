import { Pressable, View } from "react-native";

import { usePalette, type ColorRole } from "../../theme";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  colorRole?: ColorRole;
  /** Makes the badge a button with a 44-point touch target. */
  onPress?: () => void;
  onPressIn?: () => void;
}

/** A small tinted pill that states a fact, such as "Offline" or a price. */
export function Badge({ label, icon, colorRole = "brand", onPress, onPressIn }: BadgeProps) {
  const backgroundColor = usePalette()[colorRole].container;
  const pill = (
    <View
      className="min-h-7 flex-row items-center gap-1 rounded-full px-2.5"
      style={{ backgroundColor }}
    >
      {icon && <Icon icon={icon} size={14} color={colorRole} />}
      <Text variant="label" color={colorRole} isTabular numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      onPressIn={onPressIn}
      className="min-h-11 justify-center active:opacity-70"
    >
      {pill}
    </Pressable>
  );
}
