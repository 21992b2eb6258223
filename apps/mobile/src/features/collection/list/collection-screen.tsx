import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useRef } from "react";
import type { TextInput } from "react-native";

import { IconButton, Screen, TabHeader } from "../../../components/ui";
import { useStoredValue } from "../../../services";
import { useTabGame } from "../../games";
import { usePriceRefresh } from "../prices/use-price-refresh";
import { CollectionMenu } from "./collection-menu";
import { EmptyResult } from "./empty-result";
import { ItemList } from "./item-list";
import { ListHeader } from "./list-header";
import { LAYOUT_PREFERENCE, useCollectionSearch } from "./search-store";

export function CollectionScreen() {
  const game = useTabGame();
  const { search, isLoaded: isSearchLoaded } = useCollectionSearch(game.code);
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
        search={search}
        isSearchLoaded={isSearchLoaded}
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
