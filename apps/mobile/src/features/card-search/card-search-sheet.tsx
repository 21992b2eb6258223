import type { Card } from "@cardloft/rules/cards";
import { getGame } from "@cardloft/rules/games";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { IconButton, SearchField, Sheet, type SheetProps } from "../../components/ui";
import { DeckLimitChips, type DeckLimits } from "./deck-limit-chips";
import { FilterPanel } from "./filter-panel";
import { SearchResults } from "./search-results";
import { countActiveFilters, DEFAULT_FILTERS, type CardSearchLimits } from "./search-state";
import { useCardSearch } from "./use-card-search";

const NO_LIMITS: DeckLimits = {};

interface CardSearchProps extends CardSearchLimits {
  initialText?: string;
  /** Shown between the search field and the results. */
  header?: ReactNode;
  /** Renders one result, usually as a `CardRow`. */
  renderCard: (card: Card) => ReactElement;
}

type CardSearchSheetProps = CardSearchProps & Omit<SheetProps, "size" | "children">;

/** Searches the catalog as the user types. Its state is discarded when the sheet closes. */
export function CardSearchSheet({
  scope,
  deckLimits,
  initialText,
  header,
  renderCard,
  ...sheetProps
}: CardSearchSheetProps) {
  return (
    <Sheet {...sheetProps} size="full">
      <CardSearch
        scope={scope}
        deckLimits={deckLimits}
        initialText={initialText}
        header={header}
        renderCard={renderCard}
      />
    </Sheet>
  );
}

function CardSearch({
  scope,
  deckLimits = NO_LIMITS,
  initialText = "",
  header,
  renderCard,
}: CardSearchProps) {
  const [text, setText] = useState(initialText);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [appliedLimits, setAppliedLimits] = useState(deckLimits);
  const results = useCardSearch({ ...scope, ...filters, ...appliedLimits, text });
  const filterCount = countActiveFilters(filters);
  const isFiltered = filterCount > 0 || Object.values(appliedLimits).some(Boolean);

  const togglePanel = () => {
    Keyboard.dismiss();
    setIsPanelOpen(!isPanelOpen);
  };
  const changeText = (newText: string) => {
    setText(newText);
    setIsPanelOpen(false);
  };
  const clearFilters = () => {
    setFilters(DEFAULT_FILTERS);
    setAppliedLimits(NO_LIMITS);
  };
  const resultsHeader = (
    <>
      {header}
      <DeckLimitChips
        limits={deckLimits}
        appliedLimits={appliedLimits}
        onChange={setAppliedLimits}
      />
    </>
  );

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <View className="flex-1">
          <SearchField
            placeholder="Name, type or text"
            value={text}
            onChangeText={changeText}
            autoFocus
          />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label="Filters"
          variant={isPanelOpen ? "tonal" : "outlined"}
          badgeCount={filterCount}
          onPress={togglePanel}
        />
      </View>
      {isPanelOpen ? (
        <FilterPanel
          game={getGame(scope.game)}
          filters={filters}
          hasNoResults={results.data?.length === 0}
          onChange={setFilters}
          onClose={togglePanel}
        />
      ) : (
        <SearchResults
          results={results}
          text={text}
          header={resultsHeader}
          renderCard={renderCard}
          onClearFilters={isFiltered ? clearFilters : null}
        />
      )}
    </>
  );
}
