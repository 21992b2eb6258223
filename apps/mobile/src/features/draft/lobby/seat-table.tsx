import { SEAT_COUNT } from "@cardloft/rules/draft";
import { View } from "react-native";

import { Panel, Text } from "../../../components/ui";
import type { DraftSeat } from "../draft-session";
import { SEAT_AVATAR_SIZE, SeatAvatar } from "../seat-avatar";

const TABLE_HEIGHT = 252;
const SEAT_WIDTH = 72;
const SEAT_HEIGHT = SEAT_AVATAR_SIZE + 20;
/** Horizontal radius of the seats' ellipse, as a percentage of the panel's width. */
const RADIUS_PERCENT = 39;
const VERTICAL_RADIUS = (TABLE_HEIGHT - SEAT_HEIGHT) / 2;

/** Seat 1 is at the bottom and the others follow clockwise, so seat 2 is on its left. */
function Seat({ seat }: { seat: DraftSeat }) {
  const angle = (2 * Math.PI * (seat.seatNo - 1)) / SEAT_COUNT;
  const occupant = seat.botDifficulty ? `${seat.name}, ${seat.botDifficulty} bot` : seat.name;
  return (
    <View
      accessible
      role="img"
      aria-label={`Seat ${seat.seatNo}: ${occupant}`}
      className="absolute items-center gap-0.5"
      style={{
        width: SEAT_WIDTH,
        marginLeft: -SEAT_WIDTH / 2,
        left: `${50 - RADIUS_PERCENT * Math.sin(angle)}%`,
        top: VERTICAL_RADIUS * (1 + Math.cos(angle)),
      }}
    >
      <SeatAvatar seat={seat} />
      <Text variant="label" color="subtle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {seat.seatNo}
        </Text>{" "}
        {seat.name}
      </Text>
    </View>
  );
}

interface SeatTableProps {
  seats: DraftSeat[];
  title: string;
  caption: string;
}

export function SeatTable({ seats, title, caption }: SeatTableProps) {
  return (
    <Panel className="px-2 py-4">
      <View className="items-center justify-center" style={{ height: TABLE_HEIGHT }}>
        <View className="mb-3 h-[84px] w-[44%] items-center justify-center rounded-full bg-brand-container">
          <Text variant="headline" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="label" color="subtle" maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        </View>
        {seats.map((seat) => (
          <Seat key={seat.seatNo} seat={seat} />
        ))}
      </View>
    </Panel>
  );
}
