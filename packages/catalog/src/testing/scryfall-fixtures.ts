/** Builds a Scryfall card object of an invented card. */
export function buildScryfallCard(overrides: Record<string, unknown> = {}) {
  const name = String(overrides.name ?? "Test Bear");
  return {
    object: "card",
    id: `id:${name}`,
    oracle_id: `oracle:${name}`,
    name,
    layout: "normal",
    released_at: "2026-01-01",
    mana_cost: "{1}{G}",
    cmc: 2,
    type_line: "Creature — Bear",
    colors: ["G"],
    color_identity: ["G"],
    set: "tst",
    set_name: "Test Set",
    set_type: "expansion",
    collector_number: "1",
    rarity: "common",
    booster: true,
    finishes: ["nonfoil", "foil"],
    prices: { eur: "0.29", eur_foil: null },
    ...overrides,
  };
}

export function toJsonLines(values: unknown[]): string {
  return values.map((value) => `${JSON.stringify(value)}\n`).join("");
}
