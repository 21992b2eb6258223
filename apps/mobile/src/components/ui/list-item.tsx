import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";

import { usePalette, type ContentColor } from "../../theme";
import { Icon } from "./icon";
import { Text } from "./text";

interface ListItemProps {
  title: string;
  titleColor?: ContentColor;
  /** A string is rendered as a caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it may hold its own controls. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
}

const CONTENT_CLASSES = "min-h-14 flex-1 flex-row items-center gap-3 py-2";

export function ListItem({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  onPressIn,
  onLongPress,
  hasChevron,
  accessibilityLabel,
}: ListItemProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text variant="caption" color="subtle">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {(hasChevron ?? (onPress !== undefined && !trailing)) && (
        <Icon icon={ChevronRight} color="subtle" />
      )}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
          onPressIn={onPressIn}
          onLongPress={onLongPress}
          className={`${CONTENT_CLASSES} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

interface SwitchItemProps extends Pick<ListItemProps, "title" | "subtitle" | "leading"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchItem({ value, onChange, ...itemProps }: SwitchItemProps) {
  const palette = usePalette();
  return (
    <ListItem
      {...itemProps}
      trailing={
        <Switch
          accessibilityLabel={itemProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor="#FFFFFF"
          trackColor={{ false: palette.subtle, true: palette.brand.gradient[0] }}
        />
      }
    />
  );
}
