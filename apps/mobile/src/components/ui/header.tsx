import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

/** Returns to the previous screen, or to Home when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

const HEADER_CLASSES = "min-h-14 flex-row items-center gap-2 px-4 py-2";

interface TabHeaderProps {
  title: string;
  /** Right-aligned icon buttons and badges. */
  children?: ReactNode;
}

/** The title of a tab's root screen. It is large already, so it ignores the system font size. */
export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <View className={HEADER_CLASSES}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="flex-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface BackHeaderProps extends TabHeaderProps {
  subtitle?: string;
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, onBack = navigateBack, children }: BackHeaderProps) {
  return (
    <View className={HEADER_CLASSES}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <View className="flex-1 pl-1">
        <Text role="heading" variant="headline" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="subtle" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
