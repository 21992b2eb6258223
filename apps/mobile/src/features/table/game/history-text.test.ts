import { buildHistory, createSession, LIFE } from "@cardloft/rules/table";
import {
  buildAdjustment,
  buildDamageCounter,
  buildTableSetup,
} from "@cardloft/rules/table-testing";

import { describeHistoryEntry } from "./history-text";

test.each([
  [[buildAdjustment(2, LIFE, -40), buildAdjustment(2, LIFE, -2)], 2, "Life: 40 to −2", -42],
  [[buildAdjustment(2, LIFE, 1), buildAdjustment(2, LIFE, -1)], 2, "Life: back at 40", 0],
  [
    [buildAdjustment(1, buildDamageCounter(3, 1), 6)],
    1,
    "Damage from Player 3’s partner: 0 to 6",
    6,
  ],
  [[{ type: "nextPhase" }], 1, "Moved to Upkeep", null],
  [[{ type: "passTurn" }], 2, "Began their turn", null],
  [[{ type: "passTurn" }, { type: "previousPhase" }], 1, "Went back to Cleanup", null],
  [[3, null].map((seat) => ({ type: "setMonarch", seat })), 3, "Stopped being the monarch", null],
])("history line %# names the player and the change", (actions, seat, text, delta) => {
  const events = actions.map((action) => ({ action, occurredAt: 0 }));

  const entry = buildHistory(createSession(buildTableSetup(), 0), events).at(-1);

  expect(describeHistoryEntry(entry)).toEqual({ seat, text, delta });
});
