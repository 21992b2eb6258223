import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface SectionTitleProps {
  title: string;
  /** Right-aligned note, such as a count. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionTitle({ title, detail, leading, trailing }: SectionTitleProps) {
  return (
    <View className="flex-row items-center gap-2 pt-2">
      {leading}
      <Text role="heading" variant="headline" className="flex-1">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="subtle" isTabular>
          {detail}
        </Text>
      )}
      {trailing}
    </View>
  );
}
