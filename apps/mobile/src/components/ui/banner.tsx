import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { usePalette, type ColorRole } from "../../theme";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

interface BannerProps {
  message: string;
  icon: IconComponent;
  colorRole?: ColorRole;
  onPress?: () => void;
  /** Details or actions below `message`. */
  children?: ReactNode;
}

const BANNER_CLASSES = "min-h-11 flex-row items-center gap-3 rounded-field px-3.5 py-2.5";

/** An inline, tinted message. */
export function Banner({
  message,
  icon,
  colorRole = "informative",
  onPress,
  children,
}: BannerProps) {
  useAnnouncement(colorRole === "negative" ? message : undefined);
  const style = { backgroundColor: usePalette()[colorRole].container };
  const content = (
    <>
      <Icon icon={icon} size={18} color={colorRole} />
      <View className="flex-1 gap-1">
        <Text variant="captionStrong" color={colorRole}>
          {message}
        </Text>
        {children}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View
        role={colorRole === "negative" ? "alert" : undefined}
        className={BANNER_CLASSES}
        style={style}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${BANNER_CLASSES} active:opacity-70`}
      style={style}
    >
      {content}
      <Icon icon={ChevronRight} size={18} color={colorRole} />
    </Pressable>
  );
}
