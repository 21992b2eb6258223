import { z } from "zod";

import { getSetId } from "../../schema";
import type { RecordImporter, SetRecord } from "../records";
import { toIsoDate } from "../sources/price-date";
import { scryfallCardSchema } from "./card-schema";
import { isLeftOut } from "./card-traits";
import { toCatalogCard } from "./to-catalog-card";

/** Sets of these types are sold in boosters, whether or not their cards' `booster` flags say so. */
const BOOSTER_SET_TYPES = ["expansion", "core"];

const setSchema = z.object({
  code: z.string().min(1),
  name: z.string().min(1),
  released_at: z.iso.date(),
  set_type: z.string().default(""),
});

const bulkDataSchema = z.object({
  type: z.string(),
  updated_at: z.iso.datetime({ offset: true }),
  jsonl_download_uri: z.url({ protocol: /^https?$/ }),
});

function toSetRecord(set: z.infer<typeof setSchema>): SetRecord {
  return {
    id: getSetId("mtg", set.code),
    game: "mtg",
    code: set.code.toLowerCase(),
    name: set.name,
    releaseDate: set.released_at,
    isSample: set.set_type === "sample",
    isSoldInBoosters: BOOSTER_SET_TYPES.includes(set.set_type),
  };
}

export const scryfallCardImporter: RecordImporter = {
  accepts: (object) => object.object === "card" || "collector_number" in object,
  parse(object) {
    const card = scryfallCardSchema.parse(object);
    if (isLeftOut(card)) {
      return { type: "leftOut" };
    }
    const { set: code, set_name: name, released_at, set_type } = card;
    const set = toSetRecord({ code, name, released_at, set_type });
    return { type: "card", card: toCatalogCard(card), set };
  },
};

export const scryfallSetImporter: RecordImporter = {
  accepts: (object) => object.object === "set",
  parse: (object) => ({ type: "set", set: toSetRecord(setSchema.parse(object)) }),
};

export const scryfallBulkDataImporter: RecordImporter = {
  accepts: (object) => object.object === "bulk_data",
  parse(object) {
    const bulkData = bulkDataSchema.parse(object);
    const priceDate = toIsoDate(new Date(bulkData.updated_at));
    return { type: "bulkFile", kind: bulkData.type, url: bulkData.jsonl_download_uri, priceDate };
  },
};
