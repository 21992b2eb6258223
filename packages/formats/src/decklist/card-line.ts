import type { DecklistLine, DecklistReference, DecklistZone } from "./decklist";
import { parseCategoryZone, parseQuantity, parseZoneLabel } from "./labels";
import { toScryfallSetCode } from "./set-codes";

export interface CardLine extends Pick<DecklistLine, "quantity" | "finish" | "reference"> {
  /** The zone that the line itself marks, which overrides its section's. */
  zone: DecklistZone | null;
}

const BULLET = /^[-*•] /;
/** A zone label before the card, such as `SB:` or `Commander:`. */
const LABEL_PREFIX = /^([a-z]+): ?/i;
/** A separate `x` is a multiplier only before a name, because some names are or start with "X". */
const LEADING_QUANTITY = /^(?:[x×] ?)?(-?\d+(?:\.\d+)?)(?:[x×]| [x×](?= [^(]))?[ ,;]+(?=.)/i;
const TRAILING_QUANTITY = / [x×] ?(\d+)$/i;
/** Archidekt's `^Label,#rrggbb^`, Moxfield's and Deckstats' `#tag`, MTGGoldfish's `<variation>`. */
const ANNOTATIONS = / \^[^^]*\^| # ?!?[a-z].*$| <[^<>]*>/gi;
const FOIL_MARKER = / (\*F\*|\*foil\*|\(F\)|\(foil\))/i;
const ETCHED_MARKER = / (\*E\*|\*etched\*)/i;
const COMMANDER_MARKER = / (\*CMDR\*|# ?!Commander\b)/i;
const CATEGORIES = / \[([^[\]]*)\]$/;

/** A set code has a letter, so that `(10)` is not one. */
const SET_CODE = String.raw`(?=\d*[a-z])[a-z0-9_]{2,7}`;
const PRINTING_PATTERNS = [
  // `[SET] Name`, `[SET:123] Name`, `[SET#123] Name`, `[] Name`
  String.raw`^\[(?<setCode>${SET_CODE})?(?:[:#](?<collectorNo>[^\]]+))?\] ?(?<name>.+)$`,
  // `Name (SET)`, `Name (SET) 123`, `Name [SET] 123`
  String.raw`^(?<name>.+) [([](?<setCode>${SET_CODE})[)\]](?: #?(?<collectorNo>\S+))?$`,
  // `Name|SET`, `Name|SET|1`, where the last field is Forge's art index
  String.raw`^(?<name>[^|]+)\|(?<setCode>${SET_CODE})(?:\|.*)?$`,
].map((source) => new RegExp(source, "i"));

/** A capitalised word in parentheses is part of the name, as in `Hazmat Suit (Used)`. */
const NAME_WITH_PARENTHESES = / \([A-Z][a-z]{3,}\)$/;

function parseReference(text: string): DecklistReference {
  if (NAME_WITH_PARENTHESES.test(text)) {
    return { name: text };
  }
  const groups = PRINTING_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  return {
    name: groups?.name ?? text,
    setCode: groups?.setCode && toScryfallSetCode(groups.setCode),
    collectorNo: groups?.collectorNo,
  };
}

/** Parses a line whose white space is trimmed and collapsed. Any text yields at least a name. */
export function parseCardLine(line: string): CardLine {
  let remainder = line;
  /** Removes the first match of `pattern` from `remainder` and returns it. */
  const consumeMatch = (pattern: RegExp) => {
    const match = pattern.exec(remainder);
    remainder = remainder.replace(pattern, "");
    return match;
  };

  consumeMatch(BULLET);
  const prefixZone = parseZoneLabel(LABEL_PREFIX.exec(remainder)?.[1] ?? "");
  if (prefixZone !== null) {
    consumeMatch(LABEL_PREFIX);
  }
  const commanderZone = consumeMatch(COMMANDER_MARKER) && "commander";
  remainder = remainder.replace(ANNOTATIONS, "");
  const quantityMatch = consumeMatch(LEADING_QUANTITY) ?? consumeMatch(TRAILING_QUANTITY);
  const foilFinish = consumeMatch(FOIL_MARKER) && "foil";
  const etchedFinish = consumeMatch(ETCHED_MARKER) && "etched";
  const endsWithSetCode = /^[^()]* \[[A-Z0-9]{2,5}\]$/.test(remainder);
  const categories = endsWithSetCode ? undefined : consumeMatch(CATEGORIES)?.[1];

  return {
    quantity: parseQuantity(quantityMatch?.[1] ?? ""),
    zone: commanderZone ?? prefixZone ?? parseCategoryZone(categories ?? ""),
    finish: etchedFinish ?? foilFinish ?? "nonfoil",
    reference: parseReference(remainder),
  };
}
