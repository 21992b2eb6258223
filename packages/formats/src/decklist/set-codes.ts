/** Pairs of a Scryfall set code and Arena's code for the same set. */
const ARENA_SET_CODES = [
  ["dom", "dar"],
  ["con", "conf"],
] as const;

export function toArenaSetCode(setCode: string): string {
  return ARENA_SET_CODES.find(([scryfallCode]) => scryfallCode === setCode)?.[1] ?? setCode;
}

/** Returns the lower-case Scryfall code for a set code in any decklist. */
export function toScryfallSetCode(setCode: string): string {
  const lowerCaseCode = setCode.toLowerCase();
  return ARENA_SET_CODES.find(([, arenaCode]) => arenaCode === lowerCaseCode)?.[0] ?? lowerCaseCode;
}
