import { groupBy, sortByKey } from "@cardloft/rules/arrays";
import { MANA_COLORS, type Card } from "@cardloft/rules/cards";
import { canBeCommander } from "@cardloft/rules/deck";
import { getNameKey, normalizeSearchText } from "@cardloft/rules/text";

import {
  encodeFaces,
  encodeLegalities,
  NAME_KIND,
  type CardNamesTable,
  type OracleCardsTable,
  type OracleTextsTable,
  type SqlBoolean,
} from "../schema";
import type { CatalogCard } from "./catalog-content";

export interface OracleGroup {
  oracleKey: number;
  isPrimaryForName: boolean;
  /** The default printing comes first. */
  printings: [CatalogCard, ...CatalogCard[]];
}

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

/** Groups printings by oracle id and numbers the groups in name order. */
export function groupByOracleId(cards: CatalogCard[]): OracleGroup[] {
  const cardsByPriority = [...cards].sort(
    (first, second) => second.defaultPriority - first.defaultPriority,
  );
  const groups = sortByKey(
    groupBy(cardsByPriority, (card) => card.oracleId).values(),
    ([card]) => `${normalizeSearchText(card.name)}\t${card.isDeckCard ? 0 : 1}`,
  );
  const seenNames = new Set<string>();
  return groups.map((printings, index) => {
    const qualifiedName = `${printings[0].game}:${printings[0].name}`;
    const isPrimaryForName = !seenNames.has(qualifiedName);
    seenNames.add(qualifiedName);
    return { oracleKey: index + 1, isPrimaryForName, printings };
  });
}

export function toOracleCardRow(group: OracleGroup): OracleCardsTable {
  const [card] = group.printings;
  return {
    oracleKey: group.oracleKey,
    oracleId: card.oracleId,
    game: card.game,
    name: card.name,
    typeLine: card.typeLine,
    colors: JSON.stringify(card.colors),
    colorIdentity: MANA_COLORS.filter((color) => card.colorIdentity.includes(color)).join(""),
    manaValue: card.manaValue,
    isDeckCard: toSqlBoolean(card.isDeckCard),
    isPrimaryForName: toSqlBoolean(group.isPrimaryForName),
    isCommanderCandidate: toSqlBoolean(card.isDeckCard && canBeCommander(card)),
    defaultPrintingId: card.id,
  };
}

function getSearchText(card: Card): string {
  const texts = card.faces.flatMap(({ rulesText, attacks = [] }) => [
    rulesText.replace(/\([^()]*\)/g, ""),
    ...attacks.flatMap((attack) => [attack.name, attack.text]),
  ]);
  return normalizeSearchText(texts.join(" "));
}

export function toOracleTextRow({ oracleKey, printings: [card] }: OracleGroup): OracleTextsTable {
  return {
    oracleKey,
    searchType: normalizeSearchText(card.typeLine),
    searchText: getSearchText(card),
    legalities: encodeLegalities(card.legalities),
    faces: encodeFaces(card),
  };
}

export function toCardNameRows({ oracleKey, printings }: OracleGroup): CardNamesTable[] {
  const rowByNameKey = new Map<string, CardNamesTable>();
  const addName = (name: string, kind: CardNamesTable["kind"], printingId: string | null) => {
    const nameKey = getNameKey(name);
    if (nameKey !== "" && !rowByNameKey.has(nameKey)) {
      const searchName = normalizeSearchText(name);
      rowByNameKey.set(nameKey, { nameKey, oracleKey, searchName, kind, printingId });
    }
  };

  addName(printings[0].name, NAME_KIND.full, null);
  printings[0].faces.forEach((face, faceIndex) =>
    addName(face.name, faceIndex === 0 ? NAME_KIND.frontFace : NAME_KIND.otherFace, null),
  );
  for (const { id, printedName } of printings) {
    for (const name of printedName?.split(" // ") ?? []) {
      addName(name, NAME_KIND.printed, id);
    }
  }
  return [...rowByNameKey.values()];
}
