import fc from "fast-check";

import { createSignedInDevices, syncInOrder } from "../../../test/sync-device";
import { getOutboxCounts } from "./outbox-queries";
import { CLOCK_TOLERANCE_MS } from "./sync-engine";

const MINUTE_MS = 60 * 1000;
const RUN_COUNT = 40;

const skewArbitrary = fc.oneof(
  fc.constant(0),
  fc.integer({ min: -10 * MINUTE_MS, max: 10 * MINUTE_MS }),
  fc.integer({ min: -3000 * MINUTE_MS, max: 3000 * MINUTE_MS }),
);
const skewsArbitrary = fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary);
const editArbitrary = fc.record({
  id: fc.constantFrom("entry-1", "entry-2", "deck-1"),
  deleted: fc.constantFrom(0, 0, 1),
});

/** A step without `sync` is an edit. With it, the edit is made during one of the requests. */
const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    elapsedMs: fc.constantFrom(0, 1, 1000, 7 * MINUTE_MS),
    edit: editArbitrary,
    sync: fc.option(fc.record({ editRequestIndex: fc.nat(5), lostResponseIndex: fc.nat(4) }), {
      freq: 2,
    }),
  }),
  { minLength: 5, maxLength: 30, size: "max" },
);

/** Every edit writes a unique label, which identifies the version that a device holds. */
async function getLabels(device) {
  const entries = await device.getRows("collectionEntries");
  const decks = await device.getRows("decks");
  return Object.fromEntries([...entries, ...decks].map((row) => [row.id, row.notes ?? row.name]));
}

function getSnapshot(device) {
  return Promise.all(["collectionEntries", "decks", "deckCards"].map(device.getRows));
}

/** Runs `steps`, syncs until quiescent, and returns the devices and all edits in real-time order. */
async function runScenario(skewsMs, steps, { hasSyncedBefore = false, minimumGapMs = 0 } = {}) {
  const { server, devices } = await createSignedInDevices(skewsMs);
  const edits = [];

  async function applyEdit(device, { id, deleted }) {
    server.time.now += minimumGapMs;
    const label = `edit-${edits.length}`;
    edits.push({ id, label, overwrittenLabel: (await getLabels(device))[id] });
    await (id.startsWith("deck")
      ? device.saveDeck({ id, name: label, deleted, cards: [{ cardId: label }] })
      : device.saveEntry({ id, notes: label, deleted, quantity: 1 - deleted }));
  }

  async function syncWithFaults(device, { edit, sync }) {
    let requestIndex = -1;
    device.transport.intercept = async (send) => {
      requestIndex += 1;
      const response = await send();
      if (requestIndex === sync.editRequestIndex) {
        await applyEdit(device, edit);
      }
      return requestIndex === sync.lostResponseIndex ? Promise.reject(new Error()) : response;
    };
    await device.sync().catch((error) => expect(error.code).toBe("network_error"));
    device.transport.intercept = (send) => send();
  }

  if (hasSyncedBefore) {
    await syncInOrder(...devices);
  }
  for (const step of steps) {
    server.time.now += step.elapsedMs;
    const device = devices[step.deviceIndex];
    await (step.sync ? syncWithFaults(device, step) : applyEdit(device, step.edit));
  }
  server.time.now += 1000;
  await syncInOrder(...devices, ...devices);
  return { devices, edits };
}

function checkScenarios(options, assertOutcome) {
  return fc.assert(
    fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skewsMs, steps) => {
      const { devices, edits } = await runScenario(skewsMs, steps, options);
      await assertOutcome(devices, edits);
      await Promise.all(devices.map(({ database }) => database.destroy()));
    }),
    { numRuns: RUN_COUNT },
  );
}

describe("three devices with skewed clocks, lost responses and interleaved edits", () => {
  it("converge to the same rows with nothing pending", () =>
    checkScenarios({}, async (devices) => {
      const expectedSnapshot = await getSnapshot(devices[0]);
      for (const device of devices) {
        expect(await getSnapshot(device)).toEqual(expectedSnapshot);
        expect(await getOutboxCounts(device.database)).toEqual({
          pendingCount: 0,
          rejectedCount: 0,
        });
      }
    }));

  it("never revert to a version that an edit has overwritten", () =>
    checkScenarios({}, async ([device], edits) => {
      const labelById = await getLabels(device);
      for (const { id, overwrittenLabel } of edits) {
        expect(labelById[id]).not.toBe(overwrittenLabel);
      }
    }));

  it("lose an edit only to a later one, once each has measured its clock offset", () =>
    checkScenarios(
      { hasSyncedBefore: true, minimumGapMs: 2 * CLOCK_TOLERANCE_MS + 1 },
      async ([device], edits) => {
        const lastLabelById = Object.fromEntries(edits.map(({ id, label }) => [id, label]));
        expect(await getLabels(device)).toEqual(lastLabelById);
      },
    ));
});
