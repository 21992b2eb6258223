import { useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";

import { CARD_GRID_GAP, useGridCardWidth } from "../../../components/card";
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
import { ItemTile } from "./item-tile";
import { buildListRows, GRID_COLUMN_COUNT, type ListRow } from "./list-rows";
import type { ListLayout } from "./search-store";
import { useAddListedCopy } from "./use-add-listed-copy";
import { useCollectionItems } from "./use-collection-items";

/** Keys by position, so that a new result updates the mounted cards instead of replacing them. */
const getPositionKey = (_: ListRow, index: number) => String(index);

/** Grid tiles omit their add buttons only while the user browses the owned cards. */
function needsAddButtons({ ownership, text, setId }: CollectionSearch): boolean {
  return ownership !== "owned" || text !== "" || setId !== null;
}

interface ItemListProps extends Pick<ListProps<ListRow>, "refreshing" | "onRefresh"> {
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
  const { data, isError, refetch, isPlaceholderData, isFetchNextPageError, fetchNextPage } =
    useCollectionItems(search, !isSearchLoaded || openItem !== null);
  const addCopy = useAddListedCopy();
  const prefetchCardDetail = usePrefetchCardDetail();
  const tileWidth = useGridCardWidth(GRID_COLUMN_COUNT);
  const listRef = useRef<ListRef<ListRow>>(null);
  useScrollToTop(listRef);

  const shownSearch = data?.search ?? search;
  const hasNumbers = shownSearch.sort.field === "number";
  const addFromTile = needsAddButtons(shownSearch) ? addCopy : undefined;
  const loadNextPage = () => {
    if (data?.hasNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  };
  const itemProps = { onOpen: setOpenItem, onPrefetch: prefetchCardDetail };

  function renderRow({ item: row }: { item: ListRow }) {
    switch (row.type) {
      case "header":
        return header;
      case "tiles":
        return (
          <View className="flex-row" style={{ gap: CARD_GRID_GAP }}>
            {row.items.map((item, columnIndex) => (
              <ItemTile
                key={columnIndex}
                item={item}
                width={tileWidth}
                hasNumber={hasNumbers}
                onAdd={addFromTile}
                {...itemProps}
              />
            ))}
          </View>
        );
      case "row":
        return (
          <>
            {!row.isFirst && <Divider />}
            <ItemRow item={row.item} onAdd={addCopy} {...itemProps} />
          </>
        );
    }
  }

  const footer = data?.items.length ? (
    isFetchNextPageError ? (
      <Button label="Load more cards" variant="tonal" onPress={loadNextPage} />
    ) : null
  ) : (
    <QueryState query={{ data, isError, refetch }} subject="your cards">
      {() => (isPlaceholderData ? null : emptyState)}
    </QueryState>
  );
  return (
    <>
      <List
        // With the list's row heights still cached, the grid would mount several screens of cards.
        key={layout}
        ref={listRef}
        data={buildListRows(data?.items ?? [], layout)}
        keyExtractor={getPositionKey}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListFooterComponent={footer}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        refreshing={refreshing}
        onRefresh={onRefresh}
      />
      {openItem && <ItemDetailSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}
