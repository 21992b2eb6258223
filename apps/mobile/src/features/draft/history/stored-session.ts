import { getSeatView } from "@cardloft/rules/draft";

import type { DraftSession } from "../draft-session";
import type { StoredDraft } from "./stored-draft-queries";

export function toDraftSession(storedDraft: StoredDraft): DraftSession {
  const { id, setId, setName, automaticPickIndexes, ownSeatNo, seats, draft, evaluations } =
    storedDraft;
  const base = { id, setId, setName, automaticPickIndexes };
  const evaluatedSeats = seats.flatMap((seat) => {
    const evaluation = evaluations[seat.seatNo - 1];
    return evaluation ? [{ ...seat, evaluation }] : [];
  });
  const ownSeat = evaluatedSeats.find((seat) => seat.seatNo === ownSeatNo);
  return ownSeat
    ? { ...base, status: "finished", seats: evaluatedSeats, ownSeat, draft }
    : { ...base, status: "picking", seats, view: getSeatView(draft, ownSeatNo) };
}
