import { PLAY_BOOSTER_SLOTS } from "@cardloft/rules/booster";
import { buildBoosterCards } from "@cardloft/rules/draft-testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { AppState } from "react-native";

import { createMemoryServer } from "../../../../dev/server";
import { openServicesDatabase } from "../../../../test/collection-fixture";
import { pressButton } from "../../../../test/press-button";
import { renderApp } from "../../../../test/render-app";
import { createTestServices } from "../../../../test/test-services";
import { createApiClient, signUp } from "../../../api";
import { addCopies } from "../../collection/queries";
import { adoptRows, claimDatabase } from "../../sync/owner-queries";
import { createPod, joinPod, leavePod, listPods, startPod } from "./draft-endpoints";

const SET = { id: "mtg:tst", isDraftable: true, boosterSlots: PLAY_BOOSTER_SLOTS };
const PICK_SECONDS = 20;
const PASSWORD = "long enough";
let server, services, host, guest, pod;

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

async function createPlayer(email) {
  const createClient = (token?) => createApiClient({ baseUrl: "", adapter: server.adapter, token });
  const session = await signUp(createClient(), { email, password: PASSWORD });
  return { session, client: createClient(session.token) };
}

async function renderAs(player, url = `/draft/online/${pod.id}`) {
  await services.secureStorage.setItem("session", JSON.stringify(player.session));
  renderApp(services, url);
}

/** Creates a pod with the host in seat 1 and the guest in seat 2. Neither is connected. */
beforeEach(async () => {
  const boosterCards = buildBoosterCards();
  const offlineServices = createTestServices({ cards: boosterCards, sets: [SET] });
  server = createMemoryServer(offlineServices);
  server.draftableSetById.set(SET.id, { ...SET, name: "Test Set", boosterCards });
  services = {
    ...offlineServices,
    apiUrl: "",
    apiAdapter: jest.fn(server.adapter),
    draftSocketAdapter: jest.fn(server.openSocket),
    network: { ...offlineServices.network, isOnline: async () => true },
  };
  AppState.currentState = "active";
  host = await createPlayer("host@example.com");
  guest = await createPlayer("guest@example.com");
  pod = await createPod(host.client, {
    setId: SET.id,
    difficulty: "easy",
    pickSeconds: PICK_SECONDS,
  });
  await joinPod(guest.client, pod.code);
});

afterEach(() => server.stop());

describe("in the lobby", () => {
  test("Copy code copies the code and says so", async () => {
    await renderAs(host);

    await pressButton("Copy code");

    expect(services.clipboard.setString).toHaveBeenCalledWith(pod.code);
    expect(screen.getByText("Code copied")).toBeOnTheScreen();
  });

  test("Share link shares the pod's link", async () => {
    await renderAs(host);

    await pressButton("Share link");
    await advanceTime(0);

    expect(services.shareMessage).toHaveBeenCalledWith(expect.stringContaining(pod.shareUrl));
  });

  test("Leave pod gives up the seat", async () => {
    await renderAs(host);
    await screen.findByText("2 of 8");

    await pressButton("Back");
    const leaveButton = await screen.findByRole("button", { name: "Leave pod" });
    await act(async () => fireEvent.press(leaveButton));
    await advanceTime(100);

    expect(await listPods(host.client)).toEqual([]);
    expect(screen).toHavePathname("/");
  });

  test("a guest sees that the host is disconnected", async () => {
    await renderAs(guest);

    expect(await screen.findByText("Waiting for Player 1 to come back")).toBeOnTheScreen();
  });

  test("a guest who inherits a pod with hard bots is offered the unlock", async () => {
    server.state.accountByEmail.get("host@example.com").hasPremiumGrant = true;
    pod = await createPod(host.client, { setId: SET.id, difficulty: "hard" });
    await joinPod(guest.client, pod.code);
    await leavePod(host.client, pod.id);
    await renderAs(guest);

    await pressButton("Start draft");

    expect(await screen.findByText("Unlock hard bots")).toBeOnTheScreen();
  });

  test("a signed-out player signs in and returns to the pod", async () => {
    renderApp(services, `/draft/online/${pod.id}`);
    await screen.findByText("Sign in to rejoin");

    await pressButton("Sign in");
    fireEvent.changeText(await screen.findByLabelText("Email"), "host@example.com");
    fireEvent.changeText(screen.getByLabelText("Password"), PASSWORD);
    await pressButton("Sign in");

    expect(await screen.findByText("2 of 8")).toBeOnTheScreen();
  });
});

describe("during the draft", () => {
  beforeEach(async () => {
    await renderAs(host);
    await screen.findByText("2 of 8");
    await act(() => startPod(host.client, pod.id));
    await screen.findByText("Pack 1 · Pick 1");
  });

  test("haptics start 10 seconds before the deadline", async () => {
    await advanceTime(9_000);
    expect(services.haptics.play).not.toHaveBeenCalled();

    await advanceTime(1_300);

    expect(screen.getByText("0:10")).toBeOnTheScreen();
    expect(services.haptics.play).toHaveBeenCalledWith("warning");
  });

  test("the pool sheet repeats the timer", async () => {
    await pressButton("Your pool, 0 cards");

    expect(screen.getAllByRole("timer", { includeHiddenElements: true })).toHaveLength(2);
  });

  test("a notice names the player whose seat a bot takes", async () => {
    await act(() => leavePod(guest.client, pod.id));

    expect(await screen.findByText("A bot took Player 2's seat")).toBeOnTheScreen();
  });

  test("returning to the foreground reconnects at once", async () => {
    setAppState("background");
    const [listeners] = services.draftSocketAdapter.mock.lastCall;
    act(() => listeners.onClose());
    expect(screen.getByText("No connection. Reconnecting…")).toBeOnTheScreen();

    setAppState("active");
    await advanceTime(100);

    expect(screen.queryByText("No connection. Reconnecting…")).toBeNull();
  });

  test("the last human who steps away is told that bots finish the draft", async () => {
    await act(() => leavePod(guest.client, pod.id));
    await screen.findByText("Waiting for you");

    await pressButton("Back");

    expect(await screen.findByText(/bots finish the draft for you/)).toBeOnTheScreen();
  });
});

test("History gives up a seat", async () => {
  await renderAs(guest, "/draft");
  fireEvent.press(await screen.findByRole("tab", { name: "History" }));

  await pressButton(`Give up your seat in pod ${pod.code}`);
  await pressButton("Give up seat");

  expect(await screen.findByText("No drafts yet")).toBeOnTheScreen();
  expect(await listPods(guest.client)).toEqual([]);
});

test("a failed result download can be repeated", async () => {
  jest.useFakeTimers();
  await startPod(host.client, pod.id);
  jest.advanceTimersByTime(2 * PICK_SECONDS * 1000);
  services.apiAdapter.mockImplementation((config) =>
    config.url.endsWith("/result") ? Promise.reject(new AxiosError()) : server.adapter(config),
  );
  await renderAs(host);
  await screen.findByText("Couldn't fetch your result");
  services.apiAdapter.mockImplementation(server.adapter);

  await pressButton("Try again");

  expect(await screen.findByText("Draft result")).toBeOnTheScreen();
});

test("Sign in to join opens Sign-in before a code is typed", async () => {
  renderApp(services, "/draft/join");

  await pressButton("Sign in to join");

  expect(screen).toHavePathname("/sign-in");
});

async function signInAsGuest() {
  fireEvent.changeText(screen.getByLabelText("Email"), "guest@example.com");
  fireEvent.changeText(screen.getByLabelText("Password"), PASSWORD);
  await pressButton("Sign in");
}

test("signing in from an invitation joins its pod", async () => {
  await leavePod(guest.client, pod.id);
  renderApp(services, `/draft/join?code=${pod.code}`);
  await pressButton("Sign in to join");

  await signInAsGuest();

  expect(await screen.findByText("2 of 8")).toBeOnTheScreen();
});

test("an invitation waits for the choice about another account's data", async () => {
  await leavePod(guest.client, pod.id);
  const database = await openServicesDatabase(services);
  await claimDatabase(database, { userId: host.session.user.id, email: "host@example.com" });
  await addCopies(database, [{ card: buildBoosterCards()[0], quantity: 1 }], services);
  await adoptRows(database, host.session.user.id);
  renderApp(services, `/draft/join?code=${pod.code}`);
  await pressButton("Sign in to join");

  await signInAsGuest();
  await screen.findByText("Switch accounts");
  await advanceTime(1000);

  expect(screen).toHavePathname("/draft/join");
});

test("leaving Sign-in without an account sends no request to join", async () => {
  renderApp(services, `/draft/join?code=${pod.code}`);
  await pressButton("Sign in to join");

  await pressButton("Back");

  expect(screen).toHavePathname("/draft/join");
  expect(services.apiAdapter).not.toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining(pod.code) }),
  );
});
