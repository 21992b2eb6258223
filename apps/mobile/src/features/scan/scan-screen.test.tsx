import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { AppState } from "react-native";

import { pressButton } from "../../../test/press-button";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";

function changeAppState(state) {
  AppState.currentState = state;
  const calls = AppState.addEventListener.mock.calls.filter(([event]) => event === "change");
  act(() => calls.forEach(([, listener]) => listener(state)));
}

test("explains the camera while the system asks for permission", async () => {
  const services = createTestServices();
  services.camera.getPermission.mockResolvedValue("undetermined");
  services.camera.requestPermission.mockReturnValue(new Promise(() => {}));
  renderApp(services, "/scan");

  expect(await screen.findByText("Scan your cards in")).toBeVisible();
});

test("does not ask for the camera while the permission is being checked", async () => {
  const services = createTestServices();
  services.camera.getPermission.mockReturnValue(new Promise(() => {}));
  renderApp(services, "/scan");

  await screen.findByRole("heading", { name: "Scan" });

  expect(screen.queryByText("Scan your cards in")).toBeNull();
});

test("an expired one-time permission is requested again", async () => {
  const services = createTestServices();
  services.camera.getPermission.mockResolvedValue("denied");
  services.camera.requestPermission.mockResolvedValue("granted");
  renderApp(services, "/scan");

  expect(await screen.findByRole("button", { name: "Scan card" })).toBeVisible();
});

test("a denied permission is not requested again on return to the foreground", async () => {
  const services = createTestServices();
  renderApp(services, "/scan");
  await screen.findByRole("button", { name: "Open settings" });

  changeAppState("background");
  changeAppState("active");
  await waitFor(() => expect(services.camera.getPermission).toHaveBeenCalledTimes(2));

  expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
});

test("the camera starts on return from the settings", async () => {
  const services = createTestServices();
  renderApp(services, "/scan");
  fireEvent.press(await screen.findByRole("button", { name: "Open settings" }));

  changeAppState("background");
  services.camera.getPermission.mockResolvedValue("granted");
  changeAppState("active");

  expect(await screen.findByRole("button", { name: "Scan card" })).toBeVisible();
  expect(services.camera.openSettings).toHaveBeenCalledTimes(1);
});

test("the torch button switches the camera's torch on", async () => {
  const services = createTestServices();
  services.camera.getPermission.mockResolvedValue("granted");
  renderApp(services, "/scan");

  await pressButton("Turn torch on");

  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

test("Try again restarts a camera that could not start", async () => {
  const services = createTestServices();
  services.camera.getPermission.mockResolvedValue("granted");
  renderApp(services, "/scan");
  await screen.findByRole("button", { name: "Scan card" });
  fireEvent(screen.UNSAFE_getByType(CameraView), "mountError", { message: "In use" });

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Scan card" })).toBeVisible();
});

test("offers search when the camera cannot start", async () => {
  const services = createTestServices();
  services.camera.getPermission.mockResolvedValue("granted");
  renderApp(services, "/scan");
  await screen.findByRole("button", { name: "Scan card" });

  fireEvent(screen.UNSAFE_getByType(CameraView), "mountError", { message: "No camera" });

  expect(screen.getByText("No camera available")).toBeVisible();
  expect(screen.getByRole("button", { name: "Search for a card" })).toBeVisible();
});
