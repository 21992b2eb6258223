import { listBoosterCards } from "@cardloft/catalog/queries";
import { queryOptions } from "@tanstack/react-query";

import type { AppDatabase } from "../../database";

/** The cards that the packs of `setId` can contain. Empty when the catalog lacks the set. */
export function getBoosterCardsQuery(database: AppDatabase, setId: string) {
  return queryOptions({
    queryKey: ["catalog", "boosterCards", setId],
    queryFn: () => listBoosterCards(database, setId),
  });
}
