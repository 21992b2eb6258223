import {
  getCounterValue,
  getPlayer,
  type AdjustCounterAction,
  type HistoryEntry,
} from "@cardloft/rules/table";

import { formatCounterValue, getCounterLabel, PHASE_TEXTS } from "../table-text";

export interface HistoryLine {
  /** The player whom the entry concerns. */
  seat: number;
  text: string;
  /** Net change of a counter; null for other entries. */
  delta: number | null;
}

function describeAdjustment(
  { sessionBefore, sessionAfter }: HistoryEntry,
  { seat, counter }: AdjustCounterAction,
): HistoryLine {
  const before = getCounterValue(getPlayer(sessionBefore, seat), counter);
  const after = getCounterValue(getPlayer(sessionAfter, seat), counter);
  const change =
    before === after
      ? `back at ${formatCounterValue(after)}`
      : `${formatCounterValue(before)} to ${formatCounterValue(after)}`;
  return {
    seat,
    text: `${getCounterLabel(sessionAfter, counter)}: ${change}`,
    delta: after - before,
  };
}

export function describeHistoryEntry(entry: HistoryEntry): HistoryLine {
  const { action } = entry.lastEvent;
  const { activeSeat, phase } = entry.sessionAfter.turnState;
  const createLine = (seat: number, text: string) => ({ seat, text, delta: null });
  switch (action.type) {
    case "adjustCounter":
      return describeAdjustment(entry, action);
    case "addCustomCounter":
      return createLine(action.seat, `Added the counter ${action.name}`);
    case "removeCustomCounter":
      return createLine(action.seat, `Removed the counter ${action.name}`);
    case "setPartner":
      return createLine(action.seat, action.hasPartner ? "Added a partner" : "Removed the partner");
    case "setMonarch":
      return action.seat === null
        ? createLine(entry.sessionBefore.monarchSeat ?? activeSeat, "Stopped being the monarch")
        : createLine(action.seat, "Became the monarch");
    case "previousPhase":
      return createLine(activeSeat, `Went back to ${PHASE_TEXTS[phase].label}`);
    case "nextPhase":
    case "passTurn":
      return createLine(
        activeSeat,
        phase === "untap" ? "Began their turn" : `Moved to ${PHASE_TEXTS[phase].label}`,
      );
  }
}
