import { buildCard } from "@cardloft/rules/testing";

import { createTestDatabase } from "../../../../test/test-database";
import { listShowcaseCards } from "./showcase-queries";

test("the showcase has the best card of each of the best colours", async () => {
  const database = await createTestDatabase({
    cards: [
      buildCard({ name: "Second red", manaCost: "{R}", draftRating: 8 }),
      buildCard({ name: "Best red", manaCost: "{R}", draftRating: 9 }),
      buildCard({ name: "Best blue", manaCost: "{U}", draftRating: 7 }),
      buildCard({ name: "Best green", manaCost: "{G}", draftRating: 1 }),
    ],
  });

  const cards = await listShowcaseCards(database, "mtg:tst", 2);

  expect(cards.map((card) => card.name)).toEqual(["Best red", "Best blue"]);
  await database.destroy();
});
