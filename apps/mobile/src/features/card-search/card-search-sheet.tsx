import type { CardFilters } from "@cardloft/catalog/queries";
import type { Card } from "@cardloft/rules/cards";
import { getGame } from "@cardloft/rules/games";
import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import {
  Button,
  Divider,
  EmptyState,
  IconButton,
  QueryState,
  SearchField,
  Sheet,
  SheetList,
  type SheetProps,
} from "../../components/ui";
import { DeckLimitChips, type DeckLimits } from "./deck-limit-chips";
import { FilterPanel } from "./filter-panel";
import { countActiveFilters, DEFAULT_FILTERS } from "./search-state";
import { useCardSearch } from "./use-card-search";

interface CardSearchProps {
  /** The filters that the user cannot change. */
  scope: Pick<CardFilters, "game" | "setId" | "includeAllCards" | "isCommanderCandidate">;
  deckLimits?: DeckLimits;
  initialText?: string;
  /** Shown between the search field and the results. */
  header?: ReactNode;
  /** Renders one result, usually as a `CardRow`. */
  renderCard: (card: Card) => ReactElement;
}

type CardSearchSheetProps = CardSearchProps & Omit<SheetProps, "size" | "children">;

/** Searches the catalog as the user types. Its state is discarded when the sheet closes. */
export function CardSearchSheet(props: CardSearchSheetProps) {
  return (
    <Sheet {...props} size="full">
      <CardSearch {...props} />
    </Sheet>
  );
}

function CardSearch({
  scope,
  deckLimits = {},
  initialText = "",
  header,
  renderCard,
}: CardSearchProps) {
  const [text, setText] = useState(initialText);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [appliedLimits, setAppliedLimits] = useState(deckLimits);
  const query = useCardSearch({ ...scope, ...filters, ...appliedLimits, text });
  const filterCount = countActiveFilters(filters);

  const listRef = useRef<FlashListRef<Card>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, isPanelOpen]);

  const togglePanel = () => {
    Keyboard.dismiss();
    setIsPanelOpen(!isPanelOpen);
  };
  const clearFilters = () => {
    setFilters(DEFAULT_FILTERS);
    setAppliedLimits({});
  };
  const isFiltered = filterCount > 0 || Object.values(appliedLimits).some(Boolean);

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <View className="flex-1">
          <SearchField
            placeholder="Name, type or rules text"
            value={text}
            onChangeText={setText}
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
      <SheetList
        ref={listRef}
        data={query.isError ? [] : query.data}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => renderCard(item)}
        ItemSeparatorComponent={Divider}
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <>
            {header}
            {isPanelOpen && (
              <FilterPanel game={getGame(scope.game)} filters={filters} onChange={setFilters} />
            )}
            <DeckLimitChips
              limits={deckLimits}
              appliedLimits={appliedLimits}
              onChange={setAppliedLimits}
            />
          </>
        }
        ListEmptyComponent={
          <QueryState
            query={{ ...query, data: query.isError ? undefined : query.data }}
            subject="cards"
          >
            {() => <NoResults onClearFilters={isFiltered ? clearFilters : null} />}
          </QueryState>
        }
      />
    </>
  );
}

function NoResults({ onClearFilters }: { onClearFilters: (() => void) | null }) {
  return (
    <EmptyState
      icon={SearchX}
      title="No cards found"
      message="Check the spelling, or try fewer words."
    >
      {onClearFilters && (
        <Button label="Search without filters" variant="tonal" onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
