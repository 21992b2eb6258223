import { SEAT_COUNT, SEAT_NUMBERS } from "@cardloft/rules/draft";
import Bot from "lucide-react-native/icons/bot";
import Crown from "lucide-react-native/icons/crown";
import { View } from "react-native";

import { Icon, Panel, Text } from "../../../components/ui";
import type { DraftSeat } from "../draft-session";
import { describeOccupant } from "../labels";
import { SEAT_AVATAR_SIZE, SeatAvatar } from "../seat-avatar";

const TABLE_HEIGHT = 252;
const SEAT_WIDTH = 72;
const SEAT_HEIGHT = SEAT_AVATAR_SIZE + 20;
/** Horizontal radius of the seats' ellipse, as a percentage of the panel's width. */
const RADIUS_PERCENT = 39;
const VERTICAL_RADIUS = (TABLE_HEIGHT - SEAT_HEIGHT) / 2;

interface SeatProps {
  seatNo: number;
  /** Undefined for an open seat. */
  occupant: DraftSeat | undefined;
  ownSeatNo: number;
  isHost: boolean;
}

/** The user's seat is at the bottom and the others follow clockwise, so the next is on its left. */
function Seat({ seatNo, occupant, ownSeatNo, isHost }: SeatProps) {
  const angle = (2 * Math.PI * (seatNo - ownSeatNo)) / SEAT_COUNT;
  const description = occupant ? describeOccupant(occupant) : `Seat ${seatNo}: Open`;
  return (
    <View
      accessible
      role="img"
      aria-label={isHost ? `${description}, host` : description}
      className="absolute items-center gap-0.5"
      style={{
        width: SEAT_WIDTH,
        marginLeft: -SEAT_WIDTH / 2,
        left: `${50 - RADIUS_PERCENT * Math.sin(angle)}%`,
        top: VERTICAL_RADIUS * (1 + Math.cos(angle)),
      }}
    >
      {occupant ? (
        <SeatAvatar seat={occupant} />
      ) : (
        <View
          className="items-center justify-center rounded-full border-2 border-dashed border-border"
          style={{ width: SEAT_AVATAR_SIZE, height: SEAT_AVATAR_SIZE }}
        >
          <Icon icon={Bot} color="subtle" />
        </View>
      )}
      {isHost && (
        <View className="absolute -top-1 right-2 rounded-full bg-premium-container p-1">
          <Icon icon={Crown} size={12} color="premium" />
        </View>
      )}
      <Text variant="label" color="subtle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {seatNo}
        </Text>{" "}
        {occupant?.name ?? "Open"}
      </Text>
    </View>
  );
}

interface SeatTableProps {
  /** The occupied seats. */
  seats: DraftSeat[];
  ownSeatNo: number;
  hostSeatNo?: number;
  title: string;
  caption: string;
}

export function SeatTable({ seats, ownSeatNo, hostSeatNo, title, caption }: SeatTableProps) {
  return (
    <Panel className="px-2 py-4">
      <View className="items-center justify-center" style={{ height: TABLE_HEIGHT }}>
        <View
          className="mb-4 h-[96px] w-[48%] items-center justify-center bg-brand-container"
          style={{ borderRadius: "50%" }}
        >
          <Text variant="headline" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="label" color="subtle" maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        </View>
        {SEAT_NUMBERS.map((seatNo) => (
          <Seat
            key={seatNo}
            seatNo={seatNo}
            occupant={seats.find((seat) => seat.seatNo === seatNo)}
            ownSeatNo={ownSeatNo}
            isHost={seatNo === hostSeatNo}
          />
        ))}
      </View>
    </Panel>
  );
}
