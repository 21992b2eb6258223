import type { GameCode } from "@cardloft/rules/cards";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import type { VirtualFilter } from "../queries/filters";
import { getOwnedQuantities } from "../queries/ownership-queries";
import { getLowestPrices } from "../queries/price-queries";
import { listTopSets } from "../queries/progress-queries";
import { getValueSummary } from "../queries/value-queries";
import { PRICES_QUERY_KEY } from "./query-keys";
import { getBindersOptions, getPricesOptions } from "./query-options";
import { useCollectionQuery, useScreenQuery } from "./use-collection-query";

/** The quantity and value of a game's collection. */
export function useValueSummary(game: GameCode, virtual: VirtualFilter = "exclude") {
  const { now } = useServices();
  return useScreenQuery(["summary", game, virtual], (database) =>
    getValueSummary(database, { game, virtual }, now()),
  );
}

/** The `limit` sets with the most owned cards, or the newest sets when none is started. */
export function useTopSets(game: GameCode, limit: number) {
  return useScreenQuery(["topSets", game, limit], (database) =>
    listTopSets(database, { game, virtual: "exclude" }, limit),
  );
}

/** The owned copies by oracle id, over all printings. Virtual copies do not count. */
export function useOwnedQuantities(oracleIds: readonly string[]) {
  return useCollectionQuery(
    ["owned", oracleIds],
    (database) => getOwnedQuantities(database, oracleIds),
    { keepsPreviousData: true },
  );
}

/** The current price of each priced variant of `cardIds`, refreshed prices included. */
export function useCurrentPrices(cardIds: string[]) {
  return useQuery(getPricesOptions(useDatabase(), cardIds));
}

/** The cents of each card's cheapest variant, by card id. The previous map stays while it loads. */
export function useLowestPrices(cardIds: string[]) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...PRICES_QUERY_KEY, "lowest", cardIds],
    queryFn: () => getLowestPrices(database, cardIds),
    placeholderData: keepPreviousData,
  });
}

export function useBinders(game: GameCode) {
  return useQuery(getBindersOptions(useDatabase(), game));
}
