import type { GameCode } from "@cardloft/rules/cards";
import { useIsFocused } from "expo-router";

import { useServices } from "../../../services";
import { DEFAULT_FILTERS, type VirtualFilter } from "../queries/filters";
import { listBinders } from "../queries/list-queries";
import { getOwnedQuantities } from "../queries/ownership-queries";
import { getTotalPrice, listCurrentPrices } from "../queries/price-queries";
import { listSetProgress } from "../queries/progress-queries";
import { getValueSummary } from "../queries/value-queries";
import { useCollectionQuery } from "./use-collection-query";

interface TotalsOptions {
  virtual?: VirtualFilter;
  isEnabled?: boolean;
}

/** The quantity and value of a game's collection. For screens only: it waits for their focus. */
export function useValueSummary(
  game: GameCode,
  { virtual = "exclude", isEnabled = true }: TotalsOptions = {},
) {
  const { now } = useServices();
  const isFocused = useIsFocused();
  return useCollectionQuery(
    ["summary", game, virtual],
    (database) => getValueSummary(database, { ...DEFAULT_FILTERS, game, virtual }, now()),
    { isEnabled: isEnabled && isFocused },
  );
}

/** The progress of every set of a game. For screens only: it waits for their focus. */
export function useSetProgress(
  game: GameCode,
  { virtual = "exclude", isEnabled = true }: TotalsOptions = {},
) {
  const isFocused = useIsFocused();
  return useCollectionQuery(
    ["progress", game, virtual],
    (database) => listSetProgress(database, game, virtual),
    {
      isEnabled: isEnabled && isFocused,
    },
  );
}

/** The owned copies by oracle id, over all printings. Virtual copies do not count. */
export function useOwnedQuantities(oracleIds: readonly string[]) {
  return useCollectionQuery(
    ["owned", oracleIds],
    (database) => getOwnedQuantities(database, oracleIds),
    {
      keepsPreviousData: true,
    },
  );
}

/** The current price of each priced variant of `cardIds`, refreshed prices included. */
export function useCurrentPrices(cardIds: string[]) {
  return useCollectionQuery(["prices", cardIds], (database) =>
    listCurrentPrices(database, cardIds),
  );
}

/** The price of `copies` at their cheapest variants. The previous total stays while it loads. */
export function useTotalPrice(copies: { cardId: string; count: number }[]) {
  return useCollectionQuery(["totalPrice", copies], (database) => getTotalPrice(database, copies), {
    keepsPreviousData: true,
  });
}

export function useBinders(game: GameCode) {
  return useCollectionQuery(["binders", game], (database) => listBinders(database, game));
}
