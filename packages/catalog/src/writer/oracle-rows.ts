import { groupBy, sortByKey } from "@cardloft/rules/arrays";
import { MANA_COLORS, type Card } from "@cardloft/rules/cards";
import { canBeCommander } from "@cardloft/rules/deck";
import { getNameKey, normalizeSearchText } from "@cardloft/rules/text";

import {
  encodeFaces,
  encodeLegalities,
  NAME_BLOCK_SIZE,
  NAME_KIND,
  type CardNamesTable,
  type NameBlocksTable,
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

/** Lists a card's names in `NAME_KIND` order, with repeats. */
function listNames({ printings }: OracleGroup) {
  const [card] = printings;
  const faceNames = card.faces.map(({ name }, faceIndex) => ({
    name,
    kind: faceIndex === 0 ? NAME_KIND.frontFace : NAME_KIND.otherFace,
    printingId: null,
  }));
  const printedNames = printings.flatMap(({ id, printedName }) =>
    (printedName?.split(" // ") ?? []).map((name) => ({
      name,
      kind: NAME_KIND.printed,
      printingId: id,
    })),
  );
  return [
    { name: card.name, kind: NAME_KIND.full, printingId: null },
    ...faceNames,
    ...printedNames,
  ];
}

function getSearchNames(group: OracleGroup): string {
  const names = new Set(listNames(group).map(({ name }) => name));
  const words = new Set(normalizeSearchText([...names].join(" ")).split(" "));
  return [...words].map((word) => ` ${word}`).join("");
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
    searchNames: getSearchNames(group),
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

export function toCardNameRows(group: OracleGroup): CardNamesTable[] {
  const rows = listNames(group).map(({ name, kind, printingId }) => ({
    nameKey: getNameKey(name),
    oracleKey: group.oracleKey,
    kind,
    printingId,
  }));
  return [...groupBy(rows, (row) => row.nameKey).values()].map(([firstRow]) => firstRow);
}

export function listNameBlockRows(groups: OracleGroup[]): NameBlocksTable[] {
  const blocks = groupBy(groups, ({ oracleKey }) => oracleKey - (oracleKey % NAME_BLOCK_SIZE));
  return [...blocks].map(([firstOracleKey, blockGroups]) => ({
    firstOracleKey,
    searchNames: blockGroups.map(getSearchNames).join(""),
  }));
}
