import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useRef, useState } from "react";
import { View } from "react-native";

import { searchSets } from "../../../components/card";
import { formatCount, formatInteger } from "../../../components/format";
import {
  BackHeader,
  Divider,
  EmptyState,
  List,
  QueryState,
  Screen,
  SearchField,
  SegmentedControl,
  type ListRef,
} from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useActiveGame } from "../../games";
import { getSetProgressOptions } from "../hooks/query-options";
import { describeVirtualFilter, joinDetails } from "../labels";
import { useSearchState } from "../list/search-store";
import type { SetProgress } from "../queries/progress-queries";
import { sortSets, type SetOrder } from "./set-order";
import { SetProgressItem } from "./set-progress-item";

const ORDER_SEGMENTS = [
  { value: "progress", label: "Most complete" },
  { value: "newest", label: "Newest" },
  { value: "name", label: "A–Z" },
] as const;

function SetList({ sets }: { sets: SetProgress[] }) {
  const [searchText, setSearchText] = useState("");
  const [order, setOrder] = useState<SetOrder>("progress");
  const matchingSets = searchSets(sortSets(sets, order), searchText);
  const listRef = useRef<ListRef<SetProgress>>(null);
  const scrollToTop = () => listRef.current?.scrollToTop({ animated: false });
  const changeText = (text: string) => {
    scrollToTop();
    setSearchText(text);
  };
  const changeOrder = (value: SetOrder) => {
    scrollToTop();
    setOrder(value);
  };
  return (
    <>
      <View className="gap-2 px-4 pb-1">
        <SearchField placeholder="Search sets" value={searchText} onChangeText={changeText} />
        <SegmentedControl
          label="Sort sets"
          segments={ORDER_SEGMENTS}
          value={order}
          onChange={changeOrder}
        />
      </View>
      <List
        ref={listRef}
        data={matchingSets}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <SetProgressItem set={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No set found" message="Try its name or its code." />
        }
      />
    </>
  );
}

export function SetProgressScreen() {
  const game = useActiveGame();
  const { virtual } = useSearchState(game.code).state;
  const query = useQuery({
    ...getSetProgressOptions(useDatabase(), { game: game.code, virtual }),
    enabled: useIsFocused(),
  });
  const startedCount = query.data?.filter((set) => set.ownedCount > 0).length ?? 0;
  const subtitle = joinDetails([
    query.data
      ? `${formatInteger(startedCount)} of ${formatCount(query.data.length, "set")} started`
      : game.name,
    describeVirtualFilter(virtual),
  ]);
  return (
    <Screen header={<BackHeader title="Set progress" subtitle={subtitle} />}>
      <QueryState query={query} subject="your sets">
        {(sets) => <SetList sets={sets} />}
      </QueryState>
    </Screen>
  );
}
