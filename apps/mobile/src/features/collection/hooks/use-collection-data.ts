import type { GameCode } from "@cardloft/rules/cards";
import { useQuery } from "@tanstack/react-query";

import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import type { VirtualFilter } from "../queries/filters";
import { listTopSets } from "../queries/progress-queries";
import { getValueSummary } from "../queries/value-queries";
import { getBindersOptions, getPricesOptions } from "./query-options";
import { useScreenQuery } from "./use-collection-query";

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

/** The current price of each priced variant of `cardIds`, refreshed prices included. */
export function useCurrentPrices(cardIds: string[]) {
  return useQuery(getPricesOptions(useDatabase(), cardIds));
}

export function useBinders(game: GameCode) {
  return useQuery(getBindersOptions(useDatabase(), game));
}
