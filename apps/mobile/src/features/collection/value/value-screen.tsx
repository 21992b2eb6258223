import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { useState } from "react";

import {
  BackHeader,
  Button,
  EmptyState,
  ListPanel,
  navigateBack,
  QueryState,
  Screen,
  ScreenScrollView,
  SectionTitle,
} from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useActiveGame } from "../../games";
import { usePrefetchCardDetail } from "../detail/use-card-detail";
import { getBreakdownOptions } from "../hooks/query-options";
import { useValueSummary } from "../hooks/use-collection-data";
import { useScreenQuery } from "../hooks/use-collection-query";
import { ItemDetailSheet } from "../list/item-detail-sheet";
import { ItemRow } from "../list/item-row";
import { useSearchState } from "../list/search-store";
import type { TotalsScope } from "../queries/filters";
import type { CollectionItem } from "../queries/list-queries";
import { listMostValuableItems } from "../queries/value-queries";
import { RarityChart, SetChart } from "./value-charts";
import { ValuePanel } from "./value-panel";

/** Has its own query, because the ranking reads every entry and the charts need not wait for it. */
function MostValuableCards({ scope }: { scope: TotalsScope }) {
  const [openItem, setOpenItem] = useState<CollectionItem | null>(null);
  const prefetchCardDetail = usePrefetchCardDetail();
  const query = useScreenQuery(["mostValuable", scope], (database) =>
    listMostValuableItems(database, scope),
  );
  return (
    <>
      <SectionTitle title="Most valuable cards" detail="Price per copy" />
      <QueryState query={query} subject="your cards">
        {(items) => (
          <ListPanel>
            {items.map((item) => (
              <ItemRow
                key={`${item.cardId} ${item.variant}`}
                item={item}
                onOpen={setOpenItem}
                onPrefetch={prefetchCardDetail}
              />
            ))}
          </ListPanel>
        )}
      </QueryState>
      {openItem && <ItemDetailSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}

export function ValueScreen() {
  const game = useActiveGame();
  const { virtual } = useSearchState(game.code).state;
  const scope = { game: game.code, virtual };
  const summaryQuery = useValueSummary(game.code, virtual);
  const query = useQuery({ ...getBreakdownOptions(useDatabase(), scope), enabled: useIsFocused() });
  return (
    <Screen header={<BackHeader title="Value overview" subtitle={game.name} />}>
      <QueryState query={query} subject="the overview">
        {({ rarityValues, setValues }) =>
          rarityValues.every(({ valueCents }) => valueCents === 0) ? (
            <EmptyState
              icon={ChartColumn}
              colorRole="premium"
              title="Nothing to value yet"
              message="Add cards that have a price, and see where your collection's value lies."
            >
              <Button label="Go back" variant="tonal" onPress={navigateBack} />
            </EmptyState>
          ) : (
            <ScreenScrollView>
              <ValuePanel
                summary={summaryQuery.data}
                hasFailed={summaryQuery.isError}
                virtual={virtual}
              />
              <SectionTitle title="By rarity" />
              <RarityChart game={game} values={rarityValues} />
              <SectionTitle title="By set" />
              <SetChart values={setValues} />
              <MostValuableCards scope={scope} />
            </ScreenScrollView>
          )
        }
      </QueryState>
    </Screen>
  );
}
