import { fireEvent, screen } from "expo-router/testing-library";

import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";

const FAILURE = new Error("Simulated failure");

let services;

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => jest.restoreAllMocks());

describe("a database that fails to open", () => {
  it("keeps its data for the next attempt", async () => {
    const { unmount } = renderApp(services, "/store");
    fireEvent.press(await screen.findByRole("button", { name: /unlock hard bots/ }));
    await screen.findByText("Unlocked");
    unmount();

    jest.spyOn(services, "openConnection").mockRejectedValueOnce(FAILURE);
    renderApp(services, "/store");
    await screen.findByText("Couldn't open your data");
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));
    expect(await screen.findByText("Unlocked")).toBeOnTheScreen();
  });
});

describe("a rendering error", () => {
  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest.spyOn(services.ads, "isAvailable").mockImplementation(() => {
      throw FAILURE;
    });
    renderApp(services, "/store");
    await screen.findByText("Something went wrong");
  });

  it("is reported", () => {
    expect(services.crashReporter.reportUnhandledError).toHaveBeenCalledWith(FAILURE);
  });

  it("offers a restart", () => {
    fireEvent.press(screen.getByRole("button", { name: "Restart Cardloft" }));
    expect(services.restartApp).toHaveBeenCalled();
  });

  it("can be retried", async () => {
    services.ads.isAvailable.mockRestore();
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));
    expect(await screen.findByText("Cardloft Premium")).toBeOnTheScreen();
  });
});
