import type { BotDifficulty } from "@cardloft/rules/bots";
import { getSeatView } from "@cardloft/rules/draft";

import type { DraftSeat, DraftSession } from "../draft-session";
import { OWN_SEAT_NO, type OfflineDraft } from "./offline-draft-queries";

const SEAT_NAMES = ["You", "Ash", "Briar", "Cove", "Dusk", "Echo", "Flint", "Gale"];

export function listOfflineSeats(difficulty: BotDifficulty): DraftSeat[] {
  return SEAT_NAMES.map((name, seatIndex) => ({
    seatNo: seatIndex + 1,
    name,
    botDifficulty: seatIndex + 1 === OWN_SEAT_NO ? null : difficulty,
  }));
}

export function toDraftSession(offlineDraft: OfflineDraft): DraftSession {
  const { id, setId, setName, difficulty, draft, evaluations } = offlineDraft;
  const seats = listOfflineSeats(difficulty);
  const evaluatedSeats = seats.flatMap((seat) => {
    const evaluation = evaluations[seat.seatNo - 1];
    return evaluation ? [{ ...seat, evaluation }] : [];
  });
  const ownSeat = evaluatedSeats.find((seat) => seat.seatNo === OWN_SEAT_NO);
  return ownSeat
    ? { id, setId, setName, status: "finished", seats: evaluatedSeats, ownSeat, draft }
    : { id, setId, setName, status: "picking", seats, view: getSeatView(draft, OWN_SEAT_NO) };
}
