import { createFooterScorer } from ".";

const PRINTING = { setCode: "emb", collectorNo: "94" };

test.each([
  [["U 0094", "EMB • EN Jo Painter"], 3],
  [["094/214 U", "EMB*EN"], 3],
  [["U OO94", "EMBEN"], 3],
  [["U 0095", "EMB • EN"], 2],
  [["© 1993-2009 Wizards 94/249"], 1],
  [["12/94"], 0],
  [["94"], 0],
  [[], 0],
])("scores the footer %j as %i", (lines, expectedScore) => {
  expect(createFooterScorer(lines)(PRINTING)).toBe(expectedScore);
});
