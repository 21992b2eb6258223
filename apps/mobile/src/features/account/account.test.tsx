import { randomUUID } from "node:crypto";

import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createMemoryServer } from "../../../dev/server";
import { createAccount } from "../../../dev/server/sessions";
import { pressButton } from "../../../test/press-button";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";

const EMAIL = "ana@example.com";
const PASSWORD = "long enough";
const OFFLINE_NETWORK = { isOnline: async () => false, subscribe: () => () => {} };

let server, account, services;

async function submitCredentials(email = EMAIL, password = PASSWORD) {
  await pressButton(/^Sign in/);
  fireEvent.changeText(await screen.findByLabelText("Email"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}

/** Signs in from Settings, waits for the first sync, and returns the rendered app. */
async function renderSignedInApp() {
  const app = renderApp(services, "/settings");
  await submitCredentials();
  await screen.findByText("Account · Up to date");
  return app;
}

async function openAccountScreen() {
  await renderSignedInApp();
  await pressButton(/Account · /);
}

async function requestLink() {
  renderApp(services, "/sign-in");
  fireEvent.changeText(await screen.findByLabelText("Email"), EMAIL);
  await pressButton("Email me a link instead");
  await screen.findByText("Check your email");
}

beforeEach(() => {
  server = createMemoryServer({ now: () => Date.now(), createId: randomUUID });
  account = createAccount(server.state, EMAIL, PASSWORD);
  services = {
    ...createTestServices(),
    apiUrl: "",
    apiAdapter: server.adapter,
    network: { ...OFFLINE_NETWORK, isOnline: async () => true },
  };
});

describe("Sign-in", () => {
  it("returns to the screen that opened it", async () => {
    await renderSignedInApp();
    expect(screen).toHavePathname("/settings");
  });

  it("shows a field's error without sending a request", async () => {
    renderApp(services, "/settings");
    await submitCredentials("ana");
    expect(await screen.findByText(/doesn't look like an email/)).toBeOnTheScreen();
  });

  it("shows a refusal inline and keeps the typed email", async () => {
    renderApp(services, "/settings");
    await submitCredentials(EMAIL, "not the password");
    await screen.findByText("That email and password don't match.");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  it("reveals the password on request", async () => {
    renderApp(services, "/sign-in");
    await pressButton("Show password");
    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });

  it("mails one link on a double tap", async () => {
    renderApp(services, "/sign-in");
    fireEvent.changeText(await screen.findByLabelText("Email"), EMAIL);
    const linkButton = screen.getByRole("button", { name: "Email me a link instead" });
    fireEvent.press(linkButton);
    fireEvent.press(linkButton);
    await screen.findByText("Check your email");
    expect(server.state.magicLinks).toHaveLength(1);
  });

  it("mails another link on request", async () => {
    await requestLink();
    await pressButton("Send it again");
    await waitFor(() => expect(server.state.magicLinks).toHaveLength(2));
  });

  it("keeps the email when the user returns from a link to the form", async () => {
    await requestLink();
    await pressButton("Use another way");
    expect(await screen.findByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  it("says so when the server is unreachable", async () => {
    renderApp({ ...services, apiAdapter: () => Promise.reject(new Error()) }, "/settings");
    await submitCredentials();
    expect(await screen.findByText(/couldn't reach its server/)).toBeOnTheScreen();
  });

  it("says so when the build has no server", async () => {
    renderApp({ ...services, apiUrl: null }, "/sign-in");
    expect(await screen.findByText("Offline only")).toBeOnTheScreen();
  });
});

describe("a magic link", () => {
  beforeEach(() => {
    const link = { email: EMAIL, token: "mailed", expiresAt: Infinity, isRedeemed: false };
    server.state.magicLinks.push(link);
  });

  it("stores no session until the user confirms the address", async () => {
    renderApp(services, "/auth/magic?token=mailed");
    await screen.findByText(/Continue as ana@example.com/);
    expect(await services.secureStorage.getItem("session")).toBeNull();
  });

  it("revokes its token when the user declines the address", async () => {
    renderApp(services, "/auth/magic?token=mailed");
    await pressButton("That's not me");
    await waitFor(() => expect(server.state.accountByToken.size).toBe(0));
  });

  it("offers a new password after it has cleared the old one", async () => {
    renderApp(services, "/auth/magic?token=mailed");
    await pressButton("Continue");
    expect(await screen.findByLabelText("New password")).toBeOnTheScreen();
  });

  it("only confirms the address of the signed-in account", async () => {
    await renderSignedInApp();
    act(() => router.push("/auth/magic?token=mailed"));
    expect(await screen.findByText("Email confirmed")).toBeOnTheScreen();
  });

  it("offers a new link when it is invalid", async () => {
    renderApp(services, "/auth/magic?token=unknown");
    await pressButton("Get a new link");
    expect(screen).toHavePathname("/sign-in");
  });
});

describe("a session", () => {
  it("applies the account's Premium offline", async () => {
    account.hasPremiumGrant = true;
    (await renderSignedInApp()).unmount();
    renderApp({ ...services, network: OFFLINE_NETWORK }, "/store");
    expect(await screen.findByText("You have Premium")).toBeOnTheScreen();
  });

  it("links this device's purchase to the account", async () => {
    await services.billing.grantPremium();
    await renderSignedInApp();
    await waitFor(() => expect(account.hasPremiumGrant).toBe(true));
  });

  it("sends a renewed purchase before the account's Premium ends", async () => {
    const previousEnd = Date.now() + 3_600_000;
    Object.assign(account, { hasPremiumGrant: true, premiumUntil: previousEnd });
    await services.billing.grantPremium();
    await renderSignedInApp();
    await waitFor(() => expect(account.premiumUntil).toBeGreaterThan(previousEnd));
  });

  it("makes Reset app warn about the changes that have not synced", async () => {
    (await renderSignedInApp()).unmount();
    renderApp({ ...services, network: OFFLINE_NETWORK }, "/settings");
    await pressButton(/Cardloft Premium/);
    await pressButton(/unlock hard bots/);
    await screen.findByText("Unlocked");
    await pressButton("Back");
    await pressButton(/Reset app/);
    expect(await screen.findByText(/^1 change that never reached/)).toBeOnTheScreen();
  });

  it("ends when its token expires, and keeps local data", async () => {
    const app = await renderSignedInApp();
    await pressButton(/Cardloft Premium/);
    await pressButton(/unlock hard bots/);
    await screen.findByText("Unlocked");
    app.unmount();

    server.state.accountByToken.clear();
    renderApp(services, "/store");
    await waitFor(async () => expect(await services.secureStorage.getItem("session")).toBeNull());
    expect(await screen.findByText("Unlocked")).toBeOnTheScreen();
  });
});

describe("Account", () => {
  it("changes the password", async () => {
    await openAccountScreen();
    await pressButton("Change password");
    fireEvent.changeText(await screen.findByLabelText("New password"), "even longer");
    await pressButton("Save");
    await waitFor(() => expect(account.password).toBe("even longer"));
  });

  it("mails a link to confirm the address", async () => {
    await openAccountScreen();
    await pressButton(/confirm your email/);
    await waitFor(() => expect(server.state.magicLinks).toMatchObject([{ email: EMAIL }]));
  });

  it("recovers from a failed sync with Sync now", async () => {
    services.apiAdapter = jest.fn(server.adapter);
    await openAccountScreen();
    services.apiAdapter.mockRejectedValueOnce(new Error());
    await pressButton("Sync now");
    await screen.findByText(/Cardloft keeps trying/);
    await pressButton("Sync now");
    expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  });

  it("deletes the account after a confirmation", async () => {
    await openAccountScreen();
    await pressButton("Delete account");
    await pressButton("Delete for good");
    await screen.findByText("Sync your collection and decks");
    expect(server.state.accountByEmail.size).toBe(0);
  });
});

describe("the server's feature flags", () => {
  it("are stored on the device", async () => {
    server.state.flags.export = false;
    renderApp(services, "/settings");
    await waitFor(async () =>
      expect(await services.keyValueStorage.getItem("featureFlags")).toContain('"export":false'),
    );
  });
});
