import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useRef } from "react";
import type { TextInput } from "react-native";

import { IconButton, Screen, TabHeader } from "../../../components/ui";
import { useStoredValue } from "../../../services";
import { useActiveGame } from "../../games";
import { usePriceRefresh } from "../prices/use-price-refresh";
import { CollectionMenu } from "./collection-menu";
import { EmptyResult } from "./empty-result";
import { ItemList } from "./item-list";
import { ListHeader } from "./list-header";
import { LAYOUT_PREFERENCE, SORT_PREFERENCE, useSearchState } from "./search-store";

export function CollectionScreen() {
  const game = useActiveGame();
  const { state } = useSearchState(game.code);
  const { value: sort, isLoaded: isSortLoaded } = useStoredValue(SORT_PREFERENCE);
  const { value: layout } = useStoredValue(LAYOUT_PREFERENCE);
  const { isRefreshing, startRefresh } = usePriceRefresh();
  const searchFieldRef = useRef<TextInput>(null);
  return (
    <Screen
      header={
        <TabHeader title="Collection">
          <IconButton icon={ScanLine} label="Scan" onPress={() => router.push("/scan")} />
          <CollectionMenu game={game.code} onRefreshPrices={startRefresh} />
        </TabHeader>
      }
    >
      <ItemList
        // The previous items stay while a search loads, and must not be those of another game.
        key={game.code}
        search={{ ...state, game: game.code, sort }}
        isSearchLoaded={isSortLoaded}
        layout={layout}
        header={<ListHeader game={game} searchFieldRef={searchFieldRef} />}
        emptyState={
          <EmptyResult game={game.code} onFocusSearch={() => searchFieldRef.current?.focus()} />
        }
        refreshing={isRefreshing}
        onRefresh={startRefresh}
      />
    </Screen>
  );
}
