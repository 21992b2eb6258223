import fc from "fast-check";

import { splitIntoChunks } from ".";

const itemsArbitrary = fc.array(fc.integer());
const chunkSizeArbitrary = fc.integer({ min: 1, max: 5 });

test("the chunks hold every item in order", () => {
  fc.assert(
    fc.property(itemsArbitrary, chunkSizeArbitrary, (items, chunkSize) => {
      expect(splitIntoChunks(items, chunkSize).flat()).toEqual(items);
    }),
    { seed: 1 },
  );
});

test("only the last chunk is shorter than chunkSize", () => {
  expect(splitIntoChunks([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
});
