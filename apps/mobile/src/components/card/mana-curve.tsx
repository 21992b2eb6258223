import { CURVE_MANA_VALUES } from "@cardloft/rules/deck";
import { View } from "react-native";

import { getGradientStyle, usePalette } from "../../theme";
import { Text } from "../ui";

interface ManaCurveProps {
  /** The result of `getManaCurve`. */
  counts: readonly number[];
  height?: number;
}

const MINIMUM_BAR_HEIGHT = 3;
/** The count above a bar and the mana value below it, with their gaps. */
const LABELS_HEIGHT = 38;

/** A bar chart of card counts by mana value. Fills the width of its parent. */
export function ManaCurve({ counts, height = 52 }: ManaCurveProps) {
  const barStyle = getGradientStyle(usePalette().brand.gradient);
  const bars = counts.map((count, index) => ({
    count,
    label: `${CURVE_MANA_VALUES[index]}${index === counts.length - 1 ? "+" : ""}`,
  }));
  const maximumCount = Math.max(1, ...counts);
  const description = bars.map((bar) => `${bar.count} at ${bar.label} mana`).join(", ");
  return (
    <View
      accessible
      role="img"
      aria-label={`Mana curve: ${description}`}
      className="flex-row items-end gap-1.5"
      style={{ minHeight: height + LABELS_HEIGHT }}
    >
      {bars.map(({ label, count }) => (
        <View key={label} className="flex-1 items-center gap-0.5">
          <Text variant="label" color="subtle" isTabular>
            {count}
          </Text>
          <View
            className="w-full rounded-b rounded-t-lg bg-border"
            style={{
              height: Math.max(MINIMUM_BAR_HEIGHT, (count / maximumCount) * height),
              ...(count > 0 && barStyle),
            }}
          />
          <Text variant="caption" color="subtle" isTabular>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
