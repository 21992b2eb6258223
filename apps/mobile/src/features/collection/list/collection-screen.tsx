import { router } from "expo-router";
import ChartPie from "lucide-react-native/icons/chart-pie";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScanLine from "lucide-react-native/icons/scan-line";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { formatCount, formatInteger } from "../../../components/format";
import { Badge, Banner, IconButton, Screen, TabHeader } from "../../../components/ui";
import { useStoredValue } from "../../../services";
import { useActiveGame } from "../../games";
import { useValueSummary } from "../hooks/use-collection-data";
import { usePriceRefresh } from "../prices/use-price-refresh";
import { ValuePanel } from "../value/value-panel";
import { CollectionMenu } from "./collection-menu";
import { EmptyCollection, NoMatches } from "./empty-states";
import { FilterSheet } from "./filter-sheet";
import { ItemList } from "./item-list";
import { OwnershipControl } from "./list-controls";
import { ResultBar } from "./result-bar";
import { SearchBar, useSearchFocus } from "./search-bar";
import {
  countActiveFilters,
  LAYOUT_PREFERENCE,
  SORT_PREFERENCE,
  useSearchState,
} from "./search-store";
import { useCollectionItems } from "./use-collection-items";

export function CollectionScreen() {
  const game = useActiveGame();
  const { state, updateState } = useSearchState(game.code);
  const { value: layout } = useStoredValue(LAYOUT_PREFERENCE);
  const { value: sort, setValue: setSort } = useStoredValue(SORT_PREFERENCE);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { requestFocus, focusRequest } = useSearchFocus();
  // On a small phone, the value panel and the keyboard together would cover every result.
  const showsValue = !useKeyboardState((keyboard) => keyboard.isVisible);
  const { isRefreshing, startRefresh } = usePriceRefresh();

  const search = { ...state, game: game.code, sort };
  const itemsQuery = useCollectionItems(search);
  const isPageLoaded = !itemsQuery.isPending && !itemsQuery.isFetching;
  const summaryQuery = useValueSummary(game.code, state.virtual);
  const virtualQuantity = summaryQuery.data?.virtualQuantity ?? 0;

  const filterCount = countActiveFilters(state);
  const isOwned = state.ownership === "owned";
  const isNarrowed = filterCount > 0 || state.text.trim() !== "";
  const isCollectionEmpty =
    isOwned && !isNarrowed && itemsQuery.data?.length === 0 && !itemsQuery.isPlaceholderData;
  const hasHiddenVirtualCards = isOwned && state.virtual === "exclude" && virtualQuantity > 0;
  const includeVirtualCards = () => updateState({ virtual: "include" });
  const searchAllCards = () => {
    updateState({ ownership: "all" });
    requestFocus();
  };

  const header = (
    <View className="gap-3 pb-3">
      {showsValue && (
        <ValuePanel
          summary={summaryQuery.data}
          hasFailed={summaryQuery.isError}
          virtual={state.virtual}
          onPress={() => router.push("/collection/value")}
        >
          {summaryQuery.isError ? (
            <Badge
              label="Try again"
              icon={RotateCw}
              colorRole="negative"
              onPress={() => void summaryQuery.refetch()}
            />
          ) : (
            <Badge label="Sets" icon={ChartPie} onPress={() => router.push("/collection/sets")} />
          )}
        </ValuePanel>
      )}
      <SearchBar
        text={state.text}
        filterCount={filterCount}
        focusRequest={focusRequest}
        onTextChange={(text) =>
          updateState(isCollectionEmpty ? { text, ownership: "all" } : { text })
        }
        onOpenFilters={() => setIsFilterSheetOpen(true)}
      />
      {!isCollectionEmpty && (
        <OwnershipControl
          value={state.ownership}
          onChange={(ownership) => updateState({ ownership })}
        />
      )}
      {itemsQuery.data?.length ? (
        <ResultBar
          search={search}
          hasTotals={isOwned && isNarrowed}
          isPageLoaded={isPageLoaded}
          onSortChange={setSort}
        >
          {hasHiddenVirtualCards && !isNarrowed && (
            <Badge
              label={`Show ${formatInteger(virtualQuantity)} virtual`}
              icon={Sparkles}
              colorRole="decorative"
              onPress={includeVirtualCards}
            />
          )}
        </ResultBar>
      ) : (
        hasHiddenVirtualCards && (
          <Banner
            icon={Sparkles}
            colorRole="decorative"
            message={`Show ${formatCount(virtualQuantity, "virtual card")}`}
            onPress={includeVirtualCards}
          />
        )
      )}
    </View>
  );

  return (
    <Screen
      header={
        <TabHeader title="Collection">
          <IconButton icon={ScanLine} label="Scan" onPress={() => router.push("/scan")} />
          <CollectionMenu
            game={game.code}
            virtualQuantity={virtualQuantity}
            onRefreshPrices={startRefresh}
          />
        </TabHeader>
      }
    >
      <ItemList
        query={itemsQuery}
        layout={layout}
        hasAddButtons={!isOwned || state.text !== ""}
        hasNumbers={sort.field === "number"}
        header={header}
        emptyState={
          isCollectionEmpty ? (
            <EmptyCollection onSearch={searchAllCards} />
          ) : (
            <NoMatches state={state} onChange={updateState} />
          )
        }
        refreshing={isRefreshing}
        onRefresh={startRefresh}
      />
      {isFilterSheetOpen && <FilterSheet game={game} onClose={() => setIsFilterSheetOpen(false)} />}
    </Screen>
  );
}
