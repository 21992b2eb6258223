import Bot from "lucide-react-native/icons/bot";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";

import { GradientFill, Icon } from "../../components/ui";
import { usePalette, type ColorRole } from "../../theme";
import type { DraftSeat } from "./draft-session";

export const SEAT_AVATAR_SIZE = 44;

const BOT_COLOR_ROLES: ColorRole[] = ["informative", "positive", "decorative", "premium"];

export function SeatAvatar({ seat }: { seat: DraftSeat }) {
  const palette = usePalette();
  const isBot = seat.botDifficulty !== null;
  const colorRole = BOT_COLOR_ROLES[seat.seatNo % BOT_COLOR_ROLES.length] ?? "brand";
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full"
      style={{
        width: SEAT_AVATAR_SIZE,
        height: SEAT_AVATAR_SIZE,
        backgroundColor: palette[colorRole].container,
      }}
    >
      {!isBot && <GradientFill colors={palette.brand.gradient} />}
      <Icon icon={isBot ? Bot : UserRound} size={22} color={isBot ? colorRole : "white"} />
    </View>
  );
}
