import type { BotDifficulty } from "@cardloft/rules/bots";
import type { PickPosition } from "@cardloft/rules/draft";

import type { DraftSeat } from "./draft-session";

export const DIFFICULTY_LABELS: Record<BotDifficulty, string> = {
  easy: "Easy",
  medium: "Medium",
  hard: "Hard",
};

export function formatPickPosition({ packNo, pickNo }: PickPosition): string {
  return `Pack ${packNo} · Pick ${pickNo}`;
}

export const POD_STATUS_LABELS = {
  lobby: "Waiting to start",
  drafting: "Drafting now",
  finished: "Your pool is ready",
  abandoned: "Closed",
};

export const OWN_SEAT_NAME = "You";

const BOT_NAMES = ["Wren", "Ash", "Briar", "Cove", "Dusk", "Echo", "Flint", "Gale"];

export function getBotName(seatNo: number): string {
  return BOT_NAMES[seatNo - 1] ?? "Bot";
}

/** Returns the accessible name of an occupied seat. */
export function describeOccupant({
  seatNo,
  name,
  botDifficulty,
  isDisconnected,
}: DraftSeat): string {
  const details = [name, isDisconnected && "disconnected", botDifficulty && `${botDifficulty} bot`];
  return `Seat ${seatNo}: ${details.filter(Boolean).join(", ")}`;
}
