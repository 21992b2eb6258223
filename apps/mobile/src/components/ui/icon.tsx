import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { getContentColor, usePalette, type ColorRole, type ContentColor } from "../../theme";

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ContentColor;
}

export function Icon({ icon: Glyph, size = 20, color = "foreground" }: IconProps) {
  const palette = usePalette();
  return <Glyph size={size} color={getContentColor(palette, color)} style={styles.icon} />;
}

interface IconBadgeProps {
  icon: IconComponent;
  colorRole?: ColorRole;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconBadge({ icon, colorRole = "brand", size = 44 }: IconBadgeProps) {
  const backgroundColor = usePalette()[colorRole].container;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.34, backgroundColor }}
    >
      <Icon icon={icon} size={size / 2} color={colorRole} />
    </View>
  );
}

/** The defaults of a `View`, so that an icon is laid out and stacked like one. */
const styles = StyleSheet.create({ icon: { position: "relative", flexShrink: 0 } });
