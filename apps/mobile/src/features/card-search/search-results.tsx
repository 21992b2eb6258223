import type { CardSearch } from "@cardloft/catalog/queries";
import type { Card } from "@cardloft/rules/cards";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useRef, type ReactElement } from "react";

import {
  Button,
  Divider,
  EmptyState,
  QueryState,
  SheetList,
  type ListRef,
} from "../../components/ui";
import { useCardSearch } from "./use-card-search";

interface SearchResultsProps {
  search: CardSearch;
  header: ReactElement;
  renderCard: (card: Card) => ReactElement;
  /** Null when no filter applies. */
  onClearFilters: (() => void) | null;
}

export function SearchResults({ search, header, renderCard, onClearFilters }: SearchResultsProps) {
  const { data, isError, refetch, fetchNextPage } = useCardSearch(search);
  const cards = isError ? undefined : data;

  const listRef = useRef<ListRef<Card>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.text]);

  return (
    <SheetList
      ref={listRef}
      data={cards}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={Divider}
      // Does nothing while a page is loading, or after the last one.
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={{ data: cards, isError, refetch }} subject="cards">
          {() => (
            <EmptyState
              icon={SearchX}
              title="No cards found"
              message={
                onClearFilters
                  ? "Your filters may be hiding it. Check the spelling, too."
                  : "Check the spelling, or try fewer words."
              }
            >
              {onClearFilters && (
                <Button label="Search without filters" variant="tonal" onPress={onClearFilters} />
              )}
            </EmptyState>
          )}
        </QueryState>
      }
    />
  );
}
