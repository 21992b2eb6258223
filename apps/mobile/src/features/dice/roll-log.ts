import { ROLL_KINDS, type RollKind } from "@cardloft/rules/dice";
import { z } from "zod";

import type { StoredValue } from "../../services";

export const ROLL_LOG_LENGTH = 10;

const rollSchema = z.object({
  id: z.string(),
  kind: z.enum(ROLL_KINDS),
  side: z.number().int(),
  rolledAt: z.number(),
});

export type Roll = z.infer<typeof rollSchema>;

/** Newest first. */
export const ROLL_LOG: StoredValue<Roll[]> = {
  key: "rollLog",
  schema: z.array(rollSchema),
  defaultValue: [],
};

export function prependRoll(rolls: Roll[], roll: Roll): Roll[] {
  return [roll, ...rolls].slice(0, ROLL_LOG_LENGTH);
}

export function getKindLabel(kind: RollKind): string {
  return kind === "coin" ? "Coin" : kind;
}

export function formatRollResult({ kind, side }: Roll): string {
  if (kind === "coin") {
    return side === 1 ? "Heads" : "Tails";
  }
  return String(side);
}
