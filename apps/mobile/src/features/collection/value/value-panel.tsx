import ClockAlert from "lucide-react-native/icons/clock-alert";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { formatCount, formatDate, formatEuro, formatInteger } from "../../../components/format";
import { Badge, Panel, Text } from "../../../components/ui";
import { getGradientStyle, usePalette } from "../../../theme";
import { useIsPriceStale } from "../hooks/use-is-price-stale";
import { joinDetails } from "../labels";
import type { VirtualFilter } from "../queries/filters";
import type { ValueSummary } from "../queries/value-queries";

/** From €100,000 the figure does not fit a small phone at its largest size. */
const LONG_VALUE_CENTS = 10_000_000;

const TITLES: Record<VirtualFilter, string> = {
  exclude: "Total value",
  include: "Total value with virtual cards",
  only: "Value of virtual cards",
};

function describeSummary({ quantity, unpricedQuantity, priceDate }: ValueSummary): string {
  return joinDetails([
    formatCount(quantity, "card"),
    unpricedQuantity > 0 && `${formatInteger(unpricedQuantity)} unpriced`,
    priceDate && `prices of ${formatDate(priceDate)}`,
  ]);
}

function StaleBadge({ summary: { priceDate, staleQuantity } }: { summary: ValueSummary }) {
  const isPriceStale = useIsPriceStale();
  if (priceDate === null || staleQuantity === 0) {
    return null;
  }
  const label = isPriceStale(priceDate) ? "Stale" : `${formatInteger(staleQuantity)} stale`;
  return <Badge label={label} icon={ClockAlert} colorRole="negative" />;
}

interface ValuePanelProps {
  /** Undefined while it loads, and when `hasFailed`. */
  summary: ValueSummary | undefined;
  hasFailed?: boolean;
  virtual: VirtualFilter;
  onPress?: () => void;
  onPressIn?: () => void;
  /** Right-aligned links. */
  children?: ReactNode;
}

export function ValuePanel(props: ValuePanelProps) {
  const { summary, hasFailed, virtual, onPress, onPressIn, children } = props;
  const palette = usePalette();
  const statusText = hasFailed ? "Couldn't count your cards." : "Counting your cards…";
  const total = (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="caption" color="subtle">
          {TITLES[virtual]}
        </Text>
        {summary && <StaleBadge summary={summary} />}
      </View>
      <Text
        variant={(summary?.valueCents ?? 0) < LONG_VALUE_CENTS ? "display" : "heading"}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {summary ? formatEuro(summary.valueCents) : "€ –"}
      </Text>
    </>
  );
  return (
    <Panel
      className="px-4 py-3"
      style={getGradientStyle([palette.panel, palette.premium.container])}
    >
      <View className="flex-row items-center gap-2">
        {onPress ? (
          <Pressable
            role="button"
            onPress={onPress}
            onPressIn={onPressIn}
            className="flex-1 active:opacity-70"
          >
            {total}
          </Pressable>
        ) : (
          <View className="flex-1">{total}</View>
        )}
        {children}
      </View>
      <Text variant="caption" color="subtle" isTabular>
        {summary ? describeSummary(summary) : statusText}
      </Text>
    </Panel>
  );
}
