import type { GameCode } from "@cardloft/rules/cards";
import { router } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import Library from "lucide-react-native/icons/library";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import Sparkles from "lucide-react-native/icons/sparkles";

import { Button, EmptyState } from "../../../components/ui";
import { useValueSummary } from "../hooks/use-collection-data";
import { DEFAULT_FILTERS } from "../queries/filters";
import {
  countActiveFilters,
  isSearchNarrowed,
  useSearchState,
  type SearchState,
} from "./search-store";

function EmptyCollection({ onSearch }: { onSearch: () => void }) {
  return (
    <EmptyState icon={Library} colorRole="positive" title="No cards yet – search or scan to add.">
      <Button label="Search for a card" icon={Search} onPress={onSearch} />
      <Button
        label="Scan cards"
        icon={ScanLine}
        variant="tonal"
        onPress={() => router.push("/scan")}
      />
      <Button
        label="Import from another app"
        icon={FileDown}
        variant="plain"
        size="small"
        onPress={() => router.push("/collection/import")}
      />
    </EmptyState>
  );
}

interface NoMatchesProps {
  state: SearchState;
  /** The search leaves out virtual cards that the user has. */
  hasHiddenVirtualCards: boolean;
  onChange: (changes: Partial<SearchState>) => void;
}

function NoMatches({ state, hasHiddenVirtualCards, onChange }: NoMatchesProps) {
  const title = {
    owned: "None of your cards match",
    missing: "No missing card matches",
    all: "No card matches",
  }[state.ownership];
  return (
    <EmptyState icon={SearchX} title={title} message="Check the spelling, or widen the search.">
      {state.ownership !== "all" && (
        <Button
          label="Search all cards"
          icon={Search}
          onPress={() => onChange({ ownership: "all" })}
        />
      )}
      {hasHiddenVirtualCards && (
        <Button
          label="Include virtual cards"
          icon={Sparkles}
          variant="tonal"
          onPress={() => onChange({ virtual: "include" })}
        />
      )}
      {countActiveFilters(state) > 0 && (
        <Button
          label="Clear filters"
          variant="tonal"
          onPress={() => onChange({ ...DEFAULT_FILTERS, text: state.text })}
        />
      )}
    </EmptyState>
  );
}

/** What the Collection tab shows in place of an empty list. */
export function EmptyResult({
  game,
  onFocusSearch,
}: {
  game: GameCode;
  onFocusSearch: () => void;
}) {
  const { state, updateState } = useSearchState(game);
  const { data: summary } = useValueSummary(game, state.virtual);
  const isOwned = state.ownership === "owned";
  const searchAllCards = () => {
    updateState({ ownership: "all" });
    onFocusSearch();
  };
  if (isOwned && !isSearchNarrowed(state)) {
    return <EmptyCollection onSearch={searchAllCards} />;
  }
  return (
    <NoMatches
      state={state}
      hasHiddenVirtualCards={isOwned && state.virtual === "exclude" && !!summary?.virtualQuantity}
      onChange={updateState}
    />
  );
}
