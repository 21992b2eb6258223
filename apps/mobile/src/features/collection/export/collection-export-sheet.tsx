import type { GameCode } from "@cardloft/rules/cards";
import { getGame } from "@cardloft/rules/games";
import Library from "lucide-react-native/icons/library";
import { useState } from "react";

import { formatCount } from "../../../components/format";
import { EmptyState, SegmentedControl } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useCollectionQuery } from "../hooks/use-collection-query";
import { joinDetails } from "../labels";
import { isSearchNarrowed, useSearchState } from "../list/search-store";
import { exportCollection } from "../queries/export-queries";
import { DEFAULT_FILTERS, type GameFilters } from "../queries/filters";
import { getFilteredTotal } from "../queries/value-queries";
import { ExportSheet } from "./export-sheet";

const SCOPE_SEGMENTS = [
  { value: "whole", label: "Whole collection" },
  { value: "filtered", label: "Filtered cards" },
] as const;

/** Exports a game's whole collection, or the owned cards that the current filters show. */
export function CollectionExportSheet({ game, onClose }: { game: GameCode; onClose: () => void }) {
  const database = useDatabase();
  const { state } = useSearchState(game);
  const isNarrowed = state.ownership === "owned" && isSearchNarrowed(state);
  const [scope, setScope] = useState<"whole" | "filtered">(isNarrowed ? "filtered" : "whole");
  const filters: GameFilters =
    scope === "filtered" ? { ...state, game } : { ...DEFAULT_FILTERS, game, virtual: "include" };
  const { data: totals } = useCollectionQuery(["filteredTotal", filters], () =>
    getFilteredTotal(database, filters),
  );
  const isEmpty = totals?.quantity === 0;
  return (
    <ExportSheet
      subtitle={joinDetails([getGame(game).name, totals && formatCount(totals.quantity, "card")])}
      formats={isEmpty ? [] : ["csv", "text"]}
      createText={(format) => exportCollection(database, { filters }, format)}
      onClose={onClose}
    >
      {isNarrowed && (
        <SegmentedControl
          label="Cards to export"
          segments={SCOPE_SEGMENTS}
          value={scope}
          onChange={setScope}
        />
      )}
      {isEmpty && (
        <EmptyState
          icon={Library}
          title="Nothing to export"
          message="Add some cards, or change the filters."
        />
      )}
    </ExportSheet>
  );
}
