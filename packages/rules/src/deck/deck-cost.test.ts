import { buildCard, buildDeckEntry } from "../testing";
import { getTotalPrice, listMissingCards } from "./deck-cost";

const bear = buildCard({ name: "Bear" });
const bolt = buildCard({ name: "Bolt" });
const buildCosts = (ownedBearQuantity) => ({
  priceCentsByCardId: new Map([
    [bear.id, 200],
    [bolt.id, 900],
  ]),
  ownedQuantityByOracleId: new Map([[bear.oracleId, ownedBearQuantity]]),
});

test("a total counts the copies without a price separately", () => {
  const items = [
    { count: 3, priceCents: 200 },
    { count: 2, priceCents: null },
  ];

  expect(getTotalPrice(items)).toEqual({ priceCents: 600, unpricedCount: 2 });
});

test("owned copies reduce the sum over all zones and printings", () => {
  const entries = [buildDeckEntry(bear, 3), buildDeckEntry({ ...bear, id: "reprint" }, 1, "side")];

  expect(listMissingCards(entries, buildCosts(1))).toEqual([
    { card: bear, count: 3, priceCents: 200 },
  ]);
});

test("a card with enough owned copies is not missing", () => {
  expect(listMissingCards([buildDeckEntry(bear, 2)], buildCosts(4))).toEqual([]);
});

test("the costliest missing card comes first", () => {
  const entries = [buildDeckEntry(bear, 4), buildDeckEntry(bolt, 1)];

  const missingCards = listMissingCards(entries, buildCosts(0));

  expect(missingCards.map(({ card }) => card.name)).toEqual(["Bolt", "Bear"]);
});
