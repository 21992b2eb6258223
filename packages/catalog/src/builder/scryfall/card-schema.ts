import { MANA_COLORS } from "@cardloft/rules/cards";
import { z } from "zod";

const optionalText = z.string().nullish();
const vendorId = z.int().nullish();
const price = z
  .string()
  .regex(/^\d+(\.\d+)?$/, "Expected a decimal string")
  .nullish();

const faceShape = {
  name: z.string().min(1),
  oracle_id: optionalText,
  printed_name: optionalText,
  flavor_name: optionalText,
  mana_cost: optionalText,
  cmc: z.number().nonnegative().nullish(),
  type_line: optionalText,
  oracle_text: optionalText,
  colors: z.array(z.string()).nullish(),
  power: optionalText,
  toughness: optionalText,
  loyalty: optionalText,
  defense: optionalText,
  image_uris: z.object({ normal: z.string(), large: optionalText }).nullish(),
};
const faceSchema = z.object(faceShape);

/** The fields of a Scryfall card object that the catalog uses. Unknown layouts and rarities pass. */
export const scryfallCardSchema = z.object({
  ...faceShape,
  id: z.string().min(1),
  set: z.string().min(1),
  set_name: z.string().min(1),
  set_type: z.string().default(""),
  collector_number: z.string().min(1),
  released_at: z.iso.date(),
  rarity: z.string().min(1),
  layout: z.string().default("normal"),
  lang: z.string().default("en"),
  card_faces: z.array(faceSchema).nullish(),
  color_identity: z.array(z.enum(MANA_COLORS)).default([]),
  legalities: z.record(z.string(), z.string()).default({}),
  finishes: z.array(z.string()).default([]),
  prices: z.object({ eur: price, eur_foil: price, eur_etched: price }).default({}),
  all_parts: z.array(z.object({ name: z.string(), component: z.string() })).default([]),
  image_status: optionalText,
  border_color: optionalText,
  frame_effects: z.array(z.string()).default([]),
  booster: z.boolean().default(false),
  digital: z.boolean().default(false),
  promo: z.boolean().default(false),
  full_art: z.boolean().default(false),
  oversized: z.boolean().default(false),
  tcgplayer_id: vendorId,
  tcgplayer_etched_id: vendorId,
  cardmarket_id: vendorId,
  mtgo_id: vendorId,
  mtgo_foil_id: vendorId,
});

export type ScryfallCard = z.infer<typeof scryfallCardSchema>;
export type ScryfallFace = z.infer<typeof faceSchema>;
