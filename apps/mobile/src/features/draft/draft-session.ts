import type { BotDifficulty } from "@cardloft/rules/bots";
import type { Draft, PickPosition, SeatView } from "@cardloft/rules/draft";
import type { DraftEvaluation } from "@cardloft/rules/evaluation";

export interface DraftSeat {
  seatNo: number;
  name: string;
  /** Null for a human. */
  botDifficulty: BotDifficulty | null;
}

export interface EvaluatedSeat extends DraftSeat {
  evaluation: DraftEvaluation;
}

interface SessionBase {
  id: string;
  setId: string;
  setName: string;
}

/** What Draft Pick renders: one seat's view, and nothing of the other seats' cards. */
export interface PickingSession extends SessionBase {
  status: "picking";
  seats: DraftSeat[];
  view: SeatView;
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
