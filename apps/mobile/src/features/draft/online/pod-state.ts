import { getPickIndex, type PickPosition } from "@cardloft/rules/draft";

import type { ApiSchemas, ServerMessage } from "../../../api";
import type { Pod } from "./draft-endpoints";

interface Round extends PickPosition {
  cardIds: string[];
  /** On the time line of the `now` argument of `applyMessage`. */
  deadline: number;
}

/** What one seat knows of its pod. */
export interface PodState {
  pod: Pod;
  /** Includes the pick of `round` once the server has committed it. */
  picks: ApiSchemas["DraftPick"][];
  /** Null until the first pack. */
  round: Round | null;
  waitingSeatNos: number[];
}

/** Returns whether the seat has yet to make the pick at `position`, and holds its pack. */
export function isPickOpen({ round, picks }: PodState, position: PickPosition): boolean {
  const pickIndex = getPickIndex(position);
  return round !== null && getPickIndex(round) === pickIndex && picks.length === pickIndex;
}

function createRound(
  { packNo, pickNo, cardIds, remainingMs }: ApiSchemas["PackEvent"],
  now: number,
) {
  return { packNo, pickNo, cardIds, deadline: now + remainingMs };
}

/** Returns the state after `message`, which arrived at `now`. `state` is null before `join`. */
export function applyMessage(
  state: PodState | null,
  message: ServerMessage,
  now: number,
): PodState | null {
  if (message.type === "join") {
    const { draft: pod, picks, pack, waitingSeatNos } = message;
    return { pod, picks, round: pack ? createRound(pack, now) : null, waitingSeatNos };
  }
  if (state === null) {
    return null;
  }
  const { pod, picks } = state;
  switch (message.type) {
    case "seats":
      return { ...state, pod: { ...pod, seats: message.seats, hostSeatNo: message.hostSeatNo } };
    case "start":
      return { ...state, pod: { ...pod, status: "drafting" } };
    case "pack": {
      const humanSeats = pod.seats.filter((seat) => seat.botDifficulty === undefined);
      const waitingSeatNos = humanSeats.map((seat) => seat.seatNo);
      return { ...state, round: createRound(message, now), waitingSeatNos };
    }
    case "pick":
    case "autopick": {
      const isRepeat = getPickIndex(message) < picks.length;
      const pick = { cardId: message.cardId, auto: message.type === "autopick" };
      const waitingSeatNos = state.waitingSeatNos.filter((seatNo) => seatNo !== pod.seatNo);
      return isRepeat ? state : { ...state, picks: [...picks, pick], waitingSeatNos };
    }
    case "waiting":
      return { ...state, waitingSeatNos: message.seatNos };
    case "finish":
      return { ...state, pod: { ...pod, status: "finished" } };
    default:
      return state;
  }
}
