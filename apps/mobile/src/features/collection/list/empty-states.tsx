import { router } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import Library from "lucide-react-native/icons/library";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";

import { Button, EmptyState } from "../../../components/ui";
import { DEFAULT_FILTERS } from "../queries/filters";
import { countActiveFilters, type SearchState } from "./search-store";

export function EmptyCollection({ onSearch }: { onSearch: () => void }) {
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
  onChange: (changes: Partial<SearchState>) => void;
}

export function NoMatches({ state, onChange }: NoMatchesProps) {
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
