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
import { useServices } from "../../../services";
import { useActiveGame } from "../../games";
import { CardDetailSheet } from "../detail/card-detail-sheet";
import { useCollectionQuery } from "../hooks/use-collection-query";
import { ItemRow } from "../list/item-views";
import { useSearchState } from "../list/search-store";
import { DEFAULT_FILTERS } from "../queries/filters";
import type { CollectionItem } from "../queries/list-queries";
import { getValueOverview } from "../queries/value-queries";
import { RarityChart, SetChart } from "./value-charts";
import { ValuePanel } from "./value-panel";

export function ValueScreen() {
  const game = useActiveGame();
  const { now } = useServices();
  const { virtual } = useSearchState(game.code).state;
  const [openItem, setOpenItem] = useState<CollectionItem | null>(null);
  const query = useCollectionQuery(["overview", game.code, virtual], (database) =>
    getValueOverview(database, { ...DEFAULT_FILTERS, game: game.code, virtual }, now()),
  );
  return (
    <Screen header={<BackHeader title="Value overview" subtitle={game.name} />}>
      <QueryState query={query} subject="the overview">
        {({ summary, rarityValues, setValues, topItems }) =>
          topItems.length === 0 ? (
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
              <ValuePanel summary={summary} virtual={virtual} />
              <SectionTitle title="By rarity" />
              <RarityChart game={game} values={rarityValues} />
              <SectionTitle title="By set" />
              <SetChart values={setValues} />
              <SectionTitle title="Most valuable cards" detail="Price per copy" />
              <ListPanel>
                {topItems.map((item) => (
                  <ItemRow
                    key={`${item.cardId} ${item.variant}`}
                    item={item}
                    onOpen={setOpenItem}
                  />
                ))}
              </ListPanel>
            </ScreenScrollView>
          )
        }
      </QueryState>
      {openItem && (
        <CardDetailSheet
          cardId={openItem.cardId}
          initialVariant={openItem.variant}
          onClose={() => setOpenItem(null)}
        />
      )}
    </Screen>
  );
}
