import Bot from "lucide-react-native/icons/bot";
import UserRound from "lucide-react-native/icons/user-round";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";

import { GradientFill, Icon, type IconComponent } from "../../components/ui";
import { usePalette, type ColorRole } from "../../theme";
import type { DraftSeat } from "./draft-session";

export const SEAT_AVATAR_SIZE = 44;

const BOT_COLOR_ROLES: ColorRole[] = ["informative", "positive", "decorative", "premium"];
const HUMAN_COLOR_ROLES: ColorRole[] = ["informative", "brand", "decorative", "positive"];

interface SeatAvatarProps {
  seat: DraftSeat;
  size?: number;
  /** Replaces the occupant's icon. */
  icon?: IconComponent;
}

function getAppearance({ seatNo, botDifficulty, isDisconnected }: DraftSeat) {
  const getRole = (roles: ColorRole[]) => roles[seatNo % roles.length] ?? "brand";
  if (botDifficulty !== null) {
    return { icon: Bot, colorRole: getRole(BOT_COLOR_ROLES), isFilled: false };
  }
  return isDisconnected
    ? { icon: WifiOff, colorRole: "negative" as const, isFilled: false }
    : { icon: UserRound, colorRole: getRole(HUMAN_COLOR_ROLES), isFilled: true };
}

export function SeatAvatar({ seat, size = SEAT_AVATAR_SIZE, icon }: SeatAvatarProps) {
  const { icon: occupantIcon, colorRole, isFilled } = getAppearance(seat);
  const colors = usePalette()[colorRole];
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors.container }}
    >
      {isFilled && <GradientFill colors={colors.gradient} />}
      <Icon
        icon={icon ?? occupantIcon}
        size={Math.max(14, size / 2)}
        color={isFilled ? "white" : colorRole}
      />
    </View>
  );
}
