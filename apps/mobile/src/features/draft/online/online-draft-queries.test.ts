import { randomUUID } from "node:crypto";

import { PLAY_BOOSTER_SLOTS } from "@cardloft/rules/booster";
import { buildBoosterCards } from "@cardloft/rules/draft-testing";

import { createMemoryServer } from "../../../../dev/server";
import { createTestDatabase } from "../../../../test/test-database";
import { createApiClient, signUp } from "../../../api";
import { deleteDraft, listDraftSummaries } from "../history/history-queries";
import { getStoredDraft } from "../history/stored-draft-queries";
import { toDraftSession } from "../history/stored-session";
import { createPod, getDraftResult, joinPod, startPod } from "./draft-endpoints";
import { downloadDraftResult, listPodSummaries } from "./online-draft-queries";

const SET_ID = "mtg:tst";
const boosterCards = buildBoosterCards();
let database, client, draftId;

/** Finishes a pod whose two users never connect. `client` is the user in seat 2. */
beforeEach(async () => {
  jest.useFakeTimers();
  database = await createTestDatabase({
    cards: boosterCards,
    sets: [{ id: SET_ID, isDraftable: true, boosterSlots: PLAY_BOOSTER_SLOTS }],
  });
  const { adapter, draftableSetById } = createMemoryServer({ now: Date.now, createId: randomUUID });
  draftableSetById.set(SET_ID, {
    name: "Test Set",
    boosterCards,
    boosterSlots: PLAY_BOOSTER_SLOTS,
  });
  async function createClient(email) {
    const { token } = await signUp(createApiClient({ baseUrl: "", adapter }), {
      email,
      password: "long enough",
    });
    return createApiClient({ baseUrl: "", adapter, token });
  }
  const hostClient = await createClient("host@example.com");
  client = await createClient("guest@example.com");
  const pod = await createPod(hostClient, { setId: SET_ID, difficulty: "easy" });
  draftId = pod.id;
  await joinPod(client, pod.code);
  await startPod(hostClient, draftId);
  jest.runAllTimers();
  jest.useRealTimers();
});

afterEach(() => database.destroy());

test("a downloaded draft reopens from the database unchanged", async () => {
  const storedDraft = await downloadDraftResult(database, client, draftId);
  expect(await getStoredDraft(database, draftId)).toEqual(storedDraft);
});

test("the result is from the user's seat, with its automatic picks", async () => {
  const session = toDraftSession(await downloadDraftResult(database, client, draftId));
  expect(session.ownSeat).toMatchObject({ seatNo: 2, name: "You" });
  expect(session.seats[0].name).toBe("Player 1");
  expect(session.automaticPickIndexes).toHaveLength(42);
});

test("the history and the server have the score of the user's seat", async () => {
  const { score } = (await downloadDraftResult(database, client, draftId)).evaluations[1];
  expect(await listDraftSummaries(database)).toMatchObject([
    { mode: "online", evaluation: { score } },
  ]);
  expect((await getDraftResult(client, draftId)).seats[1].evaluation.score).toBe(score);
});

test("downloading twice stores one draft", async () => {
  await downloadDraftResult(database, client, draftId);
  await downloadDraftResult(database, client, draftId);
  expect(await listDraftSummaries(database)).toMatchObject([{ pickCount: 42 }]);
});

test("a finished pod is listed until it is downloaded, and not again after deletion", async () => {
  expect(await listPodSummaries(database, client)).toMatchObject([
    { status: "finished", setName: "Test Set" },
  ]);
  await downloadDraftResult(database, client, draftId);
  await deleteDraft(database, draftId);
  expect(await listPodSummaries(database, client)).toEqual([]);
});

test("a pod whose cards the catalog lacks stays listed", async () => {
  await database.deleteFrom("printings").execute();
  expect(await downloadDraftResult(database, client, draftId)).toBe("cardsUnavailable");
  expect(await listPodSummaries(database, client)).toHaveLength(1);
});
