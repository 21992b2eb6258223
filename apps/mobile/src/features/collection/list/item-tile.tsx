import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import { Pressable, View } from "react-native";

import { CARD_ASPECT_RATIO, CardView } from "../../../components/card";
import { Icon, Text } from "../../../components/ui";
import { joinDetails } from "../labels";
import {
  AddButton,
  describeKind,
  describeQuantity,
  getAccessibilityLabel,
  ItemPrice,
  type ItemViewProps,
} from "./item-parts";

/** A missing card is drawn smaller, inside an empty pocket. Its image is never dimmed. */
const MISSING_CARD_SCALE = 0.8;

function TilePicture({ item, width, onOpen, onPrefetch }: ItemViewProps & { width: number }) {
  const isPocket = item.quantity === 0 || !item.card;
  const pressProps = {
    accessibilityLabel: getAccessibilityLabel(item),
    onPress: () => onOpen(item),
    onPressIn: () => item.card && onPrefetch(item.card),
  };
  return (
    <View
      className={`items-center justify-center rounded-thumbnail border-dashed border-subtle ${isPocket ? "border" : "border-0"}`}
      style={{ width, height: width / CARD_ASPECT_RATIO }}
    >
      {item.card ? (
        <CardView
          card={item.card}
          variant={item.variant}
          width={Math.round(width * (isPocket ? MISSING_CARD_SCALE : 1))}
          {...pressProps}
        />
      ) : (
        <Pressable
          role="button"
          {...pressProps}
          className="flex-1 items-center justify-center gap-1 self-stretch p-2 active:opacity-70"
        >
          <Icon icon={CircleHelp} color="subtle" size={24} />
          <Text variant="label" numberOfLines={3} className="text-center">
            {item.name}
          </Text>
          <Text variant="tiny" color="subtle">
            Unavailable
          </Text>
        </Pressable>
      )}
    </View>
  );
}

interface ItemTileProps extends ItemViewProps {
  width: number;
  /** Shows the collector number, as a binder page does. */
  hasNumber: boolean;
}

export function ItemTile(props: ItemTileProps) {
  const { item, width, hasNumber, onOpen, onPrefetch, onAdd } = props;
  const caption = joinDetails([
    hasNumber && item.card && `No. ${item.card.collectorNo}`,
    describeKind(item),
  ]);
  return (
    <View className="gap-1 pb-3" style={{ width }}>
      <TilePicture item={item} width={width} onOpen={onOpen} onPrefetch={onPrefetch} />
      <View className="flex-row items-center">
        <View
          aria-hidden
          className={`flex-1 justify-between px-0.5 ${onAdd ? "flex-col" : "flex-row"}`}
        >
          <Text
            variant="captionStrong"
            color={onAdd && item.quantity > 0 ? "positive" : "subtle"}
            isTabular
            numberOfLines={1}
          >
            {describeQuantity(item)}
          </Text>
          <ItemPrice item={item} />
        </View>
        <AddButton item={item} onAdd={onAdd} />
      </View>
      {caption !== "" && (
        <Text aria-hidden variant="tiny" color="subtle" numberOfLines={1} className="-mt-1 px-0.5">
          {caption}
        </Text>
      )}
    </View>
  );
}
