import { getTotalPrice, sumCounts, type MissingCard } from "@cardloft/rules/deck";
import Copy from "lucide-react-native/icons/copy";
import Library from "lucide-react-native/icons/library";

import { CardThumbnail, openCardViewer } from "../../../components/card";
import { formatCount, formatEuro, formatInteger } from "../../../components/format";
import {
  Button,
  Divider,
  EmptyState,
  ListItem,
  Sheet,
  SheetList,
  showToast,
  Text,
} from "../../../components/ui";
import { useServices } from "../../../services";
import { useFeatureFlag } from "../../access";
import { formatPrice, joinDetails } from "../../collection";

function describeMissingCards(missingCards: MissingCard[]): string {
  const { priceCents, unpricedCount } = getTotalPrice(missingCards);
  return joinDetails([
    `${formatCount(sumCounts(missingCards), "card")} not owned`,
    formatEuro(priceCents),
    unpricedCount > 0 && `${formatInteger(unpricedCount)} unpriced`,
  ]);
}

function MissingCardRow({ card, count, priceCents }: MissingCard) {
  return (
    <ListItem
      title={`${count} × ${card.name}`}
      subtitle={joinDetails([
        card.setName,
        count > 1 && priceCents !== null && `${formatEuro(priceCents)} each`,
      ])}
      leading={<CardThumbnail card={card} />}
      trailing={
        <Text variant="captionStrong" color={priceCents === null ? "subtle" : "premium"} isTabular>
          {formatPrice(priceCents === null ? null : priceCents * count)}
        </Text>
      }
      onPress={() => openCardViewer(card)}
    />
  );
}

function CopyListButton({ missingCards }: { missingCards: MissingCard[] }) {
  const { clipboard } = useServices();
  const isExportEnabled = useFeatureFlag("export");
  const copyList = () => {
    clipboard.setString(missingCards.map(({ card, count }) => `${count} ${card.name}`).join("\n"));
    showToast("List copied");
  };
  return (
    <Button
      label={isExportEnabled ? "Copy list" : "Copy list: coming soon"}
      icon={Copy}
      isDisabled={!isExportEnabled}
      onPress={copyList}
    />
  );
}

interface MissingCardsSheetProps {
  missingCards: MissingCard[];
  onClose: () => void;
}

/** Open while mounted. */
export function MissingCardsSheet({ missingCards, onClose }: MissingCardsSheetProps) {
  if (missingCards.length === 0) {
    return (
      <Sheet isOpen onClose={onClose} title="Cards to get">
        <EmptyState
          icon={Library}
          colorRole="positive"
          title="Nothing to get"
          message="You own every card in this deck."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Cards to get"
      subtitle={describeMissingCards(missingCards)}
      size="full"
      footer={<CopyListButton missingCards={missingCards} />}
    >
      <SheetList
        data={missingCards}
        keyExtractor={({ card }) => card.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <MissingCardRow {...item} />}
      />
    </Sheet>
  );
}
