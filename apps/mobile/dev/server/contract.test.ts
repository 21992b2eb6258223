import { randomUUID } from "node:crypto";

import { UNLOCK_DURATION_MS } from "@cardloft/rules/access";

import { createMemoryServer } from ".";
import { startDevServer } from "../../../../scripts/server-process";
import * as api from "../../src/api";
import { waitForMail } from "../../test/mailbox";
import { buildEntry } from "../../test/sync-device";

const PASSWORD = "long enough";
const GO_BUILD_TIMEOUT_MS = 600_000;

async function startMemoryServer() {
  const { adapter, state } = createMemoryServer({ now: Date.now, createId: randomUUID });
  return {
    clientOptions: { baseUrl: "", adapter },
    getLinkToken: async (email) => state.magicLinks.findLast((link) => link.email === email).token,
    stop: async () => {},
  };
}

async function startGoServer() {
  const { url, stop } = await startDevServer();
  return {
    clientOptions: { baseUrl: url },
    getLinkToken: async (email) => (await waitForMail(url, email)).token,
    stop,
  };
}

function buildApiEntry(overrides = {}) {
  return {
    ...buildEntry({ updatedAt: 1000 }),
    proxy: false,
    virtual: false,
    deleted: false,
    ...overrides,
  };
}

function expectErrorCode(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

describe.each([
  ["the in-memory server", startMemoryServer],
  ["the Go server", startGoServer],
])("%s", (_name, startServer) => {
  let server, anonymous, email, user, client;

  const createClient = (token) => api.createApiClient({ ...server.clientOptions, token });
  const createEmail = () => `${randomUUID()}@example.com`;
  const pushEntries = (entries, since) =>
    api.pushRows(client, { collectionEntries: entries.map(buildApiEntry), since });

  async function createAccountClient() {
    const session = await api.signUp(anonymous, { email: createEmail(), password: PASSWORD });
    return createClient(session.token);
  }

  async function redeemLatestLink(redeemingClient, recipient) {
    return api.redeemMagicLink(redeemingClient, { token: await server.getLinkToken(recipient) });
  }

  beforeAll(async () => {
    server = await startServer();
    anonymous = createClient();
  }, GO_BUILD_TIMEOUT_MS);

  afterAll(() => server?.stop());

  beforeEach(async () => {
    client = await createAccountClient();
    user = await api.getAccount(client);
    ({ email } = user);
  });

  describe("accounts", () => {
    it("creates a free, unverified account", () => {
      expect(user).toEqual({
        id: expect.any(String),
        email,
        displayName: "",
        isEmailVerified: false,
        hasPassword: true,
        premium: false,
        premiumUntil: null,
        createdAt: expect.any(Number),
      });
    });

    it("trims the email and ignores its case", async () => {
      const credentials = { email: ` ${email.toUpperCase()} `, password: PASSWORD };
      expect((await api.logIn(anonymous, credentials)).user).toEqual(user);
    });

    it("refuses a second account for one email", () =>
      expectErrorCode(api.signUp(anonymous, { email, password: PASSWORD }), "email_taken"));

    it.each([
      [{ email: "no-at-sign" }, "invalid_email"],
      [{ password: "1234567" }, "invalid_password"],
      [{ password: "é".repeat(37) }, "invalid_password"],
    ])("refuses a sign-up with %j", (overrides, code) => {
      const credentials = { email: createEmail(), password: PASSWORD, ...overrides };
      return expectErrorCode(api.signUp(anonymous, credentials), code);
    });

    it("refuses a wrong password", () =>
      expectErrorCode(
        api.logIn(anonymous, { email, password: "not it at all" }),
        "invalid_credentials",
      ));

    it("revokes the token at sign-out", async () => {
      await api.logOut(client);
      await expectErrorCode(api.getAccount(client), "unauthorized");
    });

    it("trims the display name", async () => {
      expect((await api.updateAccount(client, { displayName: " Ana " })).displayName).toBe("Ana");
    });

    it.each(["", "ana@example.com", "x".repeat(31)])("refuses the display name %j", (displayName) =>
      expectErrorCode(api.updateAccount(client, { displayName }), "invalid_display_name"),
    );

    it("ends the other sessions when the password changes", async () => {
      const { token } = await api.logIn(anonymous, { email, password: PASSWORD });
      await api.setPassword(createClient(token), { password: "another password" });
      await expectErrorCode(api.getAccount(client), "unauthorized");
    });

    it("grants Premium for a valid receipt", async () => {
      await api.redeemReceipt(client, { platform: "ios", receipt: "dev-premium" });
      expect((await api.getAccount(client)).premium).toBe(true);
    });

    it("refuses an invalid receipt", () =>
      expectErrorCode(
        api.redeemReceipt(client, { platform: "ios", receipt: "x" }),
        "invalid_receipt",
      ));

    it("deletes the account with its rows", async () => {
      await pushEntries([{}]);
      await api.deleteAccount(client);
      const { token } = await api.signUp(anonymous, { email, password: PASSWORD });
      expect((await api.pullRows(createClient(token))).collectionEntries).toEqual([]);
    });
  });

  describe("magic links", () => {
    it("creates a verified account without a password", async () => {
      const recipient = createEmail();
      await api.sendMagicLink(anonymous, { email: recipient });
      expect(await redeemLatestLink(anonymous, recipient)).toMatchObject({
        user: { email: recipient, isEmailVerified: true, hasPassword: false },
        wasPasswordCleared: false,
      });
    });

    it("works once", async () => {
      await redeemLatestLink(client, email);
      await expectErrorCode(redeemLatestLink(client, email), "invalid_link");
    });

    it("only verifies the address in the account's own session", async () => {
      await redeemLatestLink(client, email);
      expect(await api.getAccount(client)).toEqual({ ...user, isEmailVerified: true });
    });

    it("takes over an unverified account from anywhere else", async () => {
      expect((await redeemLatestLink(anonymous, email)).wasPasswordCleared).toBe(true);
      await expectErrorCode(api.getAccount(client), "unauthorized");
    });
  });

  describe("sync", () => {
    it("requires a token", () => expectErrorCode(api.pullRows(anonymous), "unauthorized"));

    it("returns pushed rows unchanged", async () => {
      const row = { id: "row-1", updatedAt: 1000, deleted: false };
      const cards = [{ cardId: "card-1", zone: "main", count: 4 }];
      const deck = {
        ...row,
        game: "mtg",
        name: "Burn",
        format: "standard",
        sourceDraftId: null,
        cards,
      };
      const rows = {
        collectionEntries: [buildApiEntry({ notes: '<b>"Æther"</b>\n🂡' })],
        decks: [deck],
        unlocks: [{ ...row, feature: "hardBots", until: 2000 }],
      };
      await api.pushRows(client, rows);
      expect(await api.pullRows(client)).toMatchObject({ ...rows, hasMore: false });
    });

    it("delivers an old edit that arrives after the cursor", async () => {
      await pushEntries([{ id: "new", updatedAt: 9000 }]);
      const { cursor } = await api.pullRows(client);
      await pushEntries([{ id: "old", updatedAt: 1 }]);
      expect((await api.pullRows(client, cursor)).collectionEntries).toMatchObject([{ id: "old" }]);
    });

    it("returns the winner again after a push that loses", async () => {
      await pushEntries([{ notes: "later", updatedAt: 2000 }]);
      const { cursor: since } = await api.pullRows(client);
      const { cursor = since } = await pushEntries([{ notes: "earlier" }], since);
      const { collectionEntries } = await api.pullRows(client, cursor);
      expect(collectionEntries).toMatchObject([{ notes: "later" }]);
    });

    it("prefers a tombstone on a tie", async () => {
      await pushEntries([{ deleted: true, quantity: 0 }]);
      await pushEntries([{}]);
      expect((await api.pullRows(client)).collectionEntries).toMatchObject([{ deleted: true }]);
    });

    it("returns a cursor that skips the echo of a push", async () => {
      const { cursor } = await pushEntries([{}], (await api.pullRows(client)).cursor);
      expect((await api.pullRows(client, cursor)).collectionEntries).toEqual([]);
    });

    it.each([
      ["an invalid row", { quantity: 0 }, "invalid_row"],
      ["a row dated far ahead", { updatedAt: Date.now() + UNLOCK_DURATION_MS }, "future_timestamp"],
    ])("reports %s and stores the others", async (_description, overrides, code) => {
      const { rejectedRows } = await pushEntries([{ id: "valid" }, { id: "bad", ...overrides }]);
      expect(rejectedRows).toMatchObject([
        { kind: "collectionEntries", index: 1, id: "bad", code },
      ]);
      expect((await api.pullRows(client)).collectionEntries).toMatchObject([{ id: "valid" }]);
    });

    it("caps an unlock at 24 hours", async () => {
      const unlock = {
        id: "u",
        feature: "hardBots",
        until: Date.now(),
        updatedAt: 0,
        deleted: false,
      };
      await api.pushRows(client, { unlocks: [unlock] });
      expect((await api.pullRows(client)).unlocks).toMatchObject([{ until: UNLOCK_DURATION_MS }]);
    });

    it("refuses more than 2,000 rows in one push", () => {
      const entries = Array.from({ length: 2001 }, (_, index) => ({ id: `entry-${index}` }));
      return expectErrorCode(pushEntries(entries), "payload_too_large");
    });

    it("refuses a cursor that it did not issue", () =>
      expectErrorCode(api.pullRows(client, "not-a-cursor"), "invalid_cursor"));

    it("keeps two accounts' rows with one id apart", async () => {
      await pushEntries([{ notes: "mine" }]);
      const collectionEntries = [buildApiEntry({ notes: "theirs", updatedAt: 9000 })];
      await api.pushRows(await createAccountClient(), { collectionEntries });
      expect((await api.pullRows(client)).collectionEntries).toMatchObject([{ notes: "mine" }]);
    });
  });

  describe("public routes", () => {
    it("enables every flag by default", async () => {
      const expectedFlags = { sideboard: true, export: true, betaModules: true };
      expect(await api.getFlags(anonymous)).toEqual(expectedFlags);
    });

    it("omits unknown cards from the prices", async () => {
      expect(await api.getPrices(anonymous, ["unknown-1", "unknown-2"])).toEqual([]);
    });

    it("refuses more than 200 card ids", () => {
      const cardIds = Array.from({ length: 201 }, (_, index) => `card-${index}`);
      return expectErrorCode(api.getPrices(anonymous, cardIds), "invalid_request");
    });

    it("has no catalog before the first import", () =>
      expectErrorCode(api.getCatalogRelease(anonymous), "not_found"));
  });
});
