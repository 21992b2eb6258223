import type { BotDifficulty } from "@cardloft/rules/bots";
import type { Draft, PickPosition, SeatView } from "@cardloft/rules/draft";
import type { DraftEvaluation } from "@cardloft/rules/evaluation";

export interface DraftSeat {
  seatNo: number;
  name: string;
  /** Null for a human. */
  botDifficulty: BotDifficulty | null;
  /** True while the user who owns the seat has no connection. */
  isDisconnected?: boolean;
}

export interface EvaluatedSeat extends DraftSeat {
  evaluation: DraftEvaluation;
}

interface SessionBase {
  id: string;
  setId: string;
  setName: string;
  /** Indexes in the user's pool of the picks that the timer or a stand-in bot made. */
  automaticPickIndexes: number[];
}

/** What an online draft adds to the current pick. */
export interface OnlineRound {
  /** On the time line of `getMonotonicTime`. */
  deadline: number;
  ownSeatNo: number;
  waitingSeatNos: number[];
  /** The user's pick of this round, from Confirm on. */
  confirmedCardId: string | null;
  isReconnecting: boolean;
}

/** What Draft Pick renders: one seat's view, and nothing of the other seats' cards. */
export interface PickingSession extends SessionBase {
  status: "picking";
  seats: DraftSeat[];
  view: SeatView;
  onlineRound?: OnlineRound;
}

/** What Draft Result renders. */
export interface FinishedSession extends SessionBase {
  status: "finished";
  seats: EvaluatedSeat[];
  ownSeat: EvaluatedSeat;
  draft: Draft;
}

/** A draft as the user sees it, independent of where it runs. */
export type DraftSession = PickingSession | FinishedSession;

/** Names its position, so that a repeated request is never applied to the next pack. */
export interface PickRequest extends PickPosition {
  cardId: string;
}
