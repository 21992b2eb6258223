import { parseCardLine } from "./card-line";

test.each([
  "4 Ridge Raider",
  "4x Ridge Raider",
  "4 X Ridge Raider",
  "x4 Ridge Raider",
  "Ridge Raider x4",
  "4,Ridge Raider",
  "- 4 Ridge Raider",
  "4 [] Ridge Raider",
  "4 Ridge Raider #!Ramp #cheap",
  "4x Ridge Raider [Ramp,Draw] ^Have,#37d67a^",
])("reads the quantity and name of %s", (line) => {
  expect(parseCardLine(line)).toMatchObject({
    quantity: 4,
    zone: null,
    reference: { name: "Ridge Raider" },
  });
});

test.each([
  ["1 Bolt (EMB) 12", "emb", "12"],
  ["1x Bolt (emb) 820★ *F* [Burn]", "emb", "820★"],
  ["1 Bolt (PLST) CMR-162", "plst", "CMR-162"],
  ["1 Bolt (EMB)", "emb", undefined],
  ["1 Bolt (DAR) 7", "dom", "7"],
  ["1 [EMB] Bolt", "emb", undefined],
  ["1 [EMB:12] Bolt", "emb", "12"],
  ["1 [EMB#12] Bolt", "emb", "12"],
  ["1 Bolt [EMB] 12", "emb", "12"],
  ["1 Bolt <showcase> [EMB] (F)", "emb", undefined],
  ["1 Bolt|EMB|2", "emb", undefined],
])("reads the printing of %s", (line, setCode, collectorNo) => {
  expect(parseCardLine(line).reference).toEqual({ name: "Bolt", setCode, collectorNo });
});

test.each([
  "Wear // Tear",
  "Hazmat Suit (Used)",
  "+2 Mace",
  "1996 World Champion",
  "X",
  "Summon: Titan",
  "X, Mystery Racer",
])("keeps the name %s intact", (name) => {
  expect(parseCardLine(`1 ${name}`).reference.name).toBe(name);
});

test.each([
  ["SB: 2 Bolt", "side"],
  ["Commander: Bolt", "commander"],
  ["1x Bolt (emb) 1 [Sideboard]", "side"],
  ["1x Bolt (emb) 1 [Commander{top}]", "commander"],
  ["1x Bolt *CMDR*", "commander"],
  ["1 Bolt # !Commander", "commander"],
  ["1x Bolt (emb) 1 [Ideas{noDeck}{noPrice},Commander]", "excluded"],
  ["1x Selfless Commander (emb) 1 [Commander Support]", null],
])("reads the zone of %s", (line, expectedZone) => {
  expect(parseCardLine(line).zone).toBe(expectedZone);
});

test.each([
  ["1 Bolt (EMB) 1 *F*", "foil"],
  ["1 Bolt (EMB) 1 *E*", "etched"],
  ["1 Foil", "nonfoil"],
])("reads the finish of %s", (line, expectedFinish) => {
  expect(parseCardLine(line).finish).toBe(expectedFinish);
});
