import { useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement } from "react";

import { useGridCardWidth } from "../../../components/card";
import {
  Button,
  Divider,
  List,
  QueryState,
  type ListProps,
  type ListRef,
} from "../../../components/ui";
import { usePrefetchCardDetail } from "../detail/use-card-detail";
import type { CollectionItem, CollectionSearch } from "../queries/list-queries";
import { ItemDetailSheet } from "./item-detail-sheet";
import { ItemRow } from "./item-row";
import { GRID_COLUMN_COUNT, ItemTile } from "./item-tile";
import type { ListLayout } from "./search-store";
import { useAddListedCopy } from "./use-add-listed-copy";
import { useCollectionItems } from "./use-collection-items";

/** Keys by position, so that a new result updates the mounted cards instead of replacing them. */
const getPositionKey = (_: CollectionItem, index: number) => String(index);

/** Grid tiles omit their add buttons only while the user browses the owned cards. */
function needsAddButtons({ ownership, text, setId }: CollectionSearch): boolean {
  return ownership !== "owned" || text !== "" || setId !== null;
}

interface ItemListProps extends Pick<ListProps<CollectionItem>, "refreshing" | "onRefresh"> {
  search: CollectionSearch;
  /** False while `search` lacks a stored preference. */
  isSearchLoaded?: boolean;
  layout: ListLayout;
  header: ReactElement;
  emptyState: ReactElement;
}

/** A paged, virtualised grid or list of the cards of `search`, which opens Card Detail and adds copies. */
export function ItemList(props: ItemListProps) {
  const {
    search,
    isSearchLoaded = true,
    layout,
    header,
    emptyState,
    refreshing,
    onRefresh,
  } = props;
  const [openItem, setOpenItem] = useState<CollectionItem | null>(null);
  const {
    data,
    isError,
    refetch,
    isPlaceholderData,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
  } = useCollectionItems(search, !isSearchLoaded || openItem !== null);
  const addCopy = useAddListedCopy();
  const prefetchCardDetail = usePrefetchCardDetail();
  const tileWidth = useGridCardWidth(GRID_COLUMN_COUNT);
  const listRef = useRef<ListRef<CollectionItem>>(null);
  useScrollToTop(listRef);

  const isGrid = layout === "grid";
  const shownSearch = data?.search ?? search;
  const hasNumbers = shownSearch.sort.field === "number";
  const addFromTile = needsAddButtons(shownSearch) ? addCopy : undefined;
  const loadNextPage = () => {
    if (hasNextPage && !isPlaceholderData) {
      void fetchNextPage({ cancelRefetch: false });
    }
  };
  const renderTile = ({ item, index }: { item: CollectionItem; index: number }) => (
    <ItemTile
      item={item}
      index={index}
      width={tileWidth}
      hasNumber={hasNumbers}
      onOpen={setOpenItem}
      onPrefetch={prefetchCardDetail}
      onAdd={addFromTile}
    />
  );
  const renderRow = ({ item }: { item: CollectionItem }) => (
    <ItemRow item={item} onOpen={setOpenItem} onPrefetch={prefetchCardDetail} onAdd={addCopy} />
  );

  return (
    <>
      <List
        // FlashList keeps the row heights of the previous column count unless it remounts.
        key={layout}
        ref={listRef}
        data={data?.items}
        numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
        keyExtractor={getPositionKey}
        renderItem={isGrid ? renderTile : renderRow}
        ItemSeparatorComponent={isGrid ? undefined : Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryState query={{ data, isError, refetch }} subject="your cards">
            {() => (isPlaceholderData ? null : emptyState)}
          </QueryState>
        }
        ListFooterComponent={
          isFetchNextPageError ? (
            <Button label="Load more cards" variant="tonal" onPress={loadNextPage} />
          ) : null
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        refreshing={refreshing}
        onRefresh={onRefresh}
      />
      {openItem && <ItemDetailSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}
