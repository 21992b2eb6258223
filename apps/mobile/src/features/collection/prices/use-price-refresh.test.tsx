import { randomUUID } from "node:crypto";

import { act, fireEvent, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { createMemoryServer } from "../../../../dev/server";
import { BEAR, CARDS, openServicesDatabase } from "../../../../test/collection-fixture";
import { pressButton } from "../../../../test/press-button";
import { renderApp } from "../../../../test/render-app";
import { createTestServices } from "../../../../test/test-services";
import { addCopies } from "../queries/entry-queries";
import { REFRESH_DELAY_MS } from "./use-price-refresh";

let services;

/** The device owns two copies at €2.00, which the server prices at €3.00. */
beforeEach(async () => {
  const server = createMemoryServer({ now: Date.now, createId: randomUUID });
  server.state.prices = [
    { cardId: BEAR.id, priceUpdatedAt: "2027-01-10", priceCentsByVariant: { nonfoil: 300 } },
  ];
  services = {
    ...createTestServices({ cards: CARDS }),
    apiUrl: "",
    apiAdapter: jest.fn(server.adapter),
    network: { isOnline: async () => true, subscribe: () => () => {} },
  };
  await addCopies(await openServicesDatabase(services), [{ card: BEAR, quantity: 2 }], services);
});

const countPriceRequests = () =>
  services.apiAdapter.mock.calls.filter(([{ url }]) => url === "/prices").length;

async function waitForDailyRefresh() {
  await act(() => jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function importCard(name) {
  const file = { name: "cards.csv", byteCount: 1, readText: async () => `Name\n${name}` };
  services.files.pickTextFile.mockResolvedValue(file);
  await pressButton("Choose a file");
  await pressButton("Import 1 card");
  await pressButton("See your collection");
}

describe("the daily refresh", () => {
  it("updates the value after the Collection tab opens", async () => {
    renderApp(services);
    fireEvent.press(await screen.findByRole("tab", { name: "Collection" }));
    await screen.findByText("€4.00");
    await waitForDailyRefresh();
    expect(await screen.findByText("€6.00")).toBeOnTheScreen();
  });

  it("runs again after an import on the same day", async () => {
    await services.keyValueStorage.setItem("prices.lastRefreshedAt", `${Date.now()}`);
    renderApp(services, "/collection/import");
    await importCard("Wall");
    await waitForDailyRefresh();
    expect(await screen.findByText("€6.00")).toBeOnTheScreen();
  });

  it("starts over after an import that ends while it is running", async () => {
    const sendRequest = services.apiAdapter.getMockImplementation();
    let releaseRequests;
    const release = new Promise((resolve) => (releaseRequests = resolve));
    services.apiAdapter.mockImplementation((request) => release.then(() => sendRequest(request)));
    renderApp(services, "/collection/import");
    await screen.findByText("Choose a file");
    await waitForDailyRefresh();
    await importCard("Bear");

    releaseRequests();
    await waitForDailyRefresh();

    expect(countPriceRequests()).toBe(2);
  });

  it("does not start on Home", async () => {
    renderApp(services);
    await screen.findByText("2 cards · €4.00");
    await waitForDailyRefresh();
    expect(countPriceRequests()).toBe(0);
  });

  it("is skipped when the last one is under a day old", async () => {
    await services.keyValueStorage.setItem("prices.lastRefreshedAt", `${Date.now()}`);
    renderApp(services, "/collection");
    await screen.findByText("€4.00");
    await waitForDailyRefresh();
    expect(countPriceRequests()).toBe(0);
  });
});

describe("a requested refresh", () => {
  beforeEach(async () => {
    await services.keyValueStorage.setItem("prices.lastRefreshedAt", `${Date.now()}`);
    renderApp(services, "/collection");
    await screen.findByText("€4.00");
  });

  it("starts when the list is pulled down", async () => {
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText("€6.00")).toBeOnTheScreen();
  });

  it("starts from the menu", async () => {
    await pressButton("More collection actions");
    await pressButton("Refresh prices");
    expect(await screen.findByText("€6.00")).toBeOnTheScreen();
  });

  it("reports its failure", async () => {
    services.apiAdapter.mockRejectedValue(new Error("Network Error"));
    await pressButton("More collection actions");
    await pressButton("Refresh prices");
    expect(await screen.findByText(/^Couldn't refresh prices/)).toBeOnTheScreen();
  });
});
