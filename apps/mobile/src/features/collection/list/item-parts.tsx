import type { Card, Variant } from "@cardloft/rules/cards";
import { getVariantLabel } from "@cardloft/rules/games";
import Plus from "lucide-react-native/icons/plus";
import { Pressable, View } from "react-native";

import { isFoilVariant } from "../../../components/card";
import { formatInteger } from "../../../components/format";
import { Icon, Text } from "../../../components/ui";
import { formatPrice, joinDetails } from "../labels";
import type { CollectionItem } from "../queries/list-queries";

export interface ItemViewProps {
  item: CollectionItem;
  onOpen: (item: CollectionItem) => void;
  /** Called when a press begins, which is usually some 70 ms before `onOpen`. */
  onPrefetch: (card: Card) => void;
  /** Shows a button that adds one copy. */
  onAdd?: (copies: { card: Card; variant: Variant }) => void;
}

export function describeQuantity({ quantity }: CollectionItem): string {
  return quantity === 0 ? "Missing" : `×${formatInteger(quantity)}`;
}

/** Names what sets the copies apart from plain ones, such as "Foil · 1 proxy". */
export function describeKind({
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

export function getAccessibilityLabel(item: CollectionItem): string {
  const printing = item.card ? `${item.card.setName} ${item.card.collectorNo}` : "unavailable";
  const ownership = item.quantity === 0 ? "missing" : `${item.quantity} owned`;
  return [item.name, printing, describeKind(item), ownership, describePrice(item)]
    .filter(Boolean)
    .join(", ");
}

export function ItemPrice({ item }: { item: CollectionItem }) {
  return (
    <Text
      variant="captionStrong"
      color={item.priceCents === null ? "subtle" : "premium"}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {describePrice(item)}
    </Text>
  );
}

/** A 32-point disc in a 44-point target, which overlaps its neighbour to leave a tile room for its price. */
export function AddButton({
  item: { card, variant },
  onAdd,
}: Pick<ItemViewProps, "item" | "onAdd">) {
  if (!card || !onAdd) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={`Add ${card.name}`}
      onPress={() => onAdd({ card, variant })}
      className="-ml-3 h-11 w-11 items-end justify-center active:opacity-60"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-brand-container">
        <Icon icon={Plus} size={18} color="brand" />
      </View>
    </Pressable>
  );
}
