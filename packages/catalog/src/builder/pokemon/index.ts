import { getSetId } from "../../schema";
import type { RecordImporter, SetRecord } from "../records";
import { pokemonCardSchema, pokemonSetSchema, type PokemonSourceSet } from "./source-schemas";
import { toCatalogCard } from "./to-catalog-card";

function toSetRecord(set: PokemonSourceSet): SetRecord {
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

export const pokemonCardImporter: RecordImporter = {
  accepts: (object) => "supertype" in object,
  parse(object) {
    const card = pokemonCardSchema.parse(object);
    return {
      type: "card",
      card: toCatalogCard(card),
      set: card.set ? toSetRecord(card.set) : null,
    };
  },
};

export const pokemonSetImporter: RecordImporter = {
  accepts: (object) => "series" in object && "releaseDate" in object,
  parse: (object) => ({ type: "set", set: toSetRecord(pokemonSetSchema.parse(object)) }),
};
