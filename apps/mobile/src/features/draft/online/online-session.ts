import type { Card } from "@cardloft/rules/cards";
import { getEarlierHolder, getPickIndex } from "@cardloft/rules/draft";

import type { ApiSchemas } from "../../../api";
import type { DraftSeat, PickingSession } from "../draft-session";
import { getBotName, OWN_SEAT_NAME } from "../labels";
import type { ConnectionState } from "./draft-connection";
import type { Pod } from "./draft-endpoints";

export interface SetCards {
  setName: string;
  cardById: Map<string, Card>;
}

function getSeatName({ seatNo, displayName }: ApiSchemas["DraftSeat"], ownSeatNo: number): string {
  if (seatNo === ownSeatNo) {
    return OWN_SEAT_NAME;
  }
  return displayName === undefined ? getBotName(seatNo) : displayName || `Player ${seatNo}`;
}

/** Returns the occupied seats. */
export function listPodSeats(pod: Pod): DraftSeat[] {
  return pod.seats.map((seat) => ({
    seatNo: seat.seatNo,
    name: getSeatName(seat, pod.seatNo),
    botDifficulty: seat.botDifficulty ?? null,
    isDisconnected: seat.displayName !== undefined && !seat.connected,
  }));
}

export function listAutomaticPickIndexes(picks: ApiSchemas["DraftPick"][]): number[] {
  return picks.flatMap((pick, pickIndex) => (pick.auto ? [pickIndex] : []));
}

/** Returns null before the first pack. */
export function toPickingSession(
  { podState, pendingPick, status }: ConnectionState,
  { setName, cardById }: SetCards,
): PickingSession | "cardsUnavailable" | null {
  if (!podState?.round) {
    return null;
  }
  const { pod, picks, round, waitingSeatNos } = podState;
  const { packNo, pickNo, cardIds, deadline } = round;
  const pickIndex = getPickIndex(round);
  const earlierPicks = picks.slice(0, pickIndex);
  const poolCardIds = earlierPicks.map((pick) => pick.cardId);
  if (![...cardIds, ...poolCardIds].every((cardId) => cardById.has(cardId))) {
    return "cardsUnavailable";
  }
  const toCards = (ids: string[]) => ids.flatMap((id) => cardById.get(id) ?? []);
  return {
    status: "picking",
    id: pod.id,
    setId: pod.setId,
    setName,
    seats: listPodSeats(pod),
    automaticPickIndexes: listAutomaticPickIndexes(earlierPicks),
    view: {
      packNo,
      pickNo,
      pack: toCards(cardIds),
      pool: toCards(poolCardIds),
      passerSeatNo: pickNo === 1 ? null : getEarlierHolder(pod.seatNo, packNo, 1),
    },
    onlineRound: {
      deadline,
      ownSeatNo: pod.seatNo,
      waitingSeatNos,
      confirmedCardId: (picks[pickIndex] ?? pendingPick)?.cardId ?? null,
      isReconnecting: status === "reconnecting",
    },
  };
}
