import { View } from "react-native";

import type { User } from "../../api";
import { GradientFill, Text } from "../../components/ui";
import { usePalette } from "../../theme";

export function Avatar({ user, size }: { user: User; size: number }) {
  const [initial = ""] = user.displayName || user.email;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <GradientFill colors={usePalette().decorative.gradient} borderRadius={size / 2} />
      <Text variant={size > 48 ? "title" : "headline"} color="white" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
