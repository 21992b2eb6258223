import { groupBy } from "@cardloft/rules/arrays";
import { groupEqualEntries, sumQuantities } from "@cardloft/rules/collection";
import fc from "fast-check";
import { sql } from "kysely";

import {
  BEAR,
  BEAR_REPRINT,
  BOLT,
  CARDS,
  createCollection,
  NOW,
  SPARKMOUSE,
} from "../../../../test/collection-fixture";
import { writeCatalogFile } from "../../../../test/test-database";
import { attachCatalog } from "../../../database/app-database";
import { applyPage } from "../../sync/pull-queries";
import { applyQuantityChanges, listEntries, updateEntryGroup } from "./entry-queries";
import { toEntry } from "./entry-rows";
import { listImports, saveImport, undoImport } from "./import-queries";
import { listSetProgress } from "./progress-queries";
import { getOldestFreshDate, getValueBreakdown, getValueSummary } from "./value-queries";

/** Shares its set and collector number with `BEAR`. */
const BEAR_MISPRINT = { ...BEAR, id: "id:Bear misprint", rarity: "special" };
const ALL_CARDS = [...CARDS, BEAR_MISPRINT];
/** The second catalog drops `BOLT`, and changes the set, rarity and price of other cards. */
const CATALOGS = [
  ALL_CARDS,
  [
    { ...BEAR, rarity: "mythic", priceCentsByVariant: { foil: 7 }, priceDate: "2027-01-10" },
    { ...BEAR_REPRINT, setId: BEAR.setId, collectorNo: "11" },
    BEAR_MISPRINT,
    SPARKMOUSE,
  ],
];

const cardArbitrary = fc.constantFrom(BEAR, BOLT, ...ALL_CARDS);
const variantArbitrary = fc.constantFrom("nonfoil", "foil");
const copiesArbitrary = fc.record({
  card: cardArbitrary,
  variant: variantArbitrary,
  condition: fc.constantFrom("NM", "LP"),
  quantity: fc.integer({ min: 1, max: 3 }),
  isProxy: fc.boolean(),
  isVirtual: fc.boolean(),
});

function toEntryContent({ card, ...attributes }) {
  const defaults = { language: "en", binder: "", notes: "", addedAt: NOW };
  return { ...defaults, ...attributes, game: card.game, cardId: card.id, cardName: card.name };
}

/** Every kind of write that can change a total. Each uses the fields of a step that it needs. */
const OPERATIONS = {
  addCopies: ({ addCard }, { copies }) => addCard(copies.card, copies),
  async changeQuantity({ database }, { card, delta }) {
    const entries = await listEntries(database, [card.id]);
    const changes = entries.map(({ id }) => ({ entryId: id, delta }));
    await applyQuantityChanges(database, changes, NOW);
  },
  async editEntry({ database }, { card, copies }) {
    const [group] = groupEqualEntries(await listEntries(database, [card.id]));
    if (group?.game === copies.card.game) {
      await updateEntryGroup(database, { ...group, ...toEntryContent(copies) }, NOW);
    }
  },
  importFile({ database, context }, { card, copies }) {
    const entries = [copies, { ...copies, card }].map(toEntryContent);
    return saveImport(database, { game: "mtg", fileName: "", contentHash: "", entries }, context);
  },
  async undoImport({ database }) {
    const [savedImport] = await listImports(database);
    await undoImport(database, savedImport?.id ?? "", NOW);
  },
  pullEntry({ database }, { copies, delta }) {
    const { isProxy: proxy, isVirtual: virtual } = copies;
    const row = { id: "pulled", proxy, virtual, updatedAt: NOW, deleted: delta < 0 };
    const collectionEntries = [{ ...toEntryContent(copies), ...row }];
    return applyPage(database, { collectionEntries, decks: [], unlocks: [], cursor: "" });
  },
  removeRows: ({ database }, { card }) =>
    database.deleteFrom("collectionEntries").where("cardId", "=", card.id).execute(),
  refreshPrice: ({ database }, { card, copies, price }) =>
    database
      .insertInto("cardPrices")
      .values({ cardId: card.id, variant: copies.variant, ...price })
      .onConflict((conflict) => conflict.doUpdateSet(price))
      .execute(),
  async changeCatalog(collection) {
    const { database, context } = collection;
    collection.cards = CATALOGS.find((cards) => cards !== collection.cards);
    await sql`detach database catalog`.execute(database);
    await attachCatalog(database, await writeCatalogFile({ cards: collection.cards }));
    await sql`update catalogInfo set contentVersion = ${context.createId()}`.execute(database);
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom("addCopies", "addCopies", ...Object.keys(OPERATIONS)),
  card: cardArbitrary,
  copies: copiesArbitrary,
  delta: fc.constantFrom(-3, -1, 1),
  price: fc.record({
    priceCents: fc.nat(500),
    priceDate: fc.constantFrom("2026-12-01", "2027-01-09", "2027-01-10"),
  }),
  /** Without a read, the changes of several steps reach the totals together. */
  isFollowedByRead: fc.boolean(),
});

/** Returns the live entries of a scope with their cards and current prices, without the index. */
async function listPricedEntries({ database, cards, listRows }, { game, virtual }) {
  const prices = await database.selectFrom("cardPrices").selectAll().execute();
  return (await listRows())
    .filter((row) => !row.deleted && row.game === game)
    .filter((row) => virtual === "include" || row.virtual === Number(virtual === "only"))
    .map(toEntry)
    .map((entry) => {
      const card = cards.find(({ id }) => id === entry.cardId);
      const refreshedPrice = prices.find(
        ({ cardId, variant, priceDate }) =>
          cardId === card?.id && variant === entry.variant && priceDate >= (card.priceDate ?? ""),
      );
      const { priceCents, priceDate } = refreshedPrice ?? {
        priceCents: card?.priceCentsByVariant[entry.variant],
        priceDate: card?.priceDate,
      };
      const isPriced = !entry.isProxy && priceCents !== undefined;
      return { ...entry, card, priceCents, priceDate, isPriced };
    });
}

function sumEntries(entries) {
  const pricedEntries = entries.filter(({ isPriced }) => isPriced);
  return {
    quantity: sumQuantities(entries),
    valueCents: pricedEntries.reduce((sum, entry) => sum + entry.quantity * entry.priceCents, 0),
  };
}

function mapGroups(items, getKey, getValue) {
  return new Map([...groupBy(items, getKey)].map(([key, group]) => [key, getValue(group)]));
}

function recountTotals(entries) {
  const pricedEntries = entries.filter(({ isPriced }) => isPriced);
  const catalogEntries = entries.filter(({ card }) => card);
  const countNumbers = (group) => new Set(group.map(({ card }) => card.collectorNo)).size;
  return {
    ...sumEntries(entries),
    unpricedQuantity: sumQuantities(entries.filter((entry) => !entry.isProxy && !entry.isPriced)),
    staleQuantity: sumQuantities(
      pricedEntries.filter((entry) => entry.priceDate < getOldestFreshDate(NOW)),
    ),
    priceDate:
      pricedEntries
        .map(({ priceDate }) => priceDate)
        .sort()
        .at(-1) ?? null,
    byRarity: mapGroups(catalogEntries, ({ card }) => card.rarity, sumEntries),
    bySet: mapGroups(catalogEntries, ({ card }) => card.setId, sumEntries),
    ownedCountBySet: mapGroups(catalogEntries, ({ card }) => card.setId, countNumbers),
  };
}

async function readStoredTotals(database, scope) {
  const { rarityValues, setValues } = await getValueBreakdown(database, scope);
  const startedSets = (await listSetProgress(database, scope)).filter(
    (set) => set.ownedCount !== 0,
  );
  const getTotal = ([{ quantity, valueCents }]) => ({ quantity, valueCents });
  return {
    ...(await getValueSummary(database, scope, NOW)),
    byRarity: mapGroups(rarityValues, ({ rarity }) => rarity, getTotal),
    bySet: mapGroups(setValues, ({ setId }) => setId, getTotal),
    ownedCountBySet: new Map(startedSets.map((set) => [set.id, set.ownedCount])),
  };
}

async function expectRecountedTotals(collection) {
  for (const game of ["mtg", "pokemon"]) {
    const virtualEntries = await listPricedEntries(collection, { game, virtual: "only" });
    for (const virtual of ["exclude", "include", "only"]) {
      expect(await readStoredTotals(collection.database, { game, virtual })).toEqual({
        ...recountTotals(await listPricedEntries(collection, { game, virtual })),
        virtualQuantity: sumQuantities(virtualEntries),
      });
    }
  }
}

test("the stored totals equal a full recount after any sequence of writes", () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: "max" }), async (steps) => {
      const collection = { ...(await createCollection(ALL_CARDS)), cards: ALL_CARDS };
      for (const step of steps) {
        await OPERATIONS[step.operation](collection, step);
        if (step.isFollowedByRead) {
          await expectRecountedTotals(collection);
        }
      }
      await expectRecountedTotals(collection);
      await collection.database.destroy();
    }),
    { numRuns: 40 },
  ));
