import { createSeededRandom } from "../random";
import { buildCard } from "../testing";
import { dealSampleHand, drawCard, putCardOnBottom, takeMulligan } from "./sample-hand";

const deck = Array.from({ length: 40 }, (_, index) => buildCard({ name: `Card ${index}` }));
const random = createSeededRandom(1);

test("draws the top card of the library", () => {
  const state = dealSampleHand(deck, random);

  expect(drawCard(state).hand).toEqual([...state.hand, state.library[0]]);
});

test("each mulligan draws seven and adds one card to put on the bottom", () => {
  const state = takeMulligan(takeMulligan(dealSampleHand(deck, random), random), random);

  expect([state.hand.length, state.library.length, state.pendingBottomCount]).toEqual([7, 33, 2]);
});

test("puts the chosen card on the bottom of the library", () => {
  const state = takeMulligan(dealSampleHand(deck, random), random);

  const result = putCardOnBottom(state, 3);

  expect([result.library.at(-1), result.pendingBottomCount]).toEqual([state.hand[3], 0]);
});
