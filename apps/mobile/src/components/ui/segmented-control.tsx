import { Pressable, View } from "react-native";

import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onPressIn?: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  onPressIn,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-brand-container">
      {segments.map((segment) => (
        <Pressable
          key={segment.value}
          role="tab"
          aria-label={segment.accessibilityLabel ?? segment.label}
          aria-selected={segment.value === value}
          onPress={() => onChange(segment.value)}
          onPressIn={() => onPressIn?.(segment.value)}
          className="min-h-11 flex-auto p-1 active:opacity-70"
        >
          <View
            className={`grow flex-row items-center justify-center gap-1.5 rounded-full px-2 ${segment.value === value ? "bg-panel" : "bg-transparent"}`}
          >
            <Text variant="captionStrong" color="brand" numberOfLines={1} className="shrink">
              {segment.label}
            </Text>
            {segment.icon && <Icon icon={segment.icon} size={15} color="brand" />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}
