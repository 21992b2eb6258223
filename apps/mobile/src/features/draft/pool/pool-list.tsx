import type { Card } from "@cardloft/rules/cards";

import { SheetList } from "../../../components/ui";
import { PoolCurve } from "./pool-curve";
import { PoolGroupView } from "./pool-group-view";
import { groupByColor } from "./pool-groups";

interface PoolListProps {
  cards: Card[];
  automaticCardIds: string[];
}

/** The body of a full `Sheet` that shows a pool or a deck by colour and curve. */
export function PoolList({ cards, automaticCardIds }: PoolListProps) {
  const rows = ["curve" as const, ...groupByColor(cards)];
  return (
    <SheetList
      hasTallRows
      data={rows}
      keyExtractor={(row) => (row === "curve" ? row : row.key)}
      getItemType={(row) => (row === "curve" ? row : "group")}
      renderItem={({ item: row }) =>
        row === "curve" ? (
          <PoolCurve cards={cards} />
        ) : (
          <PoolGroupView group={row} automaticCardIds={automaticCardIds} />
        )
      }
    />
  );
}
