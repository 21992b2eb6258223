import { MAX_MANA_VALUE_FILTER } from "@cardloft/catalog/queries";
import { RARITIES } from "@cardloft/rules/cards";
import type { GameDefinition } from "@cardloft/rules/games";
import { View } from "react-native";

import { ManaSymbol } from "../../components/card";
import { Chip, SegmentedControl, Text } from "../../components/ui";
import { toggleValue, type SearchFilters } from "./search-state";

const FIELD_SEGMENTS = [
  { value: "all", label: "Anywhere" },
  { value: "name", label: "Name" },
  { value: "type", label: "Type" },
  { value: "rulesText", label: "Rules text" },
] as const;
const MANA_VALUE_OPTIONS = Array.from({ length: MAX_MANA_VALUE_FILTER + 1 }, (_, value) => ({
  value,
  label: value === MAX_MANA_VALUE_FILTER ? `${value}+` : String(value),
}));

interface FilterGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  values: Value[];
  onChange: (values: Value[]) => void;
  hasManaSymbols?: boolean;
}

/** A labelled group of chips, of which any number can be selected. */
export function FilterGroup<Value extends string | number>(props: FilterGroupProps<Value>) {
  const { label, options, values, onChange, hasManaSymbols = false } = props;
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text variant="captionStrong" color="subtle">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            leading={hasManaSymbols && <ManaSymbol symbol={String(option.value)} />}
            isSelected={values.includes(option.value)}
            onPress={() => onChange(toggleValue(values, option.value))}
          />
        ))}
      </View>
    </View>
  );
}

interface FilterPanelProps {
  game: GameDefinition;
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterPanel({ game, filters, onChange }: FilterPanelProps) {
  const hasMana = game.cardFace === "magic";
  return (
    <View className="gap-3 pb-3">
      <SegmentedControl
        label="Search in"
        segments={FIELD_SEGMENTS}
        value={filters.field}
        onChange={(field) => onChange({ ...filters, field })}
      />
      <FilterGroup
        {...game.colorFilter}
        hasManaSymbols={hasMana}
        values={filters.colors}
        onChange={(colors) => onChange({ ...filters, colors })}
      />
      {hasMana && (
        <FilterGroup
          label="Mana value"
          options={MANA_VALUE_OPTIONS}
          values={filters.manaValues}
          onChange={(manaValues) => onChange({ ...filters, manaValues })}
        />
      )}
      <FilterGroup
        label="Rarity"
        options={RARITIES.map((value) => ({ value, label: game.rarityLabels[value] }))}
        values={filters.rarities}
        onChange={(rarities) => onChange({ ...filters, rarities })}
      />
    </View>
  );
}
