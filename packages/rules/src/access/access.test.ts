import fc from "fast-check";

import { decideAccess, findActivePremium, GATED_FEATURES, UNLOCK_DURATION_MS } from ".";

const NOW = Date.UTC(2027, 0, 10);

describe("decideAccess", () => {
  it.each(GATED_FEATURES)("denies %s without entitlements", (feature) => {
    expect(decideAccess(feature, { premiumGrants: [], unlocks: [] }, NOW).source).toBe("none");
  });

  it.each(GATED_FEATURES)("grants %s with Premium", (feature) => {
    const entitlements = { premiumGrants: [{ until: null }], unlocks: [] };
    expect(decideAccess(feature, entitlements, NOW).source).toBe("premium");
  });

  it("ends Premium access exactly at its expiry", () => {
    const entitlements = { premiumGrants: [{ until: NOW }], unlocks: [] };
    expect(decideAccess("hardBots", entitlements, NOW - 1).source).toBe("premium");
    expect(decideAccess("hardBots", entitlements, NOW).source).toBe("none");
  });

  it("ends an unlock exactly 24 hours after it was granted", () => {
    const unlocks = [{ feature: "hardBots", until: NOW + UNLOCK_DURATION_MS }];
    const entitlements = { premiumGrants: [], unlocks };
    expect(decideAccess("hardBots", entitlements, Date.UTC(2027, 0, 11) - 1).source).toBe("unlock");
    expect(decideAccess("hardBots", entitlements, Date.UTC(2027, 0, 11)).source).toBe("none");
  });

  it("limits an unlock to its own feature", () => {
    const entitlements = { premiumGrants: [], unlocks: [{ feature: "hardBots", until: NOW + 1 }] };
    expect(decideAccess("unlimitedDecks", entitlements, NOW).source).toBe("none");
  });

  it("falls back to the latest unlock when Premium has expired", () => {
    const unlocks = [NOW + 5, NOW + 9, NOW - 1].map((until) => ({ feature: "hardBots", until }));
    const entitlements = { premiumGrants: [{ until: NOW - 1 }], unlocks };
    expect(decideAccess("hardBots", entitlements, NOW)).toEqual({
      source: "unlock",
      until: NOW + 9,
    });
  });

  it("never restores access as time advances", () => {
    const timestamp = fc.integer({ min: 0, max: 100 });
    const feature = fc.constantFrom(...GATED_FEATURES);
    const entitlementsArbitrary = fc.record({
      premiumGrants: fc.array(fc.record({ until: fc.option(timestamp) }), { maxLength: 2 }),
      unlocks: fc.array(fc.record({ feature, until: timestamp }), { maxLength: 4 }),
    });
    fc.assert(
      fc.property(entitlementsArbitrary, timestamp, timestamp, (entitlements, now, elapsedMs) => {
        fc.pre(decideAccess("hardBots", entitlements, now).source === "none");
        expect(decideAccess("hardBots", entitlements, now + elapsedMs).source).toBe("none");
      }),
    );
  });
});

describe("findActivePremium", () => {
  it("returns the latest expiry among the grants", () => {
    expect(findActivePremium([{ until: NOW + 2 }, { until: NOW + 1 }], NOW)).toEqual({
      until: NOW + 2,
    });
  });

  it("prefers a grant without expiry", () => {
    expect(findActivePremium([{ until: NOW + 1 }, { until: null }], NOW)).toEqual({ until: null });
  });
});
