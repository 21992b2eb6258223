import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";

import { useGridCardWidth } from "../../../components/card";
import { Button, Divider, QueryState, useListPadding } from "../../../components/ui";
import { CardDetailSheet } from "../detail/card-detail-sheet";
import { useAddCopiesWithUndo } from "../hooks/use-entry-mutations";
import type { CollectionItem } from "../queries/list-queries";
import { ItemRow, ItemTile } from "./item-views";
import type { ListLayout } from "./search-store";
import type { CollectionItemsQuery } from "./use-collection-items";

const COLUMN_ALIGNMENTS = ["flex-start", "center", "flex-end"] as const;

interface ItemListProps extends Pick<FlashListProps<CollectionItem>, "refreshing" | "onRefresh"> {
  query: CollectionItemsQuery;
  layout: ListLayout;
  /** List rows always have an add button; grid tiles only when this is true. */
  hasAddButtons: boolean;
  hasNumbers: boolean;
  header: ReactElement;
  emptyState: ReactElement;
}

/** A paged, virtualised grid or list of cards, which opens Card Detail and adds copies. */
export function ItemList(props: ItemListProps) {
  const { query, layout, hasAddButtons, hasNumbers, header, emptyState, ...refreshProps } = props;
  const [openItem, setOpenItem] = useState<CollectionItem | null>(null);
  const { mutate: addCopies } = useAddCopiesWithUndo();
  const tileWidth = useGridCardWidth(COLUMN_ALIGNMENTS.length);
  const listRef = useRef<FlashListRef<CollectionItem>>(null);
  useScrollToTop(listRef);
  const isGrid = layout === "grid";

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isPlaceholderData) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  };
  const renderItem = ({ item, index }: { item: CollectionItem; index: number }) =>
    isGrid ? (
      <View style={{ alignItems: COLUMN_ALIGNMENTS[index % COLUMN_ALIGNMENTS.length] }}>
        <ItemTile
          item={item}
          width={tileWidth}
          hasNumber={hasNumbers}
          onOpen={setOpenItem}
          onAdd={hasAddButtons ? addCopies : undefined}
        />
      </View>
    ) : (
      <ItemRow item={item} onOpen={setOpenItem} onAdd={addCopies} />
    );

  return (
    <>
      <FlashList
        // FlashList keeps the row heights of the previous column count unless it remounts.
        key={layout}
        ref={listRef}
        data={query.data}
        numColumns={isGrid ? COLUMN_ALIGNMENTS.length : 1}
        keyExtractor={(item) => `${item.cardId} ${item.variant}`}
        renderItem={renderItem}
        ItemSeparatorComponent={isGrid ? undefined : Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryState query={query} subject="your cards">
            {() => (query.isPlaceholderData ? null : emptyState)}
          </QueryState>
        }
        ListFooterComponent={
          query.isFetchNextPageError ? (
            <Button label="Load more cards" variant="tonal" onPress={loadNextPage} />
          ) : null
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        contentContainerStyle={useListPadding()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        {...refreshProps}
      />
      {openItem && (
        <CardDetailSheet
          cardId={openItem.cardId}
          initialVariant={openItem.variant}
          onClose={() => setOpenItem(null)}
        />
      )}
    </>
  );
}
