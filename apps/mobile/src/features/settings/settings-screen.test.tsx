import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { pressButton } from "../../../test/press-button";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";

let services;

beforeEach(() => {
  services = createTestServices();
});

describe("Settings", () => {
  it("keeps the theme after a restart", async () => {
    const { unmount } = renderApp(services, "/settings");
    fireEvent.press(await screen.findByRole("tab", { name: "Dark" }));
    await screen.findByRole("tab", { name: "Dark", selected: true });
    unmount();
    renderApp(services, "/settings");
    expect(await screen.findByRole("tab", { name: "Dark", selected: true })).toBeOnTheScreen();
  });

  it("stores the haptics preference", async () => {
    renderApp(services, "/settings");
    fireEvent(await screen.findByLabelText("Haptics"), "valueChange", false);
    await waitFor(async () =>
      expect(await services.keyValueStorage.getItem("preferences.haptics")).toBe("false"),
    );
  });

  it("leads to the fan project notice", async () => {
    renderApp(services, "/settings");
    await pressButton(/About Cardloft/);
    expect(await screen.findByText(/no tie to any game publisher/)).toBeOnTheScreen();
  });

  it("clears the image cache after a confirmation", async () => {
    renderApp(services, "/settings");
    await pressButton("Clear saved card images");
    await pressButton("Clear images");
    await waitFor(() => expect(services.imageCache.clear).toHaveBeenCalled());
  });
});

describe("Reset app", () => {
  it("offers an export first", async () => {
    renderApp(services, "/settings");
    await pressButton(/Reset app/);
    await pressButton("Export collection");
    await waitFor(() => expect(services.files.shareTextFile).toHaveBeenCalled());
  });

  it("shows the export as coming soon while its flag is off", async () => {
    const flags = { sideboard: true, export: false, betaModules: true };
    await services.keyValueStorage.setItem("featureFlags", JSON.stringify(flags));
    renderApp(services, "/settings");
    await pressButton(/Reset app/);
    expect(await screen.findByText("Export is coming soon.")).toBeOnTheScreen();
  });

  it("erases the database after a confirmation", async () => {
    const { unmount } = renderApp(services, "/settings");
    await pressButton(/Cardloft Premium/);
    await pressButton(/unlock hard bots/);
    await screen.findByText("Unlocked");
    await pressButton("Back");
    await pressButton(/Reset app/);
    await pressButton("Erase everything");
    await pressButton("Erase");
    await waitFor(() => expect(services.restartApp).toHaveBeenCalled());
    unmount();

    renderApp(services, "/store");
    await screen.findByRole("button", { name: /Get Premium · / });
    expect(screen.queryByText("Unlocked")).toBeNull();
  });
});
