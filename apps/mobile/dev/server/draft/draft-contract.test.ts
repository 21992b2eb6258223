import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildCatalog } from "@cardloft/catalog/builder";
import { PLAY_BOOSTER_SLOTS } from "@cardloft/rules/booster";
import { buildBoosterCards } from "@cardloft/rules/draft-testing";
import WebSocket from "ws";

import { createMemoryServer } from "..";
import { startDevServer } from "../../../../../scripts/server-process";
import { createApiClient, openDraftSocket, signUp, updateAccount } from "../../../src/api";
import * as api from "../../../src/features/draft/online/draft-endpoints";
import { writeSampleSources } from "../../sample-sets";

const SET_ID = "mtg:emb";
const GO_BUILD_TIMEOUT_MS = 600_000;
const MIN_PICK_SECONDS = 5;

Object.assign(globalThis, { WebSocket });

async function startMemoryServer() {
  const { adapter, openSocket, draftableSetById, stop } = createMemoryServer({
    now: Date.now,
    createId: randomUUID,
  });
  draftableSetById.set(SET_ID, {
    name: "Emberfall",
    boosterCards: buildBoosterCards(),
    boosterSlots: PLAY_BOOSTER_SLOTS,
  });
  return { clientOptions: { baseUrl: "", adapter }, openSocket, stop };
}

async function startGoServer() {
  const directory = mkdtempSync(path.join(tmpdir(), "cardloft-contract-"));
  const sourceDirectory = path.join(directory, "sources");
  const catalogDirectory = path.join(directory, "catalog");
  writeSampleSources(sourceDirectory);
  await buildCatalog({ sources: [sourceDirectory], outputDirectory: catalogDirectory });
  const { url, stop } = await startDevServer({ catalogDirectory });
  return {
    clientOptions: { baseUrl: url },
    openSocket: (listeners) => openDraftSocket(url, listeners),
    stop: () => stop().then(() => rmSync(directory, { recursive: true })),
  };
}

function expectErrorCode(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

function buildPickCommand({ packNo, pickNo, cardIds }, cardIndex = 0) {
  return { type: "pick", packNo, pickNo, cardId: cardIds[cardIndex] };
}

describe.each([
  ["the in-memory server", startMemoryServer],
  ["the Go server", startGoServer],
])("%s", (_name, startServer) => {
  let server, host, guest;
  const sockets = [];

  async function createPlayer(displayName) {
    const credentials = { email: `${randomUUID()}@example.com`, password: "long enough" };
    const { token } = await signUp(createApiClient(server.clientOptions), credentials);
    const client = createApiClient({ ...server.clientOptions, token });
    await updateAccount(client, { displayName });
    return { token, client };
  }

  /** Sends `join`. `readMessage` skips messages until one has `type`. */
  function connectPlayer({ token }, pod) {
    const messages = [];
    let notifyReader = () => {};
    const socket = server.openSocket({
      onOpen: () => socket.send({ type: "join", token, draftId: pod.id }),
      onMessage(message) {
        messages.push(message);
        notifyReader();
      },
      onClose() {},
    });
    sockets.push(socket);
    async function readMessage(type) {
      while (true) {
        if (messages.length === 0) {
          await new Promise((resolve) => (notifyReader = resolve));
        }
        const message = messages.shift();
        if (message.type === type) {
          return message;
        }
      }
    }
    return { ...socket, readMessage };
  }

  function createPod(settings = {}) {
    return api.createPod(host.client, { setId: SET_ID, difficulty: "easy", ...settings });
  }

  /** Starts a pod of the host and `guests`, with only the host connected. */
  async function startPod({ guests = [], ...settings } = {}) {
    const pod = await createPod(settings);
    for (const { client } of guests) {
      await api.joinPod(client, pod.code);
    }
    const socket = connectPlayer(host, pod);
    await socket.readMessage("join");
    await api.startPod(host.client, pod.id);
    await socket.readMessage("start");
    return { pod, socket, pack: await socket.readMessage("pack") };
  }

  beforeAll(async () => {
    server = await startServer();
    host = await createPlayer("Ana");
    guest = await createPlayer("Bo");
  }, GO_BUILD_TIMEOUT_MS);

  afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

  afterAll(() => server?.stop());

  test("a new pod has a code, a 45-second timer and its host in seat 1", async () => {
    expect(await createPod()).toMatchObject({
      code: expect.stringMatching(/^[A-Z0-9]{6}$/),
      status: "lobby",
      pickSeconds: 45,
      seatNo: 1,
      hostSeatNo: 1,
      seats: [{ seatNo: 1, displayName: "Ana", connected: false }],
    });
  });

  test.each([
    [{ setId: "mtg:unknown" }, "set_not_draftable"],
    [{ difficulty: "hard" }, "premium_required"],
    [{ pickSeconds: 4 }, "invalid_request"],
  ])("a pod with %j is refused with %s", (settings, code) =>
    expectErrorCode(createPod(settings), code),
  );

  test("a preview names the set and takes no seat", async () => {
    const pod = await createPod();
    expect(await api.previewPod(guest.client, pod.code)).toMatchObject({
      setId: SET_ID,
      setName: "Emberfall",
    });
    expect((await api.listPods(guest.client)).map(({ id }) => id)).not.toContain(pod.id);
  });

  test("joining twice, in any letter case, keeps one seat", async () => {
    const pod = await createPod();
    await api.joinPod(guest.client, pod.code);
    const joinedPod = await api.joinPod(guest.client, pod.code.toLowerCase());
    expect(joinedPod.seatNo).toBe(2);
    expect(joinedPod.seats).toHaveLength(2);
  });

  test("an unknown code is refused", () =>
    expectErrorCode(api.joinPod(guest.client, "000000"), "unknown_draft_code"));

  test("a started pod is refused", async () => {
    const { pod } = await startPod();
    await expectErrorCode(api.joinPod(guest.client, pod.code), "pod_unavailable");
  });

  test("only the host starts", async () => {
    const pod = await createPod();
    await api.joinPod(guest.client, pod.code);
    await expectErrorCode(api.startPod(guest.client, pod.id), "not_host");
  });

  test("the lowest human seat becomes host when the host leaves", async () => {
    const pod = await createPod();
    await api.joinPod(guest.client, pod.code);
    await api.leavePod(host.client, pod.id);
    expect(await api.listPods(guest.client)).toContainEqual(
      expect.objectContaining({ id: pod.id, hostSeatNo: 2 }),
    );
  });

  test("a pod that everyone has left cannot be joined", async () => {
    const pod = await createPod();
    await api.leavePod(host.client, pod.id);
    await expectErrorCode(api.joinPod(guest.client, pod.code), "unknown_draft_code");
  });

  test("a socket of a user without a seat is refused", async () => {
    const socket = connectPlayer(guest, await createPod());
    expect(await socket.readMessage("error")).toMatchObject({ code: "not_found" });
  });

  test("a socket with an unknown token is refused", async () => {
    const socket = connectPlayer({ token: "unknown" }, await createPod());
    expect(await socket.readMessage("error")).toMatchObject({ code: "unauthorized" });
  });

  test("ping is answered", async () => {
    const { socket } = await startPod();
    socket.send({ type: "ping" });
    expect(await socket.readMessage("pong")).toEqual({ type: "pong" });
  });

  test("start fills the free seats with bots and deals 14 cards", async () => {
    const { pod, pack } = await startPod({ guests: [guest] });
    const { seats } = await api.joinPod(guest.client, pod.code);
    expect(seats.map((seat) => seat.botDifficulty)).toEqual([
      undefined,
      undefined,
      ...Array(6).fill("easy"),
    ]);
    expect(pack).toMatchObject({ packNo: 1, pickNo: 1 });
    expect(pack.cardIds).toHaveLength(14);
  });

  test("a pick is acknowledged, and the seats that have yet to pick are announced", async () => {
    const { socket, pack } = await startPod({ guests: [guest] });
    socket.send(buildPickCommand(pack));
    expect(await socket.readMessage("pick")).toEqual(buildPickCommand(pack));
    expect(await socket.readMessage("waiting")).toMatchObject({ seatNos: [2] });
  });

  test("a repeated pick is acknowledged and applied once", async () => {
    const { pod, socket, pack } = await startPod();
    socket.send(buildPickCommand(pack));
    await socket.readMessage("pack");
    socket.send(buildPickCommand(pack));
    expect(await socket.readMessage("pick")).toEqual(buildPickCommand(pack));
    expect((await connectPlayer(host, pod).readMessage("join")).picks).toHaveLength(1);
  });

  test("a late pick is refused", async () => {
    const { socket, pack } = await startPod();
    socket.send(buildPickCommand(pack, 0));
    socket.send(buildPickCommand(pack, 1));
    expect(await socket.readMessage("error")).toMatchObject({ code: "pick_refused" });
  });

  test("joining again returns the seat's whole state", async () => {
    const { pod, socket, pack } = await startPod({ guests: [guest] });
    socket.send(buildPickCommand(pack));
    await socket.readMessage("pick");
    socket.close();
    const event = await connectPlayer(host, pod).readMessage("join");
    expect(event).toMatchObject({
      draft: { status: "drafting" },
      picks: [{ cardId: pack.cardIds[0], auto: false }],
      pack: { pickNo: 1, cardIds: pack.cardIds },
      waitingSeatNos: [2],
    });
    expect(event.pack.remainingMs).toBeLessThanOrEqual(pack.remainingMs);
  });

  test("a bot takes a seat that misses 2 picks, until its user returns", async () => {
    const { pod, socket, pack } = await startPod({
      guests: [guest],
      pickSeconds: MIN_PICK_SECONDS,
    });
    expect(pack.cardIds).toContain((await socket.readMessage("autopick")).cardId);
    expect(await socket.readMessage("seat-bot")).toMatchObject({ seatNo: 2 });

    const { draft, picks } = await connectPlayer(guest, pod).readMessage("join");

    expect(picks.map((pick) => pick.auto)).toEqual([true, true]);
    expect(draft.seats[1]).toEqual({ seatNo: 2, displayName: "Bo", connected: true });
  });

  test("an unfinished draft has no result", async () => {
    const { pod } = await startPod();
    await expectErrorCode(api.getDraftResult(host.client, pod.id), "draft_not_finished");
  });

  test("the result holds every dealt card once, and the saved evaluation", async () => {
    const { pod, socket, pack } = await startPod();
    socket.send(buildPickCommand(pack));
    for (let pickIndex = 1; pickIndex < 42; pickIndex += 1) {
      socket.send(buildPickCommand(await socket.readMessage("pack")));
    }
    await socket.readMessage("finish");
    await api.saveDraftEvaluation(host.client, pod.id, { score: 50, notes: ["A note."] });

    const { seats } = await api.getDraftResult(host.client, pod.id);

    const pickedIds = seats.flatMap((seat) => seat.picks.map((pick) => pick.cardId));
    expect(pickedIds).toHaveLength(8 * 42);
    expect(pickedIds.sort()).toEqual(seats.flatMap((seat) => seat.boosters.flat()).sort());
    expect(seats[0].evaluation).toEqual({ score: 50, notes: ["A note."] });
  });
});
