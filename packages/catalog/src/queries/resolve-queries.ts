import { GAME_CODES, type GameCode } from "@cardloft/rules/cards";

import { decodeVariants } from "./card-rows";
import type { CatalogDatabase } from "./catalog-database";
import type { CardReference, ResolvedReference } from "./reference";
import { listCollectorNumberForms, listNameLookups } from "./reference-keys";
import {
  getPairKey,
  loadCardsByNameKey,
  loadPrintingsById,
  loadPrintingsByVendorId,
  loadPrintingsInSets,
  loadSetResolver,
  type PrintingRow,
  type VendorField,
} from "./resolve-lookups";

type Match = Omit<ResolvedReference, "card"> & { row: PrintingRow };

/** A reference with the sets and cards that its text can mean, the most likely first. */
interface Request {
  reference: CardReference;
  setIds: string[];
  namedCards: { oracleKey: number; cardId: string; hasOtherPrintings: number }[];
}

/** Loads what `requests` need in one batch and returns the matcher for a single request. */
type Step = (
  database: CatalogDatabase,
  requests: Request[],
) => Promise<(request: Request) => Match | undefined>;

function agreesWithName({ reference, namedCards }: Request, row: PrintingRow): boolean {
  return !reference.name?.trim() || namedCards.some((card) => card.oracleKey === row.oracleKey);
}

const matchById: Step = async (database, requests) => {
  const listIds = ({ reference: { id } }: Request) => (id ? [id, id.trim().toLowerCase()] : []);
  const rowById = await loadPrintingsById(database, requests.flatMap(listIds));
  return (request) => {
    const [row] = listIds(request).flatMap((id) => rowById.get(id) ?? []);
    return row && { row, matchedBy: "id", isPrintingGuessed: false };
  };
};

function createVendorIdStep(field: VendorField): Step {
  return async (database, requests) => {
    const vendorIds = requests.flatMap(({ reference }) => reference[field] ?? []);
    const rowsByVendorId = await loadPrintingsByVendorId(database, field, vendorIds);
    return (request) => {
      const { [field]: vendorId, collectorNo } = request.reference;
      const rows = (vendorId === undefined ? [] : (rowsByVendorId.get(vendorId) ?? [])).filter(
        (row) => request.namedCards.length === 0 || agreesWithName(request, row),
      );
      const numberedRow = rows.find((row) => row.collectorNo === collectorNo);
      const row = numberedRow ?? rows[0];
      const isPrintingGuessed = !numberedRow && rows.some((other) => other.id !== row?.id);
      return row && { row, matchedBy: "vendorId", isPrintingGuessed };
    };
  };
}

const matchBySetAndNumber: Step = async (database, requests) => {
  const listPairs = ({ reference: { collectorNo }, setIds }: Request) =>
    setIds.flatMap((setId) =>
      (collectorNo ? listCollectorNumberForms(collectorNo) : []).map((form): [string, string] => [
        setId,
        form,
      ]),
    );
  const rowsByPair = await loadPrintingsInSets(
    database,
    "collectorNo",
    requests.flatMap(listPairs),
  );
  return (request) => {
    const rows = listPairs(request).flatMap((pair) => rowsByPair.get(getPairKey(...pair)) ?? []);
    const namedRow = rows.find((candidate) => agreesWithName(request, candidate));
    // Apps invent their own names for tokens, so an unknown name does not rule out the first row.
    const isUnknownToken = request.namedCards.length === 0 && rows[0]?.isDeckCard === 0;
    const row = namedRow ?? (isUnknownToken ? rows[0] : undefined);
    return row && { row, matchedBy: "setAndNumber", isPrintingGuessed: !namedRow };
  };
};

const matchBySetAndName: Step = async (database, requests) => {
  const listPairs = ({ setIds, namedCards }: Request) =>
    setIds.flatMap((setId) => namedCards.map((card): [string, number] => [setId, card.oracleKey]));
  const rowsByPair = await loadPrintingsInSets(database, "oracleKey", requests.flatMap(listPairs));
  return (request) => {
    const rows = listPairs(request).flatMap((pair) => rowsByPair.get(getPairKey(...pair)) ?? []);
    const [row] = rows;
    const isPrintingGuessed =
      Boolean(request.reference.collectorNo) ||
      rows.some((other) => other.setId === row?.setId && other.id !== row.id);
    return row && { row, matchedBy: "setAndName", isPrintingGuessed };
  };
};

const matchByName: Step = async (database, requests) => {
  const cardIds = requests.flatMap(({ namedCards }) => namedCards[0]?.cardId ?? []);
  const rowById = await loadPrintingsById(database, cardIds);
  return ({ reference: { setCode, setName }, namedCards: [card, ...otherCards] }) => {
    const row = card && rowById.get(card.cardId);
    const isPrintingGuessed =
      Boolean(setCode || setName || card?.hasOtherPrintings) ||
      otherCards.some((other) => other.oracleKey !== card?.oracleKey);
    return row && { row, matchedBy: "name", isPrintingGuessed };
  };
};

const STEPS = [
  matchById,
  createVendorIdStep("tcgplayerId"),
  createVendorIdStep("cardmarketId"),
  createVendorIdStep("mtgoId"),
  matchBySetAndNumber,
  matchBySetAndName,
  matchByName,
];

async function createRequests(
  database: CatalogDatabase,
  references: readonly CardReference[],
  games: readonly GameCode[],
): Promise<Request[]> {
  const lookupLists = references.map(({ name }) => (name ? listNameLookups(name) : []));
  const nameKeys = new Set(lookupLists.flat().map((lookup) => lookup.nameKey));
  const cardsByNameKey = await loadCardsByNameKey(database, games, [...nameKeys]);
  const listSetIds = await loadSetResolver(database, games);

  return references.map((reference, index) => {
    const cards = (lookupLists[index] ?? []).flatMap(({ nameKey, isNonDeckCard }) =>
      (cardsByNameKey.get(nameKey) ?? []).filter((card) => !(isNonDeckCard && card.isDeckCard)),
    );
    // Punctuation alone tells some names apart, such as "Glimpse, the Unthinkable".
    const exactCards = cards.filter(
      (card) => card.name === reference.name && card.isDeckCard === cards[0]?.isDeckCard,
    );
    return { reference, setIds: listSetIds(reference), namedCards: [...exactCards, ...cards] };
  });
}

function toResolvedReference({ row, ...match }: Match): ResolvedReference {
  const { id, oracleId, game, name, setId, collectorNo } = row;
  const variants = decodeVariants(row.variants);
  const isDeckCard = row.isDeckCard === 1;
  return { card: { id, oracleId, game, name, setId, collectorNo, variants, isDeckCard }, ...match };
}

/**
 * Finds the printing for each of `references`, or null, trying in order: id, vendor id, set and
 * number (when the name agrees), set and name, name. The number of statements is constant, so pass
 * thousands of references at once. `game` restricts the matching by set and by name.
 */
export async function resolveCardReferences(
  database: CatalogDatabase,
  references: readonly CardReference[],
  game?: GameCode,
): Promise<(ResolvedReference | null)[]> {
  const requests = await createRequests(database, references, game ? [game] : GAME_CODES);
  const resultByRequest = new Map<Request, ResolvedReference>();
  for (const step of STEPS) {
    const pendingRequests = requests.filter((request) => !resultByRequest.has(request));
    const findMatch = await step(database, pendingRequests);
    for (const request of pendingRequests) {
      const match = findMatch(request);
      if (match) {
        resultByRequest.set(request, toResolvedReference(match));
      }
    }
  }
  return requests.map((request) => resultByRequest.get(request) ?? null);
}
