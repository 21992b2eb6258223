import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount, formatEuro } from "../../../components/format";
import { Text } from "../../../components/ui";
import { useScreenQuery } from "../hooks/use-collection-query";
import { useIsSettled } from "../hooks/use-is-settled";
import type { CollectionSearch, CollectionSort } from "../queries/list-queries";
import { getFilteredTotal } from "../queries/value-queries";
import { LayoutButton, SortButton } from "./list-controls";

/** The totals read every match, which would delay the page of the next keystroke. */
const TYPING_DEBOUNCE_MS = 500;

interface ResultBarProps {
  search: CollectionSearch;
  /** Shows the quantity and value of the owned cards that match. */
  hasTotals: boolean;
  /** The totals wait for the page, which shares their database connection. */
  isPageLoaded: boolean;
  onSortChange: (sort: CollectionSort) => void;
  children?: ReactNode;
}

/** The row above the cards, with the sort and layout controls. */
export function ResultBar({
  search,
  hasTotals,
  isPageLoaded,
  onSortChange,
  children,
}: ResultBarProps) {
  const { sort, ownership, ...filters } = search;
  const isTextSettled = useIsSettled(filters.text, TYPING_DEBOUNCE_MS);
  const { data: totals } = useScreenQuery(
    ["totals", filters],
    (database) => getFilteredTotal(database, filters),
    {
      isEnabled: hasTotals && isPageLoaded && isTextSettled,
      keepsPreviousData: true,
    },
  );
  return (
    <View className="-my-2 flex-row items-center gap-2">
      <SortButton sort={sort} ownership={ownership} onChange={onSortChange} />
      {children}
      <Text
        variant="caption"
        color="subtle"
        isTabular
        numberOfLines={1}
        className="flex-1 text-right"
      >
        {hasTotals && totals
          ? `${formatCount(totals.quantity, "card")} · ${formatEuro(totals.valueCents)}`
          : ""}
      </Text>
      <LayoutButton />
    </View>
  );
}
