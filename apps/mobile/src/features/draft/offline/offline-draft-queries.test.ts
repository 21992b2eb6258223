import { getSet, listBoosterCards } from "@cardloft/catalog/queries";
import { PLAY_BOOSTER_SLOTS } from "@cardloft/rules/booster";
import { buildBoosterCards } from "@cardloft/rules/draft-testing";
import { createSeededRandom } from "@cardloft/rules/random";
import { sql } from "kysely";

import { createTestDatabase } from "../../../../test/test-database";
import { deleteDraft, listDraftSummaries } from "../history/history-queries";
import { getStoredDraft } from "../history/stored-draft-queries";
import { toDraftSession } from "../history/stored-session";
import { confirmOfflinePick, createOfflineDraft } from "./offline-draft-queries";

const random = createSeededRandom(1);
let database;

beforeEach(async () => {
  database = await createTestDatabase({
    cards: buildBoosterCards(),
    sets: [{ id: "mtg:tst", isDraftable: true, boosterSlots: PLAY_BOOSTER_SLOTS }],
  });
});

afterEach(() => database.destroy());

async function startDraft(id = "draft-1", createdAt = 1) {
  const set = await getSet(database, "mtg:tst");
  const boosterCards = await listBoosterCards(database, set.id);
  const newDraft = { id, set, boosterCards, difficulty: "medium", createdAt };
  return createOfflineDraft(database, newDraft, random);
}

function buildPickRequest(offlineDraft) {
  const { packNo, pickNo, pack } = toDraftSession(offlineDraft).view;
  return { packNo, pickNo, cardId: pack[0].id };
}

async function playPicks(initialDraft, pickCount) {
  let offlineDraft = initialDraft;
  for (let index = 0; index < pickCount; index += 1) {
    const request = buildPickRequest(offlineDraft);
    offlineDraft = await confirmOfflinePick(database, offlineDraft, { request, random });
  }
  return offlineDraft;
}

test.each([0, 17, 42])("a draft with %i picks reloads unchanged", async (pickCount) => {
  const offlineDraft = await playPicks(await startDraft(), pickCount);
  expect(await getStoredDraft(database, "draft-1")).toEqual(offlineDraft);
});

test("a repeated request picks once", async () => {
  const initialDraft = await startDraft();
  const options = { request: buildPickRequest(initialDraft), random };
  await confirmOfflinePick(
    database,
    await confirmOfflinePick(database, initialDraft, options),
    options,
  );
  expect(await listDraftSummaries(database)).toMatchObject([{ pickCount: 1 }]);
});

test("a failed evaluation write rolls the last pick back", async () => {
  const offlineDraft = await playPicks(await startDraft(), 41);
  await sql`create trigger rejectEvaluation before insert on draftEvaluations
    begin select raise(abort, 'disk full'); end`.execute(database);

  await expect(playPicks(offlineDraft, 1)).rejects.toThrow("disk full");

  expect(await getStoredDraft(database, "draft-1")).toEqual(offlineDraft);
});

test("the history lists drafts newest first, with progress and score", async () => {
  const finishedDraft = await playPicks(await startDraft("finished", 1), 42);
  await playPicks(await startDraft("unfinished", 2), 3);
  expect(await listDraftSummaries(database)).toMatchObject([
    { id: "unfinished", pickCount: 3, evaluation: null },
    { id: "finished", pickCount: 42, evaluation: finishedDraft.evaluations[0] },
  ]);
});

test("deleting a draft removes its packs, picks and evaluations", async () => {
  await playPicks(await startDraft(), 42);
  await deleteDraft(database, "draft-1");
  expect(await getStoredDraft(database, "draft-1")).toBe("notFound");
  for (const table of ["draftPacks", "draftPicks", "draftEvaluations"]) {
    expect(await database.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test("a draft whose cards left the catalog is unavailable but stays in the history", async () => {
  const { cardId } = buildPickRequest(await startDraft());
  await database.deleteFrom("printings").where("id", "=", cardId).execute();
  expect(await getStoredDraft(database, "draft-1")).toBe("cardsUnavailable");
  expect(await listDraftSummaries(database)).toMatchObject([{ setName: "Test Set" }]);
});
