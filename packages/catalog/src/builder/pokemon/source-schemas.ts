import { z } from "zod";

/** Converts the source's `YYYY/MM/DD` to `YYYY-MM-DD`. */
const dateSchema = z
  .string()
  .transform((date) => date.replaceAll("/", "-"))
  .pipe(z.iso.date());

const priceSchema = z.number().nonnegative().nullish();
const textListSchema = z.array(z.string()).default([]);
const textSchema = z.string().default("");

export const pokemonSetSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  series: z.string(),
  ptcgoCode: z.string().optional(),
  releaseDate: dateSchema,
});

/** A card of pokemon-tcg-data. The pokemontcg.io API adds `set`, `tcgplayer` and `cardmarket`. */
export const pokemonCardSchema = z.object({
  id: z.string().regex(/^[^-]+-.+$/, "Expected <set id>-<number>"),
  name: z.string().min(1),
  number: z.string().min(1),
  supertype: z.string().min(1),
  subtypes: textListSchema,
  types: textListSchema,
  hp: z.string().optional(),
  rarity: textSchema,
  regulationMark: textSchema,
  rules: textListSchema,
  abilities: z.array(z.object({ name: textSchema, text: textSchema })).default([]),
  attacks: z
    .array(
      z.object({ name: textSchema, cost: textListSchema, damage: textSchema, text: textSchema }),
    )
    .default([]),
  images: z.object({ small: z.string(), large: z.string() }).optional(),
  set: pokemonSetSchema.optional(),
  tcgplayer: z.object({ prices: z.record(z.string(), z.unknown()).optional() }).optional(),
  cardmarket: z
    .object({
      updatedAt: dateSchema.optional(),
      prices: z.object({ trendPrice: priceSchema, reverseHoloTrend: priceSchema }).optional(),
    })
    .optional(),
});

export type PokemonSourceSet = z.infer<typeof pokemonSetSchema>;
export type PokemonSourceCard = z.infer<typeof pokemonCardSchema>;

export function getSourceSetId(card: PokemonSourceCard): string {
  return card.id.slice(0, card.id.indexOf("-"));
}
