import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { layOutViews } from "../../../../test/lay-out-views";
import { pressButton } from "../../../../test/press-button";
import { renderApp } from "../../../../test/render-app";
import { createTestServices } from "../../../../test/test-services";

const mockRenderedNames = new Set();

function mockCreateProfiledComponent(Component, getName) {
  const { Profiler } = jest.requireActual("react");
  return function ProfiledComponent(props) {
    return (
      <Profiler id={getName(props)} onRender={(name) => mockRenderedNames.add(name)}>
        <Component {...props} />
      </Profiler>
    );
  };
}

jest.mock("expo-keep-awake");
jest.mock("./life-tile", () => ({
  LifeTile: mockCreateProfiledComponent(
    jest.requireActual("./life-tile").LifeTile,
    ({ seat }) => `tile ${seat}`,
  ),
}));
jest.mock("./phase-bar", () => ({
  PhaseBar: mockCreateProfiledComponent(jest.requireActual("./phase-bar").PhaseBar, () => "bar"),
}));

let services;

async function tapLife(direction, playerName) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`tap ${direction} life of ${playerName}`), [
      { state: State.ACTIVE },
    ]);
  });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(async () => {
  services = createTestServices();
  renderApp(services, "/table");
  fireEvent(await screen.findByLabelText("Random first player"), "valueChange", false);
  await pressButton("Start game");
  await layOutViews("rotated-view");
});

test("Acceptance check 11: Table on the main1 phase: wait 2 minutes → the phase is still main1", async () => {
  for (let pressCount = 0; pressCount < 3; pressCount += 1) {
    await pressButton("Next phase");
  }

  await advanceTime(2 * 60 * 1000);

  expect(screen.getByRole("button", { name: /^Main 1\. Turn 1 · Player 1/ })).toBeOnTheScreen();
});

test("a life tap renders only its own tile", async () => {
  // The first change of a game also enables Undo in the phase bar.
  await pressButton("Next phase");
  await advanceTime(1000);
  mockRenderedNames.clear();

  await tapLife(-1, "Player 2");

  expect([...mockRenderedNames]).toEqual(["tile 2"]);
});

test("the running change sums a run of taps and then disappears", async () => {
  const queryRunningChange = () => screen.queryByText("−2", { includeHiddenElements: true });
  await tapLife(-1, "Player 1");
  await advanceTime(1500);
  await tapLife(-1, "Player 1");
  await advanceTime(1500);
  expect(queryRunningChange()).not.toBeNull();

  await advanceTime(500);

  expect(queryRunningChange()).toBeNull();
});

test("a long press changes life by 5 and repeats until it is released", async () => {
  const { handlers } = getByGestureTestId("long press 1 life of Player 1");

  await act(async () => handlers.onStart());
  await advanceTime(1000);
  await act(async () => handlers.onFinalize());
  await advanceTime(1000);

  expect(screen.getByLabelText("Player 1: 55 life")).toBeOnTheScreen();
});

test("a screen reader can change life without a gesture", async () => {
  const button = screen.getByRole("button", { name: "Decrease life of Player 3" });

  await act(async () => fireEvent(button, "accessibilityAction"));

  expect(screen.getByLabelText("Player 3: 39 life")).toBeOnTheScreen();
});

test("a failed save is shown until a retry succeeds", async () => {
  const connection = await services.openConnection();
  await connection.executeSql("pragma query_only = on", []);
  await tapLife(-1, "Player 1");
  await connection.executeSql("pragma query_only = off", []);

  await pressButton(/aren’t saved yet/);

  await waitFor(() => expect(screen.queryByText(/aren’t saved yet/)).toBeNull());
});

test("Back returns to the previous phase", async () => {
  await pressButton("Next phase");

  await pressButton("Back one phase");

  expect(screen.getByRole("button", { name: /^Untap\./ })).toBeOnTheScreen();
});

test("Undo names the change in place of the phase guide for a moment", async () => {
  await tapLife(-1, "Player 2");

  await pressButton("Undo");
  expect(screen.getByText("Undone for Player 2 – Life: 40 to 39")).toBeOnTheScreen();

  await advanceTime(3000);
  expect(screen.getByText("Untap your permanents.")).toBeOnTheScreen();
});

test("the game keeps the screen awake", () => {
  expect(useKeepAwake).toHaveBeenCalled();
});
