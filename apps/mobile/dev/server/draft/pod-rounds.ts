import { chooseBotPick, type BotDifficulty } from "@cardloft/rules/bots";
import {
  dealDraft,
  getPickIndex,
  getPickPosition,
  getSeatView,
  isDraftFinished,
  playRound,
} from "@cardloft/rules/draft";

import type { ApiSchemas } from "../../../src/api";
import {
  broadcastMessage,
  broadcastSeats,
  buildPackEvent,
  isSeatFree,
  listWaitingSeats,
  type Pod,
  type Seat,
} from "./pod";

const MAX_ABSENT_ROUND_COUNT = 2;

function recordPick(seat: Seat, { cardId, auto }: ApiSchemas["DraftPick"]): void {
  const position = getPickPosition(seat.picks.length);
  seat.picks.push({ cardId, auto });
  seat.send?.({ type: auto ? "autopick" : "pick", ...position, cardId });
}

function pickAutomatically(pod: Pod, seat: Seat, difficulty: BotDifficulty): void {
  const card = chooseBotPick(getSeatView(pod.draft, seat.seatNo), difficulty, Math.random);
  recordPick(seat, { cardId: card.id, auto: seat.account !== null });
}

function assignBot(pod: Pod, seat: Seat): void {
  seat.botDifficulty = "medium";
  broadcastMessage(pod, { type: "seat-bot", seatNo: seat.seatNo });
}

function broadcastWaitingSeats(pod: Pod): void {
  const seatNos = listWaitingSeats(pod).map(({ seatNo }) => seatNo);
  if (seatNos.length > 0) {
    broadcastMessage(pod, { type: "waiting", seatNos });
  }
}

function startRound(pod: Pod): void {
  const durationMs = pod.pickSeconds * 1000;
  pod.deadline = pod.now() + durationMs;
  pod.timer = setTimeout(() => {
    listWaitingSeats(pod).forEach((seat) => pickAutomatically(pod, seat, "hard"));
    completeRounds(pod);
  }, durationMs);
  pod.seats.forEach((seat) => seat.send?.(buildPackEvent(pod, seat)));
}

function replaceAbsentUsers(pod: Pod): void {
  for (const seat of listWaitingSeats(pod)) {
    const absentRoundCount = pod.draft.rounds.length - seat.firstAbsentRoundIndex;
    if (seat.send === null && absentRoundCount >= MAX_ABSENT_ROUND_COUNT) {
      assignBot(pod, seat);
      broadcastSeats(pod);
    }
  }
}

/** Plays on until a user has to pick. Bots pick last, so a returning user still makes the pick. */
function completeRounds(pod: Pod): void {
  while (pod.status === "drafting" && listWaitingSeats(pod).length === 0) {
    clearTimeout(pod.timer);
    const roundIndex = pod.draft.rounds.length;
    for (const seat of pod.seats) {
      if (seat.botDifficulty && seat.picks.length === roundIndex) {
        pickAutomatically(pod, seat, seat.botDifficulty);
      }
    }
    pod.draft = playRound(
      pod.draft,
      (_, seatNo) => pod.seats[seatNo - 1]?.picks[roundIndex]?.cardId ?? "",
    );
    if (isDraftFinished(pod.draft)) {
      pod.status = "finished";
      broadcastMessage(pod, { type: "finish" });
    } else {
      replaceAbsentUsers(pod);
      startRound(pod);
    }
  }
}

export function startDrafting(pod: Pod): void {
  for (const seat of pod.seats) {
    seat.botDifficulty = isSeatFree(seat) ? pod.difficulty : undefined;
    seat.firstAbsentRoundIndex = 0;
  }
  pod.status = "drafting";
  pod.draft = dealDraft(pod.set.boosterCards, pod.set.boosterSlots, Math.random);
  broadcastSeats(pod);
  broadcastMessage(pod, { type: "start" });
  startRound(pod);
}

export function handlePickCommand(pod: Pod, seat: Seat, command: ApiSchemas["PickCommand"]): void {
  const pickIndex = getPickIndex(command);
  const storedPick = seat.picks[pickIndex];
  if (storedPick?.cardId === command.cardId && !storedPick.auto) {
    seat.send?.(command);
    return;
  }
  const isAllowed =
    listWaitingSeats(pod).includes(seat) &&
    pickIndex === pod.draft.rounds.length &&
    getSeatView(pod.draft, seat.seatNo).pack.some((card) => card.id === command.cardId);
  if (!isAllowed) {
    seat.send?.({
      type: "error",
      code: "pick_refused",
      message: "That pick is no longer available.",
    });
    return;
  }
  recordPick(seat, { cardId: command.cardId, auto: false });
  broadcastWaitingSeats(pod);
  completeRounds(pod);
}

export function vacateSeat(pod: Pod, seat: Seat): void {
  seat.send?.({ type: "error", code: "not_found", message: "The user has left the pod." });
  seat.account = null;
  seat.send = null;
  const lowestUserSeat = pod.seats.find(({ account }) => account !== null);
  if (!lowestUserSeat) {
    pod.status = "abandoned";
    clearTimeout(pod.timer);
    return;
  }
  if (pod.hostSeatNo === seat.seatNo) {
    pod.hostSeatNo = lowestUserSeat.seatNo;
  }
  if (pod.status !== "lobby") {
    assignBot(pod, seat);
  }
  broadcastSeats(pod);
  broadcastWaitingSeats(pod);
  completeRounds(pod);
}
