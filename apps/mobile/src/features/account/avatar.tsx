import { View } from "react-native";

import type { User } from "../../api";
import { Text } from "../../components/ui";
import { getGradientStyle, usePalette } from "../../theme";

export function Avatar({ user, size }: { user: User; size: number }) {
  const [initial = ""] = user.displayName || user.email;
  const { gradient } = usePalette().decorative;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, ...getGradientStyle(gradient) }}
    >
      <Text variant={size > 48 ? "title" : "headline"} color="white" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
