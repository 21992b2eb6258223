import { filterCrashEvent } from "./crash-event-filter";

const FRAME = {
  filename: "app:///index.android.bundle",
  function: "saveDeck",
  lineno: 1,
  colno: 482113,
  in_app: true,
};

const EVENT = {
  event_id: "9f1c2d7be3a54c0f8e6d5b4a39281706",
  timestamp: 1799622000.25,
  level: "fatal",
  platform: "javascript",
  release: "app.cardloft@1.0.0+1",
  dist: "1",
  environment: "production",
  exception: {
    values: [
      {
        type: "TypeError",
        value: 'Cannot save "Lightning Bolt" for ana@example.com',
        mechanism: { type: "onerror", handled: false, data: { deckName: "Friday Burn" } },
        stacktrace: { frames: [{ ...FRAME, vars: { cardName: "Lightning Bolt" } }] },
      },
    ],
  },
  user: { id: "installation-4711", email: "ana@example.com", ip_address: "203.0.113.9" },
  request: { url: "/cards/card-8812", headers: { Authorization: "Bearer session-token" } },
  transaction: "/cards/card-8812",
  breadcrumbs: [{ category: "xhr", data: { url: "/prices?cardIds=card-8812" } }],
  extra: { __serialized__: { notes: "Signed by the artist" } },
  tags: { deck: "Friday Burn" },
  contexts: {
    os: { name: "Android", version: "16", build: "BP2A.250605.031" },
    device: { model: "Pixel 9", name: "Ana's phone", id: "installation-4711" },
    app: { view_names: ["/cards/card-8812"] },
  },
};

describe("filterCrashEvent", () => {
  it.each([
    "Lightning Bolt",
    "card-8812",
    "Friday Burn",
    "Signed by the artist",
    "ana@example.com",
    "Ana's phone",
    "session-token",
    "installation-4711",
    "203.0.113.9",
  ])("removes %s", (privateText) => {
    expect(JSON.stringify(filterCrashEvent(EVENT))).not.toContain(privateText);
  });

  it("keeps the error type, stack trace, release and device model", () => {
    expect(filterCrashEvent(EVENT)).toMatchObject({
      release: "app.cardloft@1.0.0+1",
      exception: { values: [{ type: "TypeError", stacktrace: { frames: [FRAME] } }] },
      contexts: { os: { name: "Android", version: "16" }, device: { model: "Pixel 9" } },
    });
  });

  it("keeps an unhandled rejection that the SDK marks as handled", () => {
    const mechanism = { type: "onunhandledrejection", handled: true };
    const event = { ...EVENT, exception: { values: [{ type: "Error", mechanism }] } };
    expect(filterCrashEvent(event).exception.values).toEqual([{ type: "Error", mechanism }]);
  });

  it("discards an event without an exception", () => {
    expect(filterCrashEvent({ ...EVENT, exception: undefined, message: "Saved" })).toBeNull();
  });
});
