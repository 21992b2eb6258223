import type { CardSet } from "@cardloft/rules/cards";
import { getGame } from "@cardloft/rules/games";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import SearchX from "lucide-react-native/icons/search-x";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { View } from "react-native";

import { describeSet } from "../../../components/card";
import { formatEuro, formatInteger } from "../../../components/format";
import {
  BackHeader,
  Button,
  EmptyState,
  Panel,
  ProgressBar,
  QueryState,
  Screen,
  Text,
} from "../../../components/ui";
import { useCardSet, useDatabase } from "../../../database";
import { useStoredValue } from "../../../services";
import { ComingSoon } from "../../access";
import { useIsGameAvailable } from "../../games";
import { getCompletionOptions } from "../hooks/query-options";
import { describeVirtualFilter, joinDetails } from "../labels";
import { ItemList } from "../list/item-list";
import { LayoutButton, OwnershipControl } from "../list/list-controls";
import { BINDER_LAYOUT_PREFERENCE, useSearchState } from "../list/search-store";
import type { VirtualFilter } from "../queries/filters";
import type { Ownership } from "../queries/list-queries";
import type { SetCompletion } from "../queries/progress-queries";
import { createBinderSearch } from "./binder-navigation";
import { formatPercent, getCompletion } from "./set-order";

function describeCost({ missingCount, costCents, unpricedCount }: SetCompletion): string {
  if (missingCount === 0) {
    return "Set complete";
  }
  return joinDetails([
    `${formatInteger(missingCount)} missing`,
    unpricedCount < missingCount && `${formatEuro(costCents)} to complete`,
    unpricedCount > 0 && `${formatInteger(unpricedCount)} unpriced`,
  ]);
}

function CompletionPanel({ set, virtual }: { set: CardSet; virtual: VirtualFilter }) {
  const query = useQuery(getCompletionOptions(useDatabase(), set.id, virtual));
  const renderCompletion = (completion: SetCompletion) => {
    const counts = {
      cardCount: set.cardCount,
      ownedCount: set.cardCount - completion.missingCount,
    };
    const colorRole = completion.missingCount === 0 ? "positive" : "brand";
    return (
      <>
        <View className="flex-row items-baseline justify-between">
          <Text variant="heading" isTabular>
            {`${formatInteger(counts.ownedCount)} of ${formatInteger(set.cardCount)}`}
          </Text>
          <Text variant="headline" color={colorRole} isTabular>
            {formatPercent(counts)}
          </Text>
        </View>
        <ProgressBar
          label={`${set.name} progress`}
          fraction={getCompletion(counts)}
          colorRole={colorRole}
        />
        <Text variant="caption" color="subtle" isTabular>
          {joinDetails([describeCost(completion), describeVirtualFilter(virtual)])}
        </Text>
      </>
    );
  };
  return (
    <Panel className="gap-2 px-4 py-3">
      <QueryState query={query} subject="the progress">
        {renderCompletion}
      </QueryState>
    </Panel>
  );
}

function Binder({ set }: { set: CardSet }) {
  const game = getGame(set.game);
  const isGameAvailable = useIsGameAvailable();
  const [ownership, setOwnership] = useState<Ownership>("all");
  const { virtual } = useSearchState(set.game).state;
  const { value: layout } = useStoredValue(BINDER_LAYOUT_PREFERENCE);
  if (!isGameAvailable(game)) {
    return <ComingSoon featureName={game.name} />;
  }
  const search = { ...createBinderSearch(set, virtual), ownership };
  return (
    <ItemList
      search={search}
      layout={layout}
      header={
        <View className="gap-3 pb-3">
          <CompletionPanel set={set} virtual={virtual} />
          <OwnershipControl search={search} onChange={setOwnership} />
        </View>
      }
      emptyState={
        ownership === "missing" ? (
          <EmptyState
            icon={Trophy}
            colorRole="premium"
            title="Nothing is missing"
            message="You have every card of this set."
          />
        ) : (
          <EmptyState
            icon={BookOpen}
            title="This binder is empty"
            message="Tap + under each card you own."
          >
            <Button label="Show all cards" onPress={() => setOwnership("all")} />
          </EmptyState>
        )
      }
    />
  );
}

/** A set in collector number order, with its missing cards marked. */
export function SetBinderScreen() {
  const { setId } = useLocalSearchParams<{ setId: string }>();
  const query = useCardSet(setId);
  return (
    <Screen
      header={
        <BackHeader
          title={query.data?.name ?? "Set"}
          subtitle={query.data ? describeSet(query.data) : undefined}
        >
          {query.data && <LayoutButton preference={BINDER_LAYOUT_PREFERENCE} />}
        </BackHeader>
      }
    >
      <QueryState query={query} subject="the set">
        {(set) =>
          set ? (
            <Binder set={set} />
          ) : (
            <EmptyState
              icon={SearchX}
              title="Set not found"
              message="It is not in the card catalogue on this phone."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
