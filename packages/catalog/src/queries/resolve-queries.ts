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

function normalizeId(id: string): string {
  return id.trim().toLowerCase();
}

/** Needs no names or sets, so it runs before the requests are created. */
async function matchByIds(
  database: CatalogDatabase,
  references: readonly CardReference[],
): Promise<(Match | undefined)[]> {
  const ids = references.flatMap(({ id }) => (id ? [id, normalizeId(id)] : []));
  const rowById = await loadPrintingsById(database, [...new Set(ids)]);
  return references.map(({ id }) => {
    const row = id ? (rowById.get(id) ?? rowById.get(normalizeId(id))) : undefined;
    return row && { row, matchedBy: "id", isPrintingGuessed: false };
  });
}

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

function listNumberPairs({ reference: { collectorNo }, setIds }: Request): [string, string][] {
  const forms = collectorNo ? listCollectorNumberForms(collectorNo) : [];
  return setIds.flatMap((setId) => forms.map((form): [string, string] => [setId, form]));
}

const matchBySetAndNumber: Step = async (database, requests) => {
  const pairsByRequest = new Map(requests.map((request) => [request, listNumberPairs(request)]));
  const rowsByPair = await loadPrintingsInSets(
    database,
    "collectorNo",
    [...pairsByRequest.values()].flat(),
  );
  return (request) => {
    const pairs = pairsByRequest.get(request) ?? [];
    const rows = pairs.flatMap((pair) => rowsByPair.get(getPairKey(...pair)) ?? []);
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
  const hasSetReference = references.some(({ setCode, setName }) => setCode || setName);
  const listSetIds = hasSetReference ? await loadSetResolver(database, games) : () => [];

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

function toResolvedReference({ row, matchedBy, isPrintingGuessed }: Match): ResolvedReference {
  const { id, oracleId, game, name, setId, collectorNo } = row;
  const variants = decodeVariants(row.variants);
  const isDeckCard = row.isDeckCard === 1;
  const card = { id, oracleId, game, name, setId, collectorNo, variants, isDeckCard };
  return { card, matchedBy, isPrintingGuessed };
}

/** Runs each of `STEPS` on the `references` that the earlier ones did not match. */
async function matchBySteps(
  database: CatalogDatabase,
  references: readonly CardReference[],
  games: readonly GameCode[],
): Promise<Map<CardReference, Match | undefined>> {
  const matchByReference = new Map<CardReference, Match | undefined>();
  let requests = references.length > 0 ? await createRequests(database, references, games) : [];
  for (const step of STEPS) {
    if (requests.length === 0) {
      break;
    }
    const findMatch = await step(database, requests);
    for (const request of requests) {
      matchByReference.set(request.reference, findMatch(request));
    }
    requests = requests.filter(({ reference }) => !matchByReference.get(reference));
  }
  return matchByReference;
}

/**
 * Finds the printing for each of `references`, or null, trying in order: id, vendor id, set and
 * number (when the name agrees), set and name, name. The number of statements is bounded, so pass
 * thousands of references at once. `game` restricts the matching by set and by name.
 */
export async function resolveCardReferences(
  database: CatalogDatabase,
  references: readonly CardReference[],
  game?: GameCode,
): Promise<(ResolvedReference | null)[]> {
  const idMatches = await matchByIds(database, references);
  const matchByReference = await matchBySteps(
    database,
    references.filter((_, index) => !idMatches[index]),
    game ? [game] : GAME_CODES,
  );
  return references.map((reference, index) => {
    const match = idMatches[index] ?? matchByReference.get(reference);
    return match ? toResolvedReference(match) : null;
  });
}
