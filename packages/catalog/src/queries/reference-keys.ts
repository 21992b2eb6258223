import { getNameKey } from "@cardloft/rules/text";

/** A vendor's note after a name: `(Showcase)`, `[Foil]`, `<prerelease>` or `- 025/165`. */
const NAME_SUFFIX_PATTERN = /\s(\([^()]*\)|\[[^[\]]*\]|<[^<>]*>|- [^-]*)$/;
const TOKEN_PATTERN = /^emblem: | (double[- ]sided )?token$/i;
const MAX_NAME_LENGTH = 300;

function removeSuffixes(name: string): string[] {
  const shorterName = name.replace(NAME_SUFFIX_PATTERN, "").trim();
  return shorterName === name ? [name] : [name, ...removeSuffixes(shorterName)];
}

export interface NameLookup {
  nameKey: string;
  /** The name said "Token" or "Emblem", so a deck card of the same name is not meant. */
  isNonDeckCard: boolean;
}

/** Returns the readings of an imported `name`, from the most literal to the least. */
export function listNameLookups(name: string): NameLookup[] {
  const wholeName = name.trim().slice(0, MAX_NAME_LENGTH);
  const frontName = wholeName.split("/")[0]?.trim() ?? "";
  const names = [...new Set([...removeSuffixes(wholeName), ...removeSuffixes(frontName)])];
  const tokenNames = names
    .filter((text) => TOKEN_PATTERN.test(text))
    .map((text) => text.replace(/^emblem: (.*)/i, "$1 Emblem").replace(TOKEN_PATTERN, ""));
  return [
    ...names.map((text) => ({ nameKey: getNameKey(text), isNonDeckCard: false })),
    ...tokenNames.map((text) => ({ nameKey: getNameKey(text), isNonDeckCard: true })),
  ];
}

/** Returns the spellings that the catalog may have for `collectorNo`: `042/102` gives `42`. */
export function listCollectorNumberForms(collectorNo: string): string[] {
  const number = collectorNo
    .trim()
    .replace(/^#|\/.*$/g, "")
    .replace("*", "★");
  const unpaddedNumber = number.replace(/^0+(?=\d)/, "");
  const forms = [
    number,
    unpaddedNumber,
    unpaddedNumber.toLowerCase(),
    unpaddedNumber.toUpperCase(),
  ];
  return [...new Set([collectorNo, ...forms])];
}
