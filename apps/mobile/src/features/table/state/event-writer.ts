import type { TableEvent } from "@cardloft/rules/table";

import type { AppDatabase } from "../../../database";
import { appendEvents, replaceEventsFrom } from "./table-queries";

/** Makes the stored log equal to `events`. Rejects when the write fails. */
export type WriteEvents = (events: TableEvent[]) => Promise<void>;

function countCommonPrefix(first: TableEvent[], second: TableEvent[]): number {
  const mismatchIndex = first.findIndex((event, index) => event !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Creates the writer of one session's log, of which `initialEvents` is already stored. Writes run
 * one at a time, and each stores the difference to the newest log. Taps made during a write
 * therefore share the next one, and any write repairs an earlier failure.
 */
export function createEventWriter(
  database: AppDatabase,
  sessionId: string,
  initialEvents: TableEvent[],
): WriteEvents {
  let storedEvents = initialEvents;
  let newestEvents = initialEvents;
  let lastWrite = Promise.resolve();

  async function writeDifference(): Promise<void> {
    const events = newestEvents;
    if (events === storedEvents) {
      return;
    }
    const startIndex = countCommonPrefix(storedEvents, events);
    const storeEvents = startIndex === storedEvents.length ? appendEvents : replaceEventsFrom;
    await storeEvents(database, { sessionId, startIndex }, events.slice(startIndex));
    storedEvents = events;
  }

  return (events) => {
    newestEvents = events;
    lastWrite = lastWrite.then(writeDifference, writeDifference);
    return lastWrite;
  };
}
