import { applyAction, type TableAction } from "./actions";
import { getCounterKey } from "./counters";
import type { TableSession } from "./session";

/** Adjustments of one counter that are at most this far apart form one history entry. */
export const ADJUSTMENT_WINDOW_MS = 2000;

export interface TableEvent {
  action: TableAction;
  occurredAt: number;
}

/** One line of the history, and the unit of undo. */
export interface HistoryEntry {
  events: TableEvent[];
  lastEvent: TableEvent;
  sessionBefore: TableSession;
  sessionAfter: TableSession;
}

export function replayEvents(initialSession: TableSession, events: TableEvent[]): TableSession {
  return events.reduce((session, { action }) => applyAction(session, action), initialSession);
}

function getAdjustmentKey(action: TableAction): string | null {
  return action.type === "adjustCounter" ? `${action.seat}:${getCounterKey(action.counter)}` : null;
}

/**
 * Returns the index of the entry that `event` continues, or -1. The search passes over adjustments
 * of other counters, because two players can tap at once, and stops at any other action.
 */
function findContinuedEntryIndex(entries: HistoryEntry[], event: TableEvent): number {
  const eventKey = getAdjustmentKey(event.action);
  const index = entries.findLastIndex(({ lastEvent }) => {
    const key = getAdjustmentKey(lastEvent.action);
    return key === null || key === eventKey;
  });
  const previousEvent = entries[index]?.lastEvent;
  const isContinued =
    previousEvent?.action.type === "adjustCounter" &&
    event.occurredAt - previousEvent.occurredAt <= ADJUSTMENT_WINDOW_MS;
  return isContinued ? index : -1;
}

/** Groups `events` into entries, ordered by their last event. */
export function buildHistory(initialSession: TableSession, events: TableEvent[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let session = initialSession;
  for (const event of events) {
    const index = findContinuedEntryIndex(entries, event);
    const [continuedEntry] = index === -1 ? [] : entries.splice(index, 1);
    const sessionAfter = applyAction(session, event.action);
    entries.push({
      events: [...(continuedEntry?.events ?? []), event],
      lastEvent: event,
      sessionBefore: continuedEntry?.sessionBefore ?? session,
      sessionAfter,
    });
    session = sessionAfter;
  }
  return entries;
}
