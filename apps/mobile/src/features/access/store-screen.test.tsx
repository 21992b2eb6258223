import { UNLOCK_DURATION_MS } from "@cardloft/rules/access";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { PREMIUM_PERIOD_MS } from "../../../dev/stand-ins/billing";
import { pressButton } from "../../../test/press-button";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";
import { deviceAds } from "../../services/device/ads";
import { deviceBilling } from "../../services/device/billing";

const WATCH_AD = "Watch ad to unlock hard bots";
const BUY = /Get Premium · /;

let services;

/** Moves the clock forward, and runs one tick of the timers that read it. */
async function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => {
  services = createTestServices();
});

describe("an ad in the Store", () => {
  it("unlocks one feature for 24 hours", async () => {
    renderApp(services, "/store");
    await pressButton(WATCH_AD);
    await screen.findByText("24 h left");
    expect(screen.getByRole("button", { name: /unlock unlimited decks/ })).toBeOnTheScreen();

    await advanceClock(UNLOCK_DURATION_MS - 50_000);
    expect(screen.getByText("1 min left")).toBeOnTheScreen();
    await advanceClock(50_000);
    expect(screen.getByRole("button", { name: WATCH_AD })).toBeOnTheScreen();
  });

  it("stays unlocked after a restart", async () => {
    const { unmount } = renderApp(services, "/store");
    await pressButton(WATCH_AD);
    await screen.findByText("Unlocked");
    unmount();
    renderApp(services, "/store");
    expect(await screen.findByText("Unlocked")).toBeOnTheScreen();
  });

  it.each([
    ["failed", "No ad available, try later"],
    ["cancelled", /closed early/],
  ])("unlocks nothing when it is %s", async (outcome, expectedNotice) => {
    services.ads.controls.setState({ outcome });
    renderApp(services, "/store");
    await pressButton(WATCH_AD);
    await screen.findByText(expectedNotice);
    expect(screen.queryByText("Unlocked")).toBeNull();
  });
});

describe("a purchase in the Store", () => {
  it("grants Premium and removes the ads until it expires", async () => {
    renderApp(services, "/store");
    await pressButton(BUY);
    await screen.findByText("You have Premium");
    expect(screen.queryByRole("button", { name: WATCH_AD })).toBeNull();

    await advanceClock(PREMIUM_PERIOD_MS);
    expect(screen.getByRole("button", { name: WATCH_AD })).toBeOnTheScreen();
  });

  it.each([
    ["pending", /waiting for approval/],
    ["cancelled", /weren't charged/],
    ["failed", /couldn't finish/],
  ])("grants nothing when it is %s", async (outcome, expectedNotice) => {
    services.billing.controls.setState({ outcome });
    renderApp(services, "/store");
    await pressButton(BUY);
    await screen.findByText(expectedNotice);
    expect(screen.queryByText("You have Premium")).toBeNull();
  });

  it("starts once on a double tap", async () => {
    const buy = jest.spyOn(services.billing, "buy");
    renderApp(services, "/store");
    const buyButton = await screen.findByRole("button", { name: BUY });
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
    await screen.findByText("You have Premium");
    expect(buy).toHaveBeenCalledTimes(1);
  });

  it("is restored from the app store", async () => {
    renderApp(services, "/store");
    await screen.findByRole("button", { name: BUY });
    await services.billing.grantPremium();
    await pressButton("Restore purchase");
    expect(await screen.findByText("You have Premium")).toBeOnTheScreen();
  });
});

describe("the Store with the release's services", () => {
  it("offers neither a purchase nor an ad, and says so", async () => {
    renderApp({ ...services, billing: deviceBilling, ads: deviceAds }, "/store");
    await screen.findByText(/Premium can't be bought/);
    expect(screen.getByText(/Ads aren't available/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Get Premium|Watch ad/ })).toBeNull();
  });
});

describe("the Store without a session", () => {
  it("leads to Sign-in", async () => {
    renderApp({ ...services, apiUrl: "" }, "/store");
    await pressButton(/Already have Premium/);
    expect(screen).toHavePathname("/sign-in");
  });
});
