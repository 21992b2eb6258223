import { formatCount, formatEuro } from "../../../components/format";
import { Text } from "../../../components/ui";
import { useScreenQuery } from "../hooks/use-collection-query";
import type { GameFilters } from "../queries/filters";
import { getFilteredTotal } from "../queries/value-queries";

/** The quantity and value of the owned cards that pass `filters`. */
export function FilteredTotal({ filters }: { filters: GameFilters }) {
  const { data: total } = useScreenQuery(
    ["filteredTotal", filters],
    (database) => getFilteredTotal(database, filters),
    { keepsPreviousData: true },
  );
  return (
    <Text variant="caption" color="subtle" isTabular numberOfLines={1} className="text-right">
      {total ? `${formatCount(total.quantity, "card")} · ${formatEuro(total.valueCents)}` : ""}
    </Text>
  );
}
