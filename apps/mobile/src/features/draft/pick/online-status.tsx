import Check from "lucide-react-native/icons/check";
import TimerOff from "lucide-react-native/icons/timer-off";
import { View } from "react-native";

import { Banner, Text } from "../../../components/ui";
import type { DraftSeat, OnlineRound, PickingSession } from "../draft-session";
import { describeOccupant } from "../labels";
import { ReconnectBanner } from "../online/reconnect-banner";
import { SeatAvatar } from "../seat-avatar";

const AVATAR_SIZE = 20;

function describeWaitingSeats(waitingSeats: DraftSeat[], ownSeatNo: number): string {
  const isOwnPickOpen = waitingSeats.some((seat) => seat.seatNo === ownSeatNo);
  const firstName = isOwnPickOpen ? "you" : waitingSeats[0]?.name;
  if (firstName === undefined) {
    return "Passing packs";
  }
  return `Waiting for ${firstName}${waitingSeats.length > 1 ? ` +${waitingSeats.length - 1}` : ""}`;
}

function SeatStatus({ seat, isWaiting }: { seat: DraftSeat; isWaiting: boolean }) {
  const isHuman = seat.botDifficulty === null;
  const progress = isWaiting ? ", yet to pick" : ", picked";
  return (
    <View accessible role="img" aria-label={`${describeOccupant(seat)}${isHuman ? progress : ""}`}>
      <SeatAvatar seat={seat} size={AVATAR_SIZE} icon={isHuman && !isWaiting ? Check : undefined} />
    </View>
  );
}

/** The seats with their progress, and a banner for a lost connection or an automatic pick. */
export function OnlineStatus({ session, round }: { session: PickingSession; round: OnlineRound }) {
  const { seats, view, automaticPickIndexes } = session;
  const waitingSeats = seats.filter((seat) => round.waitingSeatNos.includes(seat.seatNo));
  const automaticCard = automaticPickIndexes.includes(view.pool.length - 1) && view.pool.at(-1);
  return (
    <>
      <View className="flex-row items-center gap-0.5">
        {seats.map((seat) => (
          <SeatStatus key={seat.seatNo} seat={seat} isWaiting={waitingSeats.includes(seat)} />
        ))}
        <Text
          variant="label"
          color="brand"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="flex-1 text-right"
        >
          {describeWaitingSeats(waitingSeats, round.ownSeatNo)}
        </Text>
      </View>
      {round.isReconnecting && <ReconnectBanner />}
      {!round.isReconnecting && automaticCard && (
        <Banner
          icon={TimerOff}
          colorRole="warning"
          message={`Auto-picked ${automaticCard.faces[0].name}`}
        />
      )}
    </>
  );
}
