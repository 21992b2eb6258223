import {
  createDraftConnection,
  PING_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
  RETRY_INTERVAL_MS,
} from "./draft-connection";

const SEATS = [
  { seatNo: 1, displayName: "Ana", connected: true },
  { seatNo: 2, displayName: "Bo", connected: true },
  { seatNo: 3, botDifficulty: "easy", connected: false },
];
const FIRST_PACK = { type: "pack", packNo: 1, pickNo: 1, cardIds: ["a", "b"], remainingMs: 45_000 };
const SECOND_PACK = { ...FIRST_PACK, pickNo: 2, cardIds: ["c"] };
const FIRST_PICK = { packNo: 1, pickNo: 1, cardId: "a" };

let sockets, connection, onSeatBot;

const getState = () => connection.store.getState();
const receiveMessage = (message) => sockets.at(-1).onMessage(message);
const listSentPicks = () => sockets.at(-1).sentMessages.filter(({ type }) => type === "pick");

function acceptSocket(overrides = {}) {
  sockets.at(-1).onOpen();
  const draft = { status: "drafting", seatNo: 1, seats: SEATS };
  receiveMessage({
    type: "join",
    draft,
    picks: [],
    pack: FIRST_PACK,
    waitingSeatNos: [1, 2],
    ...overrides,
  });
}

function dropSocketAndRetry() {
  sockets.at(-1).onClose();
  jest.advanceTimersByTime(RETRY_INTERVAL_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  onSeatBot = jest.fn();
  connection = createDraftConnection({
    draftId: "draft-1",
    token: "token-1",
    now: () => performance.now(),
    onSeatBot,
    openSocket(listeners) {
      const sentMessages = [];
      const socket = {
        ...listeners,
        sentMessages,
        send: (message) => sentMessages.push(message),
        close: jest.fn(),
      };
      sockets.push(socket);
      return socket;
    },
  });
  connection.connect();
  acceptSocket();
});

afterEach(() => jest.useRealTimers());

test("the token is in the first message", () => {
  expect(sockets[0].sentMessages).toEqual([{ type: "join", token: "token-1", draftId: "draft-1" }]);
  expect(getState().status).toBe("connected");
});

test("the deadline is the time of arrival plus remainingMs, whatever the device's date", () => {
  jest.advanceTimersByTime(1000);
  jest.setSystemTime(0);
  receiveMessage(SECOND_PACK);
  expect(getState().podState.round.deadline - performance.now()).toBe(45_000);
});

test("a closed socket is retried every 5 seconds", () => {
  sockets[0].onClose();
  expect(getState().status).toBe("reconnecting");
  jest.advanceTimersByTime(4999);
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(2);
  dropSocketAndRetry();
  expect(sockets).toHaveLength(3);
});

test("connect retries at once and cancels the scheduled retry", () => {
  sockets[0].onClose();
  connection.connect();
  acceptSocket();
  jest.advanceTimersByTime(RETRY_INTERVAL_MS);
  expect(sockets).toHaveLength(2);
  expect(getState().status).toBe("connected");
});

test("a socket that does not answer a ping is replaced", () => {
  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
  expect(getState().status).toBe("reconnecting");
});

test("a socket that answers a ping is kept", () => {
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: "ping" });
  receiveMessage({ type: "pong" });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
  expect(sockets).toHaveLength(1);
});

test("a pong leaves the state unchanged", () => {
  const expectedState = getState();
  receiveMessage({ type: "pong" });
  expect(getState()).toBe(expectedState);
});

test("a second Confirm for the same pick is not sent", () => {
  connection.confirmPick(FIRST_PICK);
  connection.confirmPick({ ...FIRST_PICK, cardId: "b" });
  expect(listSentPicks()).toEqual([{ type: "pick", ...FIRST_PICK }]);
});

test("a pick confirmed while reconnecting is sent after join", () => {
  dropSocketAndRetry();
  connection.confirmPick(FIRST_PICK);
  expect(listSentPicks()).toEqual([]);
  acceptSocket();
  expect(listSentPicks()).toEqual([{ type: "pick", ...FIRST_PICK }]);
});

test("a pending pick is dropped when its round has ended", () => {
  connection.confirmPick(FIRST_PICK);
  dropSocketAndRetry();
  acceptSocket({ picks: [{ cardId: "b", auto: true }], pack: SECOND_PACK });
  expect(listSentPicks()).toEqual([]);
  expect(getState().pendingPick).toBeNull();
});

test("a repeated acknowledgement adds one pick", () => {
  receiveMessage({ type: "pick", ...FIRST_PICK });
  receiveMessage({ type: "pick", ...FIRST_PICK });
  expect(getState().podState.picks).toEqual([{ cardId: "a", auto: false }]);
});

test("an automatic pick replaces a pick that arrived too late", () => {
  connection.confirmPick(FIRST_PICK);
  receiveMessage({ type: "autopick", ...FIRST_PICK, cardId: "b" });
  receiveMessage({ type: "error", code: "pick_refused" });
  expect(getState()).toMatchObject({
    status: "connected",
    pendingPick: null,
    podState: { picks: [{ cardId: "b", auto: true }] },
  });
});

test("a new pack waits for every human", () => {
  receiveMessage({ type: "waiting", seatNos: [2] });
  receiveMessage(SECOND_PACK);
  expect(getState().podState.waitingSeatNos).toEqual([1, 2]);
});

test("seat-bot is reported with the seat's user", () => {
  receiveMessage({ type: "seat-bot", seatNo: 2 });
  expect(onSeatBot).toHaveBeenCalledWith(
    2,
    expect.objectContaining({ pod: expect.objectContaining({ seats: SEATS }) }),
  );
});

test.each(["unavailable", "rate_limited"])("the error %s is retried", (code) => {
  receiveMessage({ type: "error", code });
  jest.advanceTimersByTime(RETRY_INTERVAL_MS);
  expect(sockets).toHaveLength(2);
});

test.each([
  [{ type: "error", code: "not_found" }, "refused"],
  [{ type: "finish" }, "finished"],
])("%j ends the connection as %s", (message, status) => {
  receiveMessage(message);
  connection.connect();
  expect(getState().status).toBe(status);
  expect(sockets).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});

test("disconnect leaves no socket and no timer", () => {
  connection.disconnect();
  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
