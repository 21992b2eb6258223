import type { Card, Variant } from "@cardloft/rules/cards";
import { getRarityLabel, getVariantLabel } from "@cardloft/rules/games";
import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import Plus from "lucide-react-native/icons/plus";
import { memo } from "react";
import { Pressable, View } from "react-native";

import {
  CARD_ASPECT_RATIO,
  CardThumbnail,
  CardView,
  isFoilVariant,
  openCardViewer,
} from "../../../components/card";
import { formatInteger } from "../../../components/format";
import { Icon, IconBadge, IconButton, ListItem, Text } from "../../../components/ui";
import { describePrinting, formatPrice, joinDetails } from "../labels";
import type { CollectionItem } from "../queries/list-queries";

/** A missing card is drawn smaller, inside an empty pocket. Its image is never dimmed. */
const MISSING_CARD_SCALE = 0.8;

interface ItemViewProps {
  item: CollectionItem;
  onOpen: (item: CollectionItem) => void;
  /** Shows a button that adds one copy. */
  onAdd?: (copies: { card: Card; variant: Variant }) => void;
}

function describeQuantity({ quantity }: CollectionItem): string {
  return quantity === 0 ? "Missing" : `×${formatInteger(quantity)}`;
}

/** Names what sets the copies apart from plain ones, such as "Foil · 1 proxy". */
function describeKind({
  card,
  variant,
  quantity,
  virtualQuantity,
  proxyQuantity,
}: CollectionItem): string {
  const describePart = (part: number, label: string) =>
    part > 0 && (part === quantity ? label : `${formatInteger(part)} ${label.toLowerCase()}`);
  return joinDetails([
    card && isFoilVariant(variant) && getVariantLabel(card.game, variant),
    describePart(virtualQuantity, "Virtual"),
    describePart(proxyQuantity, "Proxy"),
  ]);
}

/** A proxy shows no price, because it adds nothing to the value. */
function describePrice({ priceCents, quantity, proxyQuantity }: CollectionItem): string {
  return quantity > 0 && proxyQuantity === quantity ? "No value" : formatPrice(priceCents);
}

function getAccessibilityLabel(item: CollectionItem): string {
  const printing = item.card ? `${item.card.setName} ${item.card.collectorNo}` : "unavailable";
  const ownership = item.quantity === 0 ? "missing" : `${item.quantity} owned`;
  return [item.name, printing, describeKind(item), ownership, describePrice(item)]
    .filter(Boolean)
    .join(", ");
}

function ItemPrice({ item }: { item: CollectionItem }) {
  return (
    <Text
      variant="captionStrong"
      color={item.priceCents === null ? "subtle" : "premium"}
      isTabular
      numberOfLines={1}
    >
      {describePrice(item)}
    </Text>
  );
}

function AddButton({ item: { card, variant }, onAdd }: Omit<ItemViewProps, "onOpen">) {
  if (!card || !onAdd) {
    return null;
  }
  return (
    <IconButton
      icon={Plus}
      label={`Add ${card.name}`}
      variant="tonal"
      onPress={() => onAdd({ card, variant })}
    />
  );
}

function TilePicture({ item, width, onOpen }: ItemViewProps & { width: number }) {
  const isPocket = item.quantity === 0 || !item.card;
  const pressProps = {
    accessibilityLabel: getAccessibilityLabel(item),
    onPress: () => onOpen(item),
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

export const ItemTile = memo(function ItemTile(props: ItemTileProps) {
  const { item, width, hasNumber, onAdd } = props;
  const caption = joinDetails([
    hasNumber && item.card && `No. ${item.card.collectorNo}`,
    describeKind(item),
  ]);
  return (
    <View className="gap-1 pb-3" style={{ width }}>
      <TilePicture {...props} />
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
});

export const ItemRow = memo(function ItemRow({ item, onOpen, onAdd }: ItemViewProps) {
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
          <View aria-hidden className="items-end">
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
      onLongPress={card ? () => openCardViewer(card, item.variant) : undefined}
    />
  );
});
