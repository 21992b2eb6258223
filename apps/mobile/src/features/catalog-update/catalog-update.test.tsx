import { randomUUID } from "node:crypto";

import { CATALOG_SCHEMA_VERSION } from "@cardloft/catalog/schema";
import { act, screen, waitFor } from "expo-router/testing-library";

import { createMemoryServer } from "../../../dev/server";
import { pressButton } from "../../../test/press-button";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";

const RELEASE = {
  schemaVersion: CATALOG_SCHEMA_VERSION,
  builtAt: Date.UTC(2100, 0, 1),
  path: "/media/catalog/new.db",
  byteCount: 48_000_000,
  sha256: "expected",
};

let server, services;

/** Starts a download from Settings that never completes, and returns its request. */
async function startDownload() {
  services.catalogStorage.downloadCatalog.mockReturnValue(new Promise(() => {}));
  renderApp(services, "/settings");
  await pressButton(/Update available/);
  await pressButton("Download · 48.0 MB");
  await screen.findByText("Downloading 0.0 MB of 48.0 MB");
  return services.catalogStorage.downloadCatalog.mock.calls[0][0];
}

beforeEach(() => {
  server = createMemoryServer({ now: () => Date.now(), createId: randomUUID });
  server.state.catalogRelease = RELEASE;
  services = {
    ...createTestServices(),
    apiUrl: "",
    apiAdapter: server.adapter,
    network: { isOnline: async () => true, subscribe: () => () => {} },
  };
});

describe("a catalog download", () => {
  it("shows its progress", async () => {
    const { onProgress } = await startDownload();
    act(() => onProgress(12_000_000));
    expect(screen.getByText("Downloading 12.0 MB of 48.0 MB")).toBeOnTheScreen();
  });

  it("continues after the user leaves Settings", async () => {
    const { signal } = await startDownload();
    await pressButton("Close");
    await pressButton("Back");
    await pressButton("Settings");
    expect(await screen.findByText("Downloading update…")).toBeOnTheScreen();
    expect(signal.aborted).toBe(false);
  });

  it("is aborted by Cancel", async () => {
    const { signal } = await startDownload();
    await pressButton("Cancel download");
    await waitFor(() => expect(signal.aborted).toBe(true));
  });
});

describe("the catalog sheet", () => {
  it("finds a release that is newer than the daily check", async () => {
    server.state.catalogRelease = null;
    renderApp(services, "/settings");
    await pressButton(/Card catalogue/);
    await screen.findByText("You have the newest catalogue.");
    server.state.catalogRelease = RELEASE;
    await pressButton("Check for updates");
    expect(await screen.findByRole("button", { name: /^Download/ })).toBeOnTheScreen();
  });

  it("offers no download while offline", async () => {
    services.network.isOnline = async () => false;
    renderApp(services, "/settings");
    await pressButton(/Card catalogue/);
    await screen.findByText(/You're offline/);
    expect(screen.queryByRole("button", { name: /^Download/ })).toBeNull();
  });
});
