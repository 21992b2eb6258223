import type { GameCode } from "@cardloft/rules/cards";
import type { GameDefinition } from "@cardloft/rules/games";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import ChartPie from "lucide-react-native/icons/chart-pie";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { Ref } from "react";
import { View, type TextInput } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { formatCount, formatInteger } from "../../../components/format";
import { Badge, Banner, SearchField } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { getBreakdownOptions, getSetProgressOptions } from "../hooks/query-options";
import { useValueSummary } from "../hooks/use-collection-data";
import type { VirtualFilter } from "../queries/filters";
import { ValuePanel } from "../value/value-panel";
import { FilterButton } from "./filter-sheet";
import { FilteredTotal } from "./filtered-total";
import { LayoutButton, OwnershipControl, SortButton } from "./list-controls";
import {
  countActiveFilters,
  isSearchNarrowed,
  LAYOUT_PREFERENCE,
  useCollectionSearch,
  useSearchState,
} from "./search-store";

function CollectionValue({ game, virtual }: { game: GameCode; virtual: VirtualFilter }) {
  const { data: summary, isError, refetch } = useValueSummary(game, virtual);
  const database = useDatabase();
  const queryClient = useQueryClient();
  const prefetchSets = () =>
    void queryClient.prefetchQuery(getSetProgressOptions(database, { game, virtual }));
  const prefetchBreakdown = () =>
    void queryClient.prefetchQuery(getBreakdownOptions(database, { game, virtual }));
  // On a small phone, the panel and the keyboard together would cover every result.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <ValuePanel
      summary={summary}
      hasFailed={isError}
      virtual={virtual}
      onPress={() => router.push("/collection/value")}
      onPressIn={prefetchBreakdown}
    >
      {isError ? (
        <Badge
          label="Try again"
          icon={RotateCw}
          colorRole="negative"
          onPress={() => void refetch()}
        />
      ) : (
        <Badge
          label="Sets"
          icon={ChartPie}
          onPress={() => router.push("/collection/sets")}
          onPressIn={prefetchSets}
        />
      )}
    </ValuePanel>
  );
}

interface ListHeaderProps {
  game: GameDefinition;
  searchFieldRef: Ref<TextInput>;
}

/** The value, search field and controls above the cards of the Collection tab. */
export function ListHeader({ game, searchFieldRef }: ListHeaderProps) {
  const { state, updateState } = useSearchState(game.code);
  const { search } = useCollectionSearch(game.code);
  const { ownership, virtual } = state;
  const { data: summary } = useValueSummary(game.code, virtual);

  const isOwned = ownership === "owned";
  const isNarrowed = isSearchNarrowed(state);
  const isCollectionEmpty = isOwned && !isNarrowed && summary?.quantity === 0;
  const hiddenQuantity = isOwned && virtual === "exclude" ? (summary?.virtualQuantity ?? 0) : 0;
  const includeVirtualCards = () => updateState({ virtual: "include" });
  const changeText = (text: string) =>
    updateState(isCollectionEmpty ? { text, ownership: "all" } : { text });

  return (
    <View className="gap-3 pb-3">
      <CollectionValue game={game.code} virtual={virtual} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            ref={searchFieldRef}
            placeholder="Search cards"
            value={state.text}
            onChangeText={changeText}
          />
        </View>
        <FilterButton game={game} filterCount={countActiveFilters(state)} />
      </View>
      {!isCollectionEmpty && (
        <>
          <OwnershipControl
            search={search}
            onChange={(value) => updateState({ ownership: value })}
          />
          <View className="-my-2 flex-row items-center gap-2">
            <SortButton search={search} />
            {hiddenQuantity > 0 && !isNarrowed && (
              <Badge
                label={`Show ${formatInteger(hiddenQuantity)} virtual`}
                icon={Sparkles}
                colorRole="decorative"
                onPress={includeVirtualCards}
              />
            )}
            <View className="flex-1">
              {isOwned && isNarrowed && <FilteredTotal filters={{ ...state, game: game.code }} />}
            </View>
            <LayoutButton preference={LAYOUT_PREFERENCE} />
          </View>
        </>
      )}
      {isCollectionEmpty && hiddenQuantity > 0 && (
        <Banner
          icon={Sparkles}
          colorRole="decorative"
          message={`Show ${formatCount(hiddenQuantity, "virtual card")}`}
          onPress={includeVirtualCards}
        />
      )}
    </View>
  );
}
