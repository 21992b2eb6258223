/** `european` is the seven-grade scale, on which Played ranks below Light Played. */
export type ConditionScale = "american" | "european";

export interface SourceApp {
  name: string;
  /** The app is recognised when a file has all of these header keys. */
  signatureKeys: string[];
  conditionScale: ConditionScale;
  /** Header keys that hold catalog data in this app, but may hold the user's data in another. */
  ignoredKeys?: string[];
}

export const CARDLOFT_APP: SourceApp = {
  name: "Cardloft",
  signatureKeys: ["cardid", "virtual", "game"],
  conditionScale: "american",
};

/** The first match applies. Deckbox precedes Moxfield, whose columns it shares. */
const SOURCE_APPS: SourceApp[] = [
  CARDLOFT_APP,
  { name: "ManaBox", signatureKeys: ["manaboxid"], conditionScale: "european" },
  {
    name: "Dragon Shield",
    signatureKeys: ["foldername", "pricebought"],
    conditionScale: "european",
  },
  {
    name: "Dragon Shield",
    signatureKeys: ["expansioncode", "singlecurrentprice"],
    conditionScale: "european",
  },
  { name: "Cardmarket", signatureKeys: ["idproduct"], conditionScale: "european" },
  {
    name: "Deckbox",
    signatureKeys: ["tradelistcount", "cardnumber"],
    conditionScale: "american",
    ignoredKeys: ["cost", "price"],
  },
  { name: "Moxfield", signatureKeys: ["tradelistcount"], conditionScale: "american" },
  {
    name: "TCGplayer",
    signatureKeys: ["simplename"],
    conditionScale: "american",
    ignoredKeys: ["price", "priceeach"],
  },
  { name: "Archidekt", signatureKeys: ["editioncode", "finish"], conditionScale: "american" },
  { name: "MTGGoldfish", signatureKeys: ["card", "setid"], conditionScale: "american" },
  {
    name: "TopDecked",
    signatureKeys: ["acquireddate", "pricesale"],
    conditionScale: "american",
    ignoredKeys: ["price"],
  },
];

/** The other apps whose files are recognised. */
export const SOURCE_APP_NAMES = [
  ...new Set(SOURCE_APPS.filter((app) => app !== CARDLOFT_APP).map((app) => app.name)),
];

export function detectSourceApp(headerKeys: string[]): SourceApp | null {
  return (
    SOURCE_APPS.find((app) => app.signatureKeys.every((key) => headerKeys.includes(key))) ?? null
  );
}
