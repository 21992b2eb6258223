import fc from "fast-check";

import { PLAY_BOOSTER_SLOTS } from "../booster";
import { buildBoosterCards, simulateDraft } from "../draft-testing";
import { createSeededRandom } from "../random";
import { dealDraft, getOpponentSeatNo, getPool, getSeatView, playRound, SEAT_NUMBERS } from ".";

const boosterCards = buildBoosterCards();
const finishedDraft = simulateDraft(boosterCards, "random", 1);
const draftArbitrary = fc
  .tuple(fc.constantFrom("random", "easy", "medium", "hard"), fc.integer())
  .map(([strategy, seed]) => simulateDraft(boosterCards, strategy, seed));

function getSortedIds(cards) {
  return cards.map((card) => card.id).sort();
}

test("every card dealt is picked exactly once", () => {
  fc.assert(
    fc.property(draftArbitrary, (draft) => {
      const pools = SEAT_NUMBERS.map((seatNo) => getPool(draft, seatNo));
      expect(pools.map((pool) => pool.length)).toEqual(Array(8).fill(42));
      expect(getSortedIds(pools.flat())).toEqual(getSortedIds(draft.openedPacks.flat(2)));
    }),
    { numRuns: 20 },
  );
});

test("no dealt pack repeats a name", () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const draft = dealDraft(boosterCards, PLAY_BOOSTER_SLOTS, createSeededRandom(seed));
      const nameCounts = draft.openedPacks
        .flat()
        .map((pack) => new Set(pack.map((card) => card.name)).size);
      expect(nameCounts).toEqual(Array(24).fill(14));
    }),
    { numRuns: 20 },
  );
});

test.each([
  { packNo: 1, seatNo: 1, passerSeatNo: 8 },
  { packNo: 1, seatNo: 4, passerSeatNo: 3 },
  { packNo: 2, seatNo: 1, passerSeatNo: 2 },
  { packNo: 2, seatNo: 8, passerSeatNo: 1 },
  { packNo: 3, seatNo: 1, passerSeatNo: 8 },
])(
  "in pack $packNo, seat $seatNo receives what seat $passerSeatNo left",
  ({ packNo, seatNo, passerSeatNo }) => {
    const firstPickIndex = (packNo - 1) * 14;
    const takenCard = getPool(finishedDraft, passerSeatNo)[firstPickIndex];
    const openedPack = finishedDraft.openedPacks[packNo - 1][passerSeatNo - 1];
    expect(getSeatView(finishedDraft, seatNo, firstPickIndex + 1)).toMatchObject({
      packNo,
      pickNo: 2,
      passerSeatNo,
      pack: openedPack.filter((card) => card !== takenCard),
    });
  },
);

test("a seat's first pack returns at pick 9 with six cards", () => {
  const { pack } = getSeatView(finishedDraft, 3, 8);
  expect(pack).toHaveLength(6);
  expect(finishedDraft.openedPacks[0][2]).toEqual(expect.arrayContaining(pack));
});

test("playRound rejects a card that is not in the pack", () => {
  const draft = { ...finishedDraft, rounds: [] };
  expect(() => playRound(draft, () => "unknown")).toThrow("not in the pack of seatNo 1");
});

test("playRound rejects a finished draft", () => {
  expect(() => playRound(finishedDraft, (view) => view.pack[0].id)).toThrow("unfinished draft");
});

test("the first-round opponent sits four seats away", () => {
  expect(SEAT_NUMBERS.map(getOpponentSeatNo)).toEqual([5, 6, 7, 8, 1, 2, 3, 4]);
});
