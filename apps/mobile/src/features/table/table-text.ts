import {
  getPlayer,
  type CommanderId,
  type Counter,
  type Loss,
  type Phase,
  type PlayerColor,
  type TableMode,
  type TableSession,
} from "@cardloft/rules/table";

export const MODE_LABELS: Record<TableMode, string> = {
  standard: "Standard",
  commander: "Commander",
};

export const COLOR_LABELS: Record<PlayerColor, string> = {
  red: "Red",
  blue: "Blue",
  green: "Green",
  black: "Purple",
  white: "Gold",
  multicolor: "Pink",
  colorless: "Grey",
};

export const PHASE_TEXTS: Record<Phase, { label: string; guide: string }> = {
  untap: { label: "Untap", guide: "Untap your permanents." },
  upkeep: { label: "Upkeep", guide: "Resolve upkeep triggers." },
  draw: { label: "Draw", guide: "Draw a card for the turn." },
  main1: { label: "Main 1", guide: "Play a land, cast spells." },
  combat: { label: "Combat", guide: "Attack, block, deal damage." },
  main2: { label: "Main 2", guide: "Cast your other spells." },
  end: { label: "End step", guide: "Resolve end step triggers." },
  cleanup: { label: "Cleanup", guide: "Discard to 7; damage heals." },
};

const COUNTER_LABELS = {
  life: "Life",
  poison: "Poison",
  energy: "Energy",
  experience: "Experience",
};

/** Formats a negative `value` with a typographic minus sign. */
export function formatCounterValue(value: number): string {
  return value < 0 ? `−${-value}` : String(value);
}

export function formatDelta(delta: number): string {
  return delta > 0 ? `+${delta}` : formatCounterValue(delta);
}

export function describeLoss({ reason, value }: Loss): string {
  const unit = reason === "commanderDamage" ? "commander damage" : reason;
  return `Lost · ${formatCounterValue(value)} ${unit}`;
}

export function describeTurn(session: TableSession): string {
  const { turn, activeSeat } = session.turnState;
  return `Turn ${turn} · ${getPlayer(session, activeSeat).name}`;
}

export function getCommanderLabel(session: TableSession, commander: CommanderId): string {
  const { name } = getPlayer(session, commander.seat);
  return commander.commanderIndex === 0 ? name : `${name}’s partner`;
}

export function getCounterLabel(session: TableSession, counter: Counter): string {
  switch (counter.kind) {
    case "custom":
      return counter.name;
    case "commanderDamage":
      return `Damage from ${getCommanderLabel(session, counter.commander)}`;
    case "commanderTax":
      return counter.commander.commanderIndex === 0 ? "Commander tax" : "Partner tax";
    default:
      return COUNTER_LABELS[counter.kind];
  }
}

/** Returns the first character of each of the first two words of `name`. */
export function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join("");
}
