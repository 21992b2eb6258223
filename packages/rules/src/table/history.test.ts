import fc from "fast-check";

import { buildAdjustment, buildTableSetup } from "../table-testing";
import { buildHistory, createSession, LIFE, POISON } from ".";

const initialSession = createSession(buildTableSetup(), 0);
const loseLife = (seat, occurredAt) => ({ action: buildAdjustment(seat, LIFE, -1), occurredAt });

function countEventsPerEntry(events) {
  return buildHistory(initialSession, events).map((entry) => entry.events.length);
}

test("taps at most two seconds apart form one entry", () => {
  const events = [0, 2000, 4000, 6001].map((occurredAt) => loseLife(1, occurredAt));

  expect(countEventsPerEntry(events)).toEqual([3, 1]);
});

test("interleaved taps of two players form one entry each", () => {
  const events = [1, 2, 1, 2, 1].map((seat, index) => loseLife(seat, index * 100));

  expect(countEventsPerEntry(events)).toEqual([2, 3]);
});

test("a phase change ends an entry", () => {
  const nextPhase = { action: { type: "nextPhase" }, occurredAt: 100 };

  expect(countEventsPerEntry([loseLife(1, 0), nextPhase, loseLife(1, 200)])).toEqual([1, 1, 1]);
});

test("every event belongs to exactly one entry", () => {
  const actionArbitrary = fc.oneof(
    fc.constantFrom({ type: "nextPhase" }, { type: "passTurn" }),
    fc
      .tuple(fc.integer({ min: 1, max: 4 }), fc.constantFrom(LIFE, POISON), fc.integer())
      .map((parameters) => buildAdjustment(...parameters)),
  );
  fc.assert(
    fc.property(fc.array(actionArbitrary, { size: "medium" }), (actions) => {
      const events = actions.map((action, index) => ({ action, occurredAt: index * 700 }));
      const groupedEvents = buildHistory(initialSession, events).flatMap((entry) => entry.events);
      expect(groupedEvents.sort((a, b) => a.occurredAt - b.occurredAt)).toEqual(events);
    }),
  );
});
