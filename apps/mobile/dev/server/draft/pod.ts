import type { BotDifficulty } from "@cardloft/rules/bots";
import type { BoosterSlot, Card } from "@cardloft/rules/cards";
import { getSeatView, type Draft } from "@cardloft/rules/draft";

import type { ApiSchemas, ServerMessage } from "../../../src/api";
import { HttpError } from "../routing";
import type { Account } from "../state";

export interface DraftableSet {
  name: string;
  boosterCards: Card[];
  boosterSlots: BoosterSlot[];
}

export interface Seat {
  seatNo: number;
  account: Account | null;
  botDifficulty?: BotDifficulty;
  /** Null while the seat has no socket. */
  send: ((message: ServerMessage) => void) | null;
  /** The first round that the user has missed, or will miss, in full. */
  firstAbsentRoundIndex: number;
  /** Includes the pick of the current round once it is made. */
  picks: ApiSchemas["DraftPick"][];
  evaluation?: ApiSchemas["DraftEvaluation"];
}

export interface Pod extends Omit<ApiSchemas["Draft"], "seatNo" | "seats"> {
  set: DraftableSet;
  /** All eight, by `seatNo - 1`. */
  seats: Seat[];
  /** Has no packs until the start. */
  draft: Draft;
  deadline: number;
  timer?: ReturnType<typeof setTimeout>;
  now: () => number;
}

export interface DraftStore {
  setById: Map<string, DraftableSet>;
  /** Oldest first. */
  pods: Pod[];
}

export function isSeatFree(seat: Seat): boolean {
  return seat.account === null && seat.botDifficulty === undefined;
}

export function findSeat(pod: Pod, account: Account): Seat | undefined {
  return pod.seats.find((seat) => seat.account === account);
}

/** Throws a 404 response unless `account` has a seat in the pod `draftId`. */
export function getMembership(store: DraftStore, draftId: string, account: Account) {
  const pod = store.pods.find(({ id }) => id === draftId);
  const seat = pod && findSeat(pod, account);
  if (!pod || !seat) {
    throw new HttpError(404, "not_found");
  }
  return { pod, seat };
}

export function listWaitingSeats(pod: Pod): Seat[] {
  const isWaiting = (seat: Seat) =>
    seat.botDifficulty === undefined && seat.picks.length === pod.draft.rounds.length;
  return pod.status === "drafting" ? pod.seats.filter(isWaiting) : [];
}

function serializeSeats(pod: Pod): ApiSchemas["DraftSeat"][] {
  return pod.seats
    .filter((seat) => !isSeatFree(seat))
    .map(({ seatNo, account, botDifficulty, send }) => ({
      seatNo,
      displayName: account?.displayName,
      botDifficulty,
      connected: send !== null,
    }));
}

export function serializePod(pod: Pod, { seatNo }: Seat): ApiSchemas["Draft"] {
  const { id, code, shareUrl, setId, difficulty, pickSeconds, status, hostSeatNo, createdAt } = pod;
  const settings = { setId, difficulty, pickSeconds };
  return {
    id,
    code,
    shareUrl,
    ...settings,
    status,
    seatNo,
    hostSeatNo,
    seats: serializeSeats(pod),
    createdAt,
  };
}

export function buildPackEvent(pod: Pod, { seatNo }: Seat): ApiSchemas["PackEvent"] {
  const { packNo, pickNo, pack } = getSeatView(pod.draft, seatNo);
  const remainingMs = Math.max(0, pod.deadline - pod.now());
  return { type: "pack", packNo, pickNo, cardIds: pack.map((card) => card.id), remainingMs };
}

export function broadcastMessage(pod: Pod, message: ServerMessage): void {
  pod.seats.forEach((seat) => seat.send?.(message));
}

export function broadcastSeats(pod: Pod): void {
  if (pod.status !== "finished") {
    broadcastMessage(pod, {
      type: "seats",
      hostSeatNo: pod.hostSeatNo,
      seats: serializeSeats(pod),
    });
  }
}
