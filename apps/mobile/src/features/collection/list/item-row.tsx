import { getRarityLabel } from "@cardloft/rules/games";
import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import { View } from "react-native";

import { CardThumbnail, openCardViewer } from "../../../components/card";
import { IconBadge, ListItem, Text } from "../../../components/ui";
import { describePrinting, joinDetails } from "../labels";
import {
  AddButton,
  describeKind,
  describeQuantity,
  getAccessibilityLabel,
  ItemPrice,
  type ItemViewProps,
} from "./item-parts";

export function ItemRow({ item, onOpen, onPrefetch, onAdd }: ItemViewProps) {
  const { card } = item;
  return (
    <ListItem
      title={item.name}
      subtitle={joinDetails([
        card ? describePrinting(card) : "Unavailable",
        describeKind(item) || (card && getRarityLabel(card)),
      ])}
      accessibilityLabel={getAccessibilityLabel(item)}
      leading={card ? <CardThumbnail card={card} width={44} /> : <IconBadge icon={CircleHelp} />}
      trailing={
        <>
          <View aria-hidden className="items-end pr-1">
            <ItemPrice item={item} />
            <Text
              variant="captionStrong"
              color={item.quantity > 0 ? "positive" : "subtle"}
              isTabular
            >
              {describeQuantity(item)}
            </Text>
          </View>
          <AddButton item={item} onAdd={onAdd} />
        </>
      }
      onPress={() => onOpen(item)}
      onPressIn={() => card && onPrefetch(card)}
      onLongPress={card ? () => openCardViewer(card, item.variant) : undefined}
    />
  );
}
