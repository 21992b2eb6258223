import { getSetId } from "../../schema";
import type { CatalogSet } from "../../writer";
import { pokemonSetSchema } from "./source-schemas";

export function isPokemonSet(object: object): boolean {
  return "printedTotal" in object && "series" in object;
}

/** Throws a `ZodError` when `object` is not a valid set. */
export function parsePokemonSet(object: unknown): Omit<CatalogSet, "boosterSlots" | "isDraftable"> {
  const set = pokemonSetSchema.parse(object);
  return {
    id: getSetId("pokemon", set.id),
    game: "pokemon",
    // Players and collection files use `ptcgoCode` (MEW), not the source's id (sv3pt5).
    code: (set.ptcgoCode ?? set.id).toLowerCase(),
    name: set.name,
    releaseDate: set.releaseDate,
    isSample: set.series === "Sample",
  };
}
