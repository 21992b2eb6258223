import type { CardFilters } from "@cardloft/catalog/queries";
import { View } from "react-native";

import { ManaSymbolRow } from "../../components/card";
import { Chip } from "../../components/ui";

/** The filters that a deck's rules imply. They apply until the user lifts them. */
export type DeckLimits = Pick<CardFilters, "withinColorIdentity" | "legalIn">;

interface DeckLimitChipsProps {
  limits: DeckLimits;
  /** The subset of `limits` that applies. */
  appliedLimits: DeckLimits;
  onChange: (appliedLimits: DeckLimits) => void;
}

export function DeckLimitChips({ limits, appliedLimits, onChange }: DeckLimitChipsProps) {
  const { withinColorIdentity: identity, legalIn } = limits;
  if (!identity && !legalIn) {
    return null;
  }
  const getChipProps = (key: keyof DeckLimits) => {
    const isSelected = appliedLimits[key] !== undefined;
    return {
      isSelected,
      onPress: () => onChange({ ...appliedLimits, [key]: isSelected ? undefined : limits[key] }),
    };
  };
  return (
    <View className="flex-row flex-wrap gap-1.5 pb-1">
      {identity && (
        <Chip
          label="Only"
          accessibilityLabel="Commander's colours only"
          trailing={<ManaSymbolRow symbols={identity.length > 0 ? identity : ["C"]} />}
          {...getChipProps("withinColorIdentity")}
        />
      )}
      {legalIn && <Chip label="Legal cards only" {...getChipProps("legalIn")} />}
    </View>
  );
}
