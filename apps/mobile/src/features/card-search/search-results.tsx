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
import type { CardSearchResults } from "./use-card-search";

interface SearchResultsProps {
  results: CardSearchResults;
  /** A change of the searched text scrolls to the top. */
  text: string;
  header: ReactElement;
  renderCard: (card: Card) => ReactElement;
  /** Null when no filter applies. */
  onClearFilters: (() => void) | null;
}

export function SearchResults({
  results,
  text,
  header,
  renderCard,
  onClearFilters,
}: SearchResultsProps) {
  const listRef = useRef<ListRef<Card>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

  return (
    <SheetList
      ref={listRef}
      data={results.data}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={Divider}
      onEndReached={results.loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={results} subject="cards">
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
