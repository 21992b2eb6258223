import type { Card, Variant } from "@cardloft/rules/cards";
import { getVariantLabel } from "@cardloft/rules/games";

import { SegmentedControl } from "../../../components/ui";
import { useCurrentPrices } from "../hooks/use-collection-data";
import { formatPrice, joinDetails } from "../labels";

/** With more segments, a label has no room for its price on a small phone. */
const MAX_PRICED_SEGMENT_COUNT = 2;

interface VariantFieldProps {
  card: Card;
  /** Can be a variant that the catalog does not list for `card`, as an import may state one. */
  value: Variant;
  onChange: (variant: Variant) => void;
}

/** Chooses among the variants of a printing, and shows their current prices. */
export function VariantField({ card, value, onChange }: VariantFieldProps) {
  const { data: prices } = useCurrentPrices([card.id]);
  const variants = [...new Set([...card.variants, value])];
  const segments = variants.map((variant) => {
    const hasPriceLabel =
      prices && (variants.length <= MAX_PRICED_SEGMENT_COUNT || variant === value);
    const priceCents = prices?.find((price) => price.variant === variant)?.priceCents;
    return {
      value: variant,
      label: joinDetails([
        getVariantLabel(card.game, variant),
        hasPriceLabel && formatPrice(priceCents),
      ]),
    };
  });
  return <SegmentedControl label="Finish" segments={segments} value={value} onChange={onChange} />;
}
