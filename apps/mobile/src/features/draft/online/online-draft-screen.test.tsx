import { PLAY_BOOSTER_SLOTS } from "@cardloft/rules/booster";
import { buildBoosterCards } from "@cardloft/rules/draft-testing";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createMemoryServer } from "../../../../dev/server";
import { renderApp } from "../../../../test/render-app";
import { createTestServices } from "../../../../test/test-services";
import { createApiClient, signUp } from "../../../api";
import { createPod, joinPod, leavePod, startPod } from "./draft-endpoints";
import { openDraftSocket } from "./draft-socket";

jest.mock("./draft-socket");

const SET = { id: "mtg:tst", isDraftable: true, boosterSlots: PLAY_BOOSTER_SLOTS };
const PICK_SECONDS = 20;
let server, services, guestClient, pod;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function setAppState(state) {
  AppState.currentState = state;
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === "change") {
        listener(state);
      }
    }
  });
}

/** Opens the first pack of a pod whose guest, in seat 2, never connects. */
beforeEach(async () => {
  const boosterCards = buildBoosterCards();
  services = createTestServices({ cards: boosterCards, sets: [SET] });
  server = createMemoryServer(services);
  server.draftableSetById.set(SET.id, { ...SET, name: "Test Set", boosterCards });
  jest.mocked(openDraftSocket).mockImplementation((_, listeners) => server.openSocket(listeners));
  const createClient = (token?) => createApiClient({ baseUrl: "", adapter: server.adapter, token });
  const createSession = (email) => signUp(createClient(), { email, password: "long enough" });
  const session = await createSession("host@example.com");
  const hostClient = createClient(session.token);
  guestClient = createClient((await createSession("guest@example.com")).token);
  await services.secureStorage.setItem("session", JSON.stringify(session));
  pod = await createPod(hostClient, {
    setId: SET.id,
    difficulty: "easy",
    pickSeconds: PICK_SECONDS,
  });
  await joinPod(guestClient, pod.code);

  renderApp({ ...services, apiUrl: "", apiAdapter: server.adapter }, `/draft/online/${pod.id}`);
  await screen.findByText("2 of 8");
  await act(() => startPod(hostClient, pod.id));
  await screen.findByText("Pack 1 · Pick 1");
});

afterEach(() => server.stop());

test("haptics start 10 seconds before the deadline", async () => {
  await advanceTime(9_000);
  expect(services.haptics.play).not.toHaveBeenCalled();

  await advanceTime(1_300);

  expect(screen.getByText("0:10")).toBeOnTheScreen();
  expect(services.haptics.play).toHaveBeenCalledWith("warning");
});

test("a notice names the player whose seat a bot takes", async () => {
  await act(() => leavePod(guestClient, pod.id));

  expect(await screen.findByText("A bot took Player 2's seat")).toBeOnTheScreen();
});

test("returning to the foreground reconnects at once", async () => {
  setAppState("background");
  const [, listeners] = jest.mocked(openDraftSocket).mock.lastCall;
  act(() => listeners.onClose());
  expect(screen.getByText("No connection. Reconnecting…")).toBeOnTheScreen();

  setAppState("active");
  await advanceTime(100);

  expect(screen.queryByText("No connection. Reconnecting…")).toBeNull();
});
