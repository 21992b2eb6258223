import { MAX_MANA_VALUE_FILTER } from "@cardloft/catalog/queries";
import { RARITIES } from "@cardloft/rules/cards";
import type { GameDefinition } from "@cardloft/rules/games";
import { View } from "react-native";

import {
  Button,
  SegmentedControl,
  SheetScrollView,
  useBackButton,
  useBottomPadding,
} from "../../components/ui";
import { FilterGroup } from "./filter-group";
import { countActiveFilters, DEFAULT_FILTERS, type SearchFilters } from "./search-state";

const FIELD_SEGMENTS = [
  { value: "all", label: "Anywhere" },
  { value: "name", label: "Name" },
  { value: "type", label: "Type" },
  { value: "rulesText", label: "Text" },
] as const;
const MANA_VALUE_OPTIONS = Array.from({ length: MAX_MANA_VALUE_FILTER + 1 }, (_, value) => ({
  value,
  label: value === MAX_MANA_VALUE_FILTER ? `${value}+` : String(value),
}));

interface FilterPanelProps {
  game: GameDefinition;
  filters: SearchFilters;
  hasNoResults: boolean;
  onChange: (filters: SearchFilters) => void;
  onClose: () => void;
}

/** Takes the place of the results while it is open. */
export function FilterPanel({ game, filters, hasNoResults, onChange, onClose }: FilterPanelProps) {
  const hasMana = game.cardFace === "magic";
  const paddingBottom = useBottomPadding();
  useBackButton(onClose);
  return (
    <>
      <SheetScrollView>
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
        <FilterGroup
          label={game.typeFilter.label}
          options={game.typeFilter.options.map((value) => ({ value, label: value }))}
          values={filters.types}
          onChange={(types) => onChange({ ...filters, types })}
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
      </SheetScrollView>
      <View className="flex-row gap-3 px-4 pt-2" style={{ paddingBottom }}>
        <Button
          label="Clear"
          variant="tonal"
          isDisabled={countActiveFilters(filters) === 0}
          onPress={() => onChange(DEFAULT_FILTERS)}
        />
        <Button
          label={hasNoResults ? "No cards match" : "Show cards"}
          className="flex-1"
          onPress={onClose}
        />
      </View>
    </>
  );
}
