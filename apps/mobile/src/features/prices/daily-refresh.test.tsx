import { randomUUID } from "node:crypto";

import { act, screen } from "expo-router/testing-library";

import { createMemoryServer } from "../../../dev/server";
import { renderApp } from "../../../test/render-app";
import { buildEntry } from "../../../test/sync-device";
import { createTestServices } from "../../../test/test-services";
import { openAppDatabase } from "../../database";
import { STARTUP_DELAY_MS } from "./use-price-refresh";

const HOUR_MS = 60 * 60 * 1000;

/** Launches the app with one owned card, and returns the number of price requests that it sends. */
async function countPriceRequests(lastRefreshAgeMs) {
  const apiAdapter = jest.fn(createMemoryServer({ now: Date.now, createId: randomUUID }).adapter);
  const network = { isOnline: async () => true, subscribe: () => () => {} };
  const services = { ...createTestServices(), apiUrl: "", apiAdapter, network };
  const catalogPath = await services.catalogStorage.prepareCatalogFile();
  const database = await openAppDatabase(await services.openConnection(), catalogPath);
  await database.insertInto("collectionEntries").values(buildEntry()).execute();
  const lastRefreshedAt = Date.now() - lastRefreshAgeMs;
  await services.keyValueStorage.setItem("prices.lastRefreshedAt", `${lastRefreshedAt}`);

  renderApp(services, "/about");
  await screen.findByText("A fan project");
  await act(() => jest.advanceTimersByTimeAsync(STARTUP_DELAY_MS));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return apiAdapter.mock.calls.filter(([{ url }]) => url === "/prices").length;
}

describe("the daily price refresh", () => {
  it("runs after launch when the last one is over a day old", async () => {
    expect(await countPriceRequests(25 * HOUR_MS)).toBe(1);
  });

  it("is skipped when the last one is under a day old", async () => {
    expect(await countPriceRequests(23 * HOUR_MS)).toBe(0);
  });
});
