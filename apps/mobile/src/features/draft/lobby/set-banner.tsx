import type { CardSet } from "@cardloft/rules/cards";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Pressable, useWindowDimensions, View } from "react-native";

import { CardArt, describeSet, getSetPalette } from "../../../components/card";
import { Icon, Text } from "../../../components/ui";

/** From this window height on, in points, the banner has room for more of its art. */
const TALL_WINDOW_HEIGHT = 800;

/** The chosen set on its landscape. Pressing it changes the set. */
export function SetBanner({ set, onPress }: { set: CardSet; onPress: () => void }) {
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <Pressable
      role="button"
      aria-label={`Set: ${set.name}. Change set`}
      onPress={onPress}
      className="justify-end overflow-hidden rounded-panel active:opacity-80"
      style={{ minHeight: isTall ? 148 : 96 }}
    >
      <CardArt seed={set.name} palette={getSetPalette(set)} aspectRatio={isTall ? 2.5 : 3.4} />
      <View className="flex-row items-center gap-3 bg-[#130F22B8] px-4 py-2">
        <View className="flex-1">
          <Text variant="headline" color="white" numberOfLines={2}>
            {set.name}
          </Text>
          <Text variant="caption" color="white">
            {describeSet(set)}
            {set.isSample && " · Sample"}
          </Text>
        </View>
        <Icon icon={ChevronDown} color="white" />
      </View>
    </Pressable>
  );
}
