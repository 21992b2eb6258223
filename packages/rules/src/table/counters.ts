/** Identifies one commander. `commanderIndex` 1 is the partner. */
export interface CommanderId {
  seat: number;
  commanderIndex: 0 | 1;
}

/** Identifies one number that is tracked for a player. */
export type Counter =
  | { kind: "life" | "poison" | "energy" | "experience" }
  | { kind: "custom"; name: string }
  | { kind: "commanderDamage" | "commanderTax"; commander: CommanderId };

export const LIFE: Counter = { kind: "life" };
export const POISON: Counter = { kind: "poison" };

export const MAX_COUNTER_VALUE = 9999;
export const MAX_CUSTOM_COUNTER_COUNT = 8;
/** Mana that each earlier cast from the command zone adds (Comprehensive Rules 903.8). */
export const COMMANDER_TAX_PER_CAST = 2;

/** Returns a string that is equal for equal counters of one player. */
export function getCounterKey(counter: Counter): string {
  switch (counter.kind) {
    case "custom":
      return `custom:${counter.name}`;
    case "commanderDamage":
    case "commanderTax":
      return `${counter.kind}:${counter.commander.seat}:${counter.commander.commanderIndex}`;
    default:
      return counter.kind;
  }
}

/** Limits `value` to four digits. Only life can be negative. */
export function clampCounterValue(counter: Counter, value: number): number {
  const minValue = counter.kind === "life" ? -MAX_COUNTER_VALUE : 0;
  return Math.min(MAX_COUNTER_VALUE, Math.max(minValue, value));
}
