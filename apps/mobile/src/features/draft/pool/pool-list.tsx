import type { Card } from "@cardloft/rules/cards";
import { useMemo } from "react";

import { SheetList } from "../../../components/ui";
import { PoolCurve } from "./pool-curve";
import { PoolGroupView } from "./pool-group-view";
import { groupByColor } from "./pool-groups";

interface PoolListProps {
  cards: Card[];
  automaticCardIds?: string[];
}

/** The body of a full `Sheet` that shows a pool or a deck by colour and curve. */
export function PoolList({ cards, automaticCardIds = [] }: PoolListProps) {
  const groups = useMemo(() => groupByColor(cards), [cards]);
  return (
    <SheetList
      data={groups}
      keyExtractor={(group) => group.key}
      ListHeaderComponent={<PoolCurve cards={cards} />}
      renderItem={({ item }) => <PoolGroupView group={item} automaticCardIds={automaticCardIds} />}
    />
  );
}
