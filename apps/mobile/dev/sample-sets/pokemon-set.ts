import { z } from "zod";

import { priceSchema, readTable, wordListSchema } from "./read-table";

const REVERSE_HOLO_PRICE_FACTOR = 3;

const cardRowSchema = z.object({
  number: z.string().min(1),
  name: z.string().min(1),
  rarity: z.string(),
  supertype: z.enum(["Pokémon", "Trainer", "Energy"]),
  subtypes: z.string().transform((cell) => cell.split("/")),
  type: z.string(),
  hp: z.string(),
  priceEur: priceSchema,
  rulesText: z.string(),
});

const attackRowSchema = z.object({
  cardName: z.string().min(1),
  name: z.string().min(1),
  cost: wordListSchema,
  damage: z.string(),
  text: z.string(),
});

/** Cards numbered above `printedTotal` are secret cards. */
export const POKEMON_SET = {
  id: "spw",
  name: "Sparkwood Trail",
  series: "Sample",
  printedTotal: 34,
  total: 40,
  releaseDate: "2026/09/25",
};

/** Builds card objects in the pokemontcg.io format, where a price of 0 means none. */
export function buildPokemonCards(priceDate: string) {
  const attacks = readTable("sparkwood-trail/attacks", attackRowSchema);
  return readTable("sparkwood-trail/cards", cardRowSchema).map((row) => ({
    id: `${POKEMON_SET.id}-${row.number}`,
    name: row.name,
    supertype: row.supertype,
    subtypes: row.subtypes,
    ...(row.supertype === "Pokémon"
      ? {
          hp: row.hp,
          types: [row.type],
          attacks: attacks
            .filter(({ cardName }) => cardName === row.name)
            .map(({ name, cost, damage, text }) => ({ name, cost, damage, text })),
        }
      : { rules: [row.rulesText] }),
    set: POKEMON_SET,
    number: row.number,
    rarity: row.rarity,
    regulationMark: "J",
    cardmarket: {
      updatedAt: priceDate.replaceAll("-", "/"),
      prices: {
        trendPrice: Number(row.priceEur),
        reverseHoloTrend: Number((Number(row.priceEur) * REVERSE_HOLO_PRICE_FACTOR).toFixed(2)),
      },
    },
  }));
}
