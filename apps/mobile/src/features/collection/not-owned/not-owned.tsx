import { sumCounts, type CardCount } from "@cardloft/rules/deck";
import Copy from "lucide-react-native/icons/copy";
import Library from "lucide-react-native/icons/library";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import { useState } from "react";

import { CardThumbnail, openCardViewer } from "../../../components/card";
import { formatCount, formatEuro, formatInteger } from "../../../components/format";
import {
  Banner,
  Button,
  Divider,
  ListItem,
  Sheet,
  SheetList,
  showToast,
  Text,
} from "../../../components/ui";
import { useServices } from "../../../services";
import { useCollectionQuery } from "../hooks/use-collection-query";
import { formatPrice, joinDetails } from "../labels";
import { listNotOwnedCards, type NotOwnedCard } from "../queries/ownership-queries";

/** The copies of `requiredCards` that the collection lacks. Any printing counts as owned. */
function useNotOwnedCards(requiredCards: readonly CardCount[]) {
  return useCollectionQuery(
    ["notOwned", requiredCards.map(({ card, count }) => [card.id, count])],
    (database) => listNotOwnedCards(database, requiredCards),
    { keepsPreviousData: true },
  );
}

function describeNotOwned(cards: NotOwnedCard[]): string {
  const costCents = cards.reduce(
    (sum, { count, priceCents }) => sum + count * (priceCents ?? 0),
    0,
  );
  const unpricedCount = sumCounts(cards.filter(({ priceCents }) => priceCents === null));
  return joinDetails([
    `${formatCount(sumCounts(cards), "card")} not owned`,
    formatEuro(costCents),
    unpricedCount > 0 && `${formatInteger(unpricedCount)} unpriced`,
  ]);
}

function NotOwnedSheet({ cards, onClose }: { cards: NotOwnedCard[]; onClose: () => void }) {
  const { clipboard } = useServices();
  const copyList = () => {
    clipboard.setString(cards.map(({ card, count }) => `${count} ${card.name}`).join("\n"));
    showToast("List copied");
  };
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Cards to get"
      subtitle={describeNotOwned(cards)}
      size="full"
      footer={<Button label="Copy list" icon={Copy} onPress={copyList} />}
    >
      <SheetList
        data={cards}
        keyExtractor={({ card }) => card.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { card, count, priceCents } }) => (
          <ListItem
            title={`${count} × ${card.name}`}
            subtitle={joinDetails([
              card.setName,
              count > 1 && priceCents !== null && `${formatEuro(priceCents)} each`,
            ])}
            leading={<CardThumbnail card={card} />}
            trailing={
              <Text
                variant="captionStrong"
                color={priceCents === null ? "subtle" : "premium"}
                isTabular
              >
                {formatPrice(priceCents === null ? null : priceCents * count)}
              </Text>
            }
            onPress={() => openCardViewer(card)}
          />
        )}
      />
    </Sheet>
  );
}

/** Says how many of `requiredCards` are not owned and what they cost, and opens their list. */
export function NotOwnedBanner({ requiredCards }: { requiredCards: readonly CardCount[] }) {
  const { data: cards } = useNotOwnedCards(requiredCards);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!cards || requiredCards.length === 0) {
    return null;
  }
  if (cards.length === 0) {
    return <Banner icon={Library} colorRole="positive" message="You own every card in this deck" />;
  }
  return (
    <>
      <Banner
        icon={ShoppingBasket}
        message={describeNotOwned(cards)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NotOwnedSheet cards={cards} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
