import Bot from "lucide-react-native/icons/bot";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";

import { Icon, Text, type IconComponent } from "../../components/ui";
import { getGradientStyle, usePalette, type ColorRole } from "../../theme";
import type { DraftSeat } from "./draft-session";

export const SEAT_AVATAR_SIZE = 44;

const BOT_COLOR_ROLES: ColorRole[] = ["informative", "positive", "decorative", "premium"];
const HUMAN_COLOR_ROLES: ColorRole[] = ["informative", "brand", "decorative", "positive"];

interface SeatAvatarProps {
  seat: DraftSeat;
  size?: number;
  /** Replaces the occupant's icon or initial. */
  icon?: IconComponent;
}

function getAppearance({ seatNo, botDifficulty, isDisconnected }: DraftSeat) {
  const getRole = (roles: ColorRole[]) => roles[seatNo % roles.length] ?? "brand";
  if (botDifficulty !== null) {
    return { occupantIcon: Bot, colorRole: getRole(BOT_COLOR_ROLES) };
  }
  return isDisconnected
    ? { occupantIcon: WifiOff, colorRole: "negative" as const }
    : { occupantIcon: null, colorRole: getRole(HUMAN_COLOR_ROLES) };
}

/** A connected human is an initial on a gradient. Bots and disconnected humans are icons. */
export function SeatAvatar({ seat, size = SEAT_AVATAR_SIZE, icon }: SeatAvatarProps) {
  const { occupantIcon, colorRole } = getAppearance(seat);
  const colors = usePalette()[colorRole];
  const isFilled = occupantIcon === null;
  const shownIcon = icon ?? occupantIcon;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: colors.container,
        ...(isFilled && getGradientStyle(colors.gradient)),
      }}
    >
      {shownIcon ? (
        <Icon
          icon={shownIcon}
          size={Math.max(14, size / 2)}
          color={isFilled ? "white" : colorRole}
        />
      ) : (
        <Text
          variant={size < SEAT_AVATAR_SIZE ? "tiny" : "headline"}
          color="white"
          allowFontScaling={false}
        >
          {[...seat.name][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
