import type { CardSet } from "@cardloft/rules/cards";
import { getGame } from "@cardloft/rules/games";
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
  EmptyState,
  Panel,
  ProgressBar,
  QueryState,
  Screen,
  Text,
} from "../../../components/ui";
import { useCardSet } from "../../../database";
import { ComingSoon } from "../../access";
import { useIsGameAvailable } from "../../games";
import { useScreenQuery } from "../hooks/use-collection-query";
import { describeVirtualFilter, joinDetails } from "../labels";
import { ItemList } from "../list/item-list";
import { LayoutButton, OwnershipControl } from "../list/list-controls";
import { useSearchState } from "../list/search-store";
import { DEFAULT_FILTERS, type VirtualFilter } from "../queries/filters";
import type { CollectionSort, Ownership } from "../queries/list-queries";
import { getSetCompletion, type SetCompletion } from "../queries/progress-queries";
import { formatPercent, getCompletion } from "./set-order";

const NUMBER_SORT: CollectionSort = { field: "number", isDescending: false };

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
  const query = useScreenQuery(["completion", set.id, virtual], (database) =>
    getSetCompletion(database, set.id, virtual),
  );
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
  if (!isGameAvailable(game)) {
    return <ComingSoon featureName={game.name} />;
  }
  return (
    <ItemList
      search={{
        ...DEFAULT_FILTERS,
        game: set.game,
        setId: set.id,
        virtual,
        ownership,
        sort: NUMBER_SORT,
      }}
      header={
        <View className="gap-3 pb-3">
          <CompletionPanel set={set} virtual={virtual} />
          <OwnershipControl value={ownership} onChange={setOwnership} />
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
            message="Choose All cards, then tap + under each card you own."
          />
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
          <LayoutButton />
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
