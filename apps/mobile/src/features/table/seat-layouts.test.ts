import { PLAYER_COUNTS } from "@cardloft/rules/table";

import { getSeatLayout } from "./seat-layouts";

test.each(PLAYER_COUNTS)("the positions of %i players run clockwise", (playerCount) => {
  const { rowsAbovePhaseBar, rowsBelowPhaseBar } = getSeatLayout(playerCount);
  const slots = [...rowsAbovePhaseBar, ...rowsBelowPhaseBar].flatMap((row) => row.slots);
  const listPositions = (rotation) =>
    slots.filter((slot) => slot.rotation === rotation).map((slot) => slot.position);

  const clockwisePositions = [
    ...listPositions(0),
    ...listPositions(90).reverse(),
    ...listPositions(180),
    ...listPositions(270),
  ];

  expect(clockwisePositions).toEqual([0, 1, 2, 3, 4, 5].slice(0, playerCount));
});
