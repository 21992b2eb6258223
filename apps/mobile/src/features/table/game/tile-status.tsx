import {
  findLoss,
  getCounterKey,
  getCounterValue,
  getMaxCommanderDamage,
  listPlayerCounters,
  type TableMode,
  type TablePlayer,
} from "@cardloft/rules/table";
import { View, type ViewStyle } from "react-native";
import { Pressable } from "react-native-gesture-handler";

import { Icon, Text, type IconComponent } from "../../../components/ui";
import { getGradientStyle, usePalette } from "../../../theme";
import { describeLoss } from "../table-text";
import { COUNTER_ICONS } from "./counter-icons";

/** Width in points of a chip with two digits, including its gap. */
const CHIP_WIDTH = 52;
/** Text on a tile scales less than elsewhere, because the tile cannot grow. */
export const MAX_TILE_FONT_SCALE = 1.15;

const BUTTON_STYLE: ViewStyle = {
  position: "absolute",
  bottom: 0,
  alignSelf: "center",
  minWidth: 64,
  maxWidth: "100%",
  minHeight: 44,
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: 4,
  paddingHorizontal: 8,
  paddingVertical: 6,
};

interface StatusChip {
  key: string;
  icon?: IconComponent;
  text: string;
}

function listChips(player: TablePlayer, mode: TableMode): StatusChip[] {
  const counterChips = listPlayerCounters(player, mode)
    .filter((counter) => getCounterValue(player, counter) > 0)
    .map((counter) => ({
      key: getCounterKey(counter),
      icon: COUNTER_ICONS[counter.kind],
      text: String(getCounterValue(player, counter)),
    }));
  if (mode === "commander") {
    const text = String(getMaxCommanderDamage(player));
    return [{ key: "damage", icon: COUNTER_ICONS.commanderDamage, text }, ...counterChips];
  }
  return counterChips.length > 0 ? counterChips : [{ key: "none", text: "Counters" }];
}

function limitChips(chips: StatusChip[], tileWidth: number): StatusChip[] {
  const maxCount = Math.max(2, Math.floor(tileWidth / CHIP_WIDTH));
  if (chips.length <= maxCount) {
    return chips;
  }
  const hiddenCount = chips.length - (maxCount - 1);
  return [...chips.slice(0, maxCount - 1), { key: "hidden", text: `+${hiddenCount}` }];
}

interface TileStatusProps {
  player: TablePlayer;
  mode: TableMode;
  tileWidth: number;
  onPress: () => void;
}

/**
 * The button at the foot of a life tile. It shows the player's loss, or else their counters. It is
 * gesture-handler's `Pressable`: on Android, a touch on React Native's would also reach the gesture
 * of the life button beneath it.
 */
export function TileStatus({ player, mode, tileWidth, onPress }: TileStatusProps) {
  const { negative } = usePalette();
  const loss = findLoss(player);
  return (
    <Pressable
      role="button"
      // This component does not translate `aria-label` for the native view.
      accessibilityLabel={`Counters of ${player.name}${loss ? `. ${describeLoss(loss)}` : ""}`}
      onPress={onPress}
      style={({ pressed }) => [BUTTON_STYLE, { opacity: pressed ? 0.7 : 1 }]}
    >
      {loss ? (
        <View
          className="min-h-7 shrink justify-center rounded-[14px] px-2.5 py-0.5"
          style={getGradientStyle(negative.gradient)}
        >
          <Text
            variant="label"
            color="white"
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            className="text-center"
          >
            {describeLoss(loss)}
          </Text>
        </View>
      ) : (
        limitChips(listChips(player, mode), tileWidth).map(({ key, icon, text }) => (
          <View
            key={key}
            className="h-7 flex-row items-center gap-1 rounded-full border border-white/20 bg-black/50 px-2"
          >
            {icon && <Icon icon={icon} size={14} color="white" />}
            <Text
              variant="captionStrong"
              color="white"
              isTabular
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {text}
            </Text>
          </View>
        ))
      )}
    </Pressable>
  );
}
