import type { GameCode } from "@cardloft/rules/cards";
import {
  LANGUAGE_LABELS,
  LANGUAGES,
  type Condition,
  type Language,
} from "@cardloft/rules/collection";
import { GAMES } from "@cardloft/rules/games";
import { getNameKey } from "@cardloft/rules/text";

import type { ConditionScale } from "./source-apps";

/** A finish as files state it, before it is mapped to a game's variant. */
export type Finish = "regular" | "foil" | "etched" | "reverse";

/** Inverts a record of space-separated lookup keys. */
function buildLookup<Value extends string>(keysByValue: Partial<Record<Value, string>>) {
  const entries = Object.entries(keysByValue) as [Value, string][];
  return new Map(
    entries.flatMap(([value, keys]) => keys.split(" ").map((key) => [key, value] as const)),
  );
}

const SHARED_CONDITIONS = buildLookup<Condition>({
  M: "m mt mint",
  NM: "nm nearmint nmm nmmint",
  LP: "lightlyplayed lightplay slightlyplayed sp goodlightlyplayed excellent ex good gd",
  MP: "mp moderatelyplayed moderateplay lightplayed",
  HP: "hp heavilyplayed heavyplay",
  D: "d dm dmg damaged poor po",
});

const CONDITIONS_BY_SCALE: Record<ConditionScale, Map<string, Condition>> = {
  american: buildLookup<Condition>({ LP: "lp", MP: "played pl" }),
  european: buildLookup<Condition>({
    M: "1",
    NM: "2",
    LP: "3 4",
    MP: "lp 5",
    HP: "played pl 6",
    D: "7",
  }),
};

const EUROPEAN_ONLY_KEYS = new Set(["excellent", "ex", "gd", "lightplayed", "po"]);

/** Infers the scale of an unrecognised app from the values of its condition column. */
export function inferConditionScale(cells: string[]): ConditionScale {
  const isEuropean = [...new Set(cells)].some((cell) => EUROPEAN_ONLY_KEYS.has(getNameKey(cell)));
  return isEuropean ? "european" : "american";
}

export function parseCondition(cell: string, scale: ConditionScale): Condition | undefined {
  const key = getNameKey(cell);
  return SHARED_CONDITIONS.get(key) ?? CONDITIONS_BY_SCALE[scale].get(key);
}

const BOOLEANS = buildLookup({
  true: "true yes y x 1 proxy wahr vrai ja",
  false: "false no n 0 none falsch faux nein",
});

export function parseBoolean(cell: string): boolean | undefined {
  const value = BOOLEANS.get(getNameKey(cell));
  return value === undefined ? undefined : value === "true";
}

const PLAIN_FINISHES = buildLookup<Finish>({
  regular: "normal regular nonfoil notfoil nofoil nonholo standard",
  foil: "foil f holo holofoil",
  etched: "etched foiletched etchedfoil",
  reverse: "reverse reverseholo reverseholofoil reversefoil",
});

/** The first match applies. */
const DETAILED_FINISHES: [RegExp, Finish][] = [
  [/nonfoil|nonholo/, "regular"],
  [/etched/, "etched"],
  [/reverse/, "reverse"],
  [/foil|holo/, "foil"],
  [/normal|unlimited|1stedition/, "regular"],
];

/** `hasDetail` is true for a value such as `Gilded Foil`, which says more than its finish. */
export function parseFinish(cell: string): { finish: Finish; hasDetail: boolean } | undefined {
  const key = getNameKey(cell);
  const isFoil = parseBoolean(cell);
  const plainFinish = isFoil === undefined ? PLAIN_FINISHES.get(key) : isFoil ? "foil" : "regular";
  if (plainFinish) {
    return { finish: plainFinish, hasDetail: false };
  }
  const detailedFinish = DETAILED_FINISHES.find(([pattern]) => pattern.test(key))?.[1];
  return detailedFinish && { finish: detailedFinish, hasDetail: true };
}

/** The digits are Cardmarket's language ids. */
const LANGUAGE_BY_KEY = new Map([
  ...LANGUAGES.flatMap((code) => [
    [code, code] as const,
    [getNameKey(LANGUAGE_LABELS[code]), code] as const,
  ]),
  ...buildLookup<Language>({
    en: "1 eng",
    fr: "2 francais",
    de: "3 deutsch",
    es: "4 sp espanol",
    it: "5 italiano",
    zhs: "6 cs zh cn zhcn zhhans chinese chinesesimplified chineses schinese",
    ja: "7 jp",
    pt: "8 ptbr portuguesebrazil",
    ru: "9",
    ko: "10 kr",
    zht: "11 ct tw zhtw zhhant chinesetraditional chineset tchinese",
  }),
]);

export function parseLanguage(cell: string): Language | undefined {
  return LANGUAGE_BY_KEY.get(getNameKey(cell));
}

/** Accepts `3`, `3x`, `x3` and `3.0`. Rejects `1,000` and `1.000`, which are ambiguous. */
export function parseQuantity(cell: string): number | undefined {
  const digits = /^[x×]?\s*(\d+)(?:[.,]0{1,2})?\s*[x×]?$/i.exec(cell)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Accepts a game's code, or text that starts with its name (`Magic: The Gathering`). */
export function parseGame(cell: string): GameCode | undefined {
  const key = getNameKey(cell);
  return GAMES.find((game) => key === game.code || key.startsWith(getNameKey(game.name)))?.code;
}
