import {
  applyAction,
  buildHistory,
  createSession,
  replayEvents,
  type HistoryEntry,
  type TableAction,
  type TableEvent,
  type TableSession,
} from "@cardloft/rules/table";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppDatabase } from "../../../database";
import { createEventWriter } from "./event-writer";
import type { SessionRecord } from "./table-queries";

export interface GameState {
  record: SessionRecord;
  initialSession: TableSession;
  session: TableSession;
  events: TableEvent[];
  hasSaveFailed: boolean;
  /** Applies and stores `action`. Returns false when the rules refuse it. */
  dispatch: (action: TableAction) => boolean;
  /** Removes the last history entry and returns it. */
  undoLastEntry: () => HistoryEntry | undefined;
  /** Stores every unsaved event. Never rejects; a failure sets `hasSaveFailed`. */
  saveEvents: () => Promise<void>;
}

export type GameStore = StoreApi<GameState>;

/** Creates the store of one running game. State changes at once and is saved in the background. */
export function createGameStore(
  { database, now }: { database: AppDatabase; now: () => number },
  record: SessionRecord,
  storedEvents: TableEvent[],
): GameStore {
  const initialSession = createSession(record.setup, record.firstPlayerPosition);
  const writeEvents = createEventWriter(database, record.id, storedEvents);

  return createStore<GameState>((set, get) => ({
    record,
    initialSession,
    session: replayEvents(initialSession, storedEvents),
    events: storedEvents,
    hasSaveFailed: false,

    dispatch(action) {
      const session = applyAction(get().session, action);
      if (session === get().session) {
        return false;
      }
      set({ session, events: [...get().events, { action, occurredAt: now() }] });
      void get().saveEvents();
      return true;
    },

    undoLastEntry() {
      const entry = buildHistory(initialSession, get().events).at(-1);
      const undoneEvents = new Set(entry?.events);
      const events = get().events.filter((event) => !undoneEvents.has(event));
      set({ session: replayEvents(initialSession, events), events });
      void get().saveEvents();
      return entry;
    },

    async saveEvents() {
      try {
        await writeEvents(get().events);
        set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    },
  }));
}
