import { z } from "zod";

import type { ApiSchemas } from "../../src/api";
import { HttpError, parseInput, type Handler, type Routes } from "./routing";
import { ROW_SCHEMA_BY_KIND } from "./row-schemas";
import { authenticateRequest, type Account, type ServerState, type StoredRow } from "./state";

const MAX_PUSH_ROW_COUNT = 2000;
const MAX_PAGE_ROW_COUNT = 5000;
const MAX_CLOCK_LEAD_MS = 5 * 60 * 1000;
const ROW_KINDS = ["collectionEntries", "decks", "unlocks"] as const;

const unvalidatedRows = z.array(z.unknown()).default([]);
const pushSchema = z.object({
  collectionEntries: unvalidatedRows,
  decks: unvalidatedRows,
  unlocks: unvalidatedRows,
  since: z.string().optional(),
});

type Row = StoredRow["row"];

function formatCursor(account: Account, sequence = account.lastSequence): string {
  return `${account.id}.${sequence}`;
}

function parseCursor(account: Account, cursor: string): number {
  const sequence = Number(cursor.split(".")[1]);
  if (cursor !== formatCursor(account, sequence) || !(sequence <= account.lastSequence)) {
    throw new HttpError(400, "invalid_cursor");
  }
  return sequence;
}

function isPreferredRow(pushed: Row, stored: Row): boolean {
  const order =
    pushed.updatedAt - stored.updatedAt || Number(pushed.deleted) - Number(stored.deleted);
  return order === 0 ? JSON.stringify(pushed) >= JSON.stringify(stored) : order > 0;
}

/** Stores the winner under a new sequence number, and returns whether that is `pushed`. */
function mergeRow(account: Account, kind: StoredRow["kind"], pushed: Row): boolean {
  const key = `${kind}:${pushed.id}`;
  const stored = account.rowByKey.get(key)?.row;
  const row = stored && !isPreferredRow(pushed, stored) ? stored : pushed;
  account.lastSequence += 1;
  account.rowByKey.set(key, { kind, row, sequence: account.lastSequence });
  return row === pushed;
}

export function createSyncRoutes(state: ServerState): Routes {
  const pullRows: Handler<"pullRows"> = ({ token, query }) => {
    const account = authenticateRequest(state, token);
    const since = query.since ? parseCursor(account, query.since) : 0;
    const changedRows = [...account.rowByKey.values()]
      .filter(({ sequence }) => sequence > since)
      .sort((first, second) => first.sequence - second.sequence);
    const page = changedRows.slice(0, MAX_PAGE_ROW_COUNT);
    const selectRows = <Kind extends StoredRow["kind"]>(kind: Kind) =>
      page
        .filter((stored) => stored.kind === kind)
        .map(({ row }) => row) as ApiSchemas["SyncPage"][Kind];
    const body = {
      collectionEntries: selectRows("collectionEntries"),
      decks: selectRows("decks"),
      unlocks: selectRows("unlocks"),
      cursor: formatCursor(account, page.at(-1)?.sequence),
      hasMore: changedRows.length > page.length,
      serverTime: state.now(),
    };
    return { status: 200, body };
  };

  const pushRows: Handler<"pushRows"> = ({ token, body }) => {
    const account = authenticateRequest(state, token);
    const push = parseInput(pushSchema, body);
    const inputs = ROW_KINDS.flatMap((kind) =>
      push[kind].map((input, index) => ({ kind, index, input })),
    );
    if (inputs.length > MAX_PUSH_ROW_COUNT) {
      throw new HttpError(413, "payload_too_large");
    }
    const rejectedRows: ApiSchemas["RejectedRow"][] = [];
    // Unlocks are always echoed, because their `until` may have been capped.
    let canSkipEcho = push.since === formatCursor(account) && push.unlocks.length === 0;
    for (const { kind, index, input } of inputs) {
      const { data: row, error } = ROW_SCHEMA_BY_KIND[kind].safeParse(input);
      if (!row) {
        const id = z.object({ id: z.string() }).safeParse(input).data?.id ?? "";
        rejectedRows.push({ kind, index, id, code: "invalid_row", message: error.message });
      } else if (row.updatedAt > state.now() + MAX_CLOCK_LEAD_MS) {
        const message = "updatedAt is more than five minutes after serverTime";
        rejectedRows.push({ kind, index, id: row.id, code: "future_timestamp", message });
      } else if (!mergeRow(account, kind, row)) {
        canSkipEcho = false;
      }
    }
    const cursor = canSkipEcho ? formatCursor(account) : undefined;
    return { status: 200, body: { rejectedRows, cursor, serverTime: state.now() } };
  };

  return { "GET /sync": pullRows, "POST /sync": pushRows };
}
