import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Pressable, View, type ViewStyle } from "react-native";

const PANEL_CLASSES = "rounded-panel border border-border bg-panel";

interface PanelProps {
  children: ReactNode;
  /** Padding and layout. Replaces the default `gap-3 p-4`. */
  className?: string;
  style?: ViewStyle;
  onPress?: () => void;
  onPressIn?: () => void;
  accessibilityLabel?: string;
}

export function Panel({
  children,
  className = "gap-3 p-4",
  style,
  onPress,
  onPressIn,
  accessibilityLabel,
}: PanelProps) {
  if (!onPress) {
    return (
      <View className={`${PANEL_CLASSES} ${className}`} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      onPressIn={onPressIn}
      className={`${PANEL_CLASSES} active:opacity-70 ${className}`}
      style={style}
    >
      {children}
    </Pressable>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A panel of a few rows, with a divider between each two. */
export function ListPanel({ children }: { children: ReactNode }) {
  return (
    <Panel className="px-4 py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Panel>
  );
}
