import { buildCard } from "@cardloft/rules/testing";

import { fitFontSize, getSideFaces, truncateRulesText } from "./card-layout";

const BOX = { width: 240, height: 120, minimumFontSize: 6, maximumFontSize: 15 };

function buildTwoFacedCard(layout) {
  const faces = [buildCard({ name: "Day" }).faces[0], buildCard({ name: "Night" }).faces[0]];
  return buildCard({ layout, faces });
}

test("short rules text gets the maximum font size", () => {
  expect(fitFontSize("Flying", BOX)).toBe(15);
});

test("longer rules text gets a smaller font size", () => {
  expect(fitFontSize("Draw a card. ".repeat(40), BOX)).toBeLessThan(
    fitFontSize("Draw a card. ".repeat(20), BOX),
  );
});

test("a transforming card shows one face on each side", () => {
  const card = buildTwoFacedCard("transform");

  expect(getSideFaces(card, "back").map((face) => face.name)).toEqual(["Night"]);
});

test("a split card shows both faces on its front", () => {
  const card = buildTwoFacedCard("split");

  expect(getSideFaces(card, "front").map((face) => face.name)).toEqual(["Day", "Night"]);
});

test("truncated rules text keeps its last symbol whole", () => {
  expect(truncateRulesText("Add {W}{U}. Draw a card.", 6)).toBe("Add {W}{U}.…");
});

test("rules text within the limit is not truncated", () => {
  expect(truncateRulesText("Draw a card.", 20)).toBe("Draw a card.");
});
