import { RARITIES } from "@cardloft/rules/cards";
import { CONDITION_LABELS, CONDITIONS } from "@cardloft/rules/collection";
import type { GameDefinition } from "@cardloft/rules/games";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import { useState } from "react";

import { SetPickerSheet, SetThumbnail } from "../../../components/card";
import {
  Button,
  IconButton,
  ListItem,
  ListPanel,
  Sheet,
  SheetScrollView,
  Text,
} from "../../../components/ui";
import { useCardSets } from "../../../database";
import { FilterGroup } from "../../card-search";
import { ChoiceGroup } from "../entry/choice-group";
import { useBinders } from "../hooks/use-collection-data";
import { DEFAULT_FILTERS } from "../queries/filters";
import { OwnershipControl } from "./list-controls";
import { countActiveFilters, useCollectionSearch, useSearchState } from "./search-store";

const CONDITION_OPTIONS = CONDITIONS.map((value) => ({ value, label: CONDITION_LABELS[value] }));
const VIRTUAL_OPTIONS = [
  { value: "exclude", label: "Leave out" },
  { value: "include", label: "Include" },
  { value: "only", label: "Only virtual" },
] as const;
/** An import can create any number of binders; the chips are not virtualised. */
const MAX_BINDER_CHIP_COUNT = 200;

function SetFilter({ game }: { game: GameDefinition }) {
  const { state, updateState } = useSearchState(game.code);
  const { data: sets = [] } = useCardSets(game.code);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const set = sets.find(({ id }) => id === state.setId);
  return (
    <>
      <ListPanel>
        <ListItem
          title={set?.name ?? "Any set"}
          accessibilityLabel={`Set: ${set?.name ?? "any"}`}
          leading={set && <SetThumbnail set={set} />}
          trailing={
            set && (
              <IconButton
                icon={X}
                label="Clear set"
                variant="plain"
                onPress={() => updateState({ setId: null })}
              />
            )
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </ListPanel>
      <SetPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        sets={sets}
        selectedSetId={state.setId}
        onSelect={({ id }) => updateState({ setId: id })}
      />
    </>
  );
}

/** The filters that concern copies, and so apply to owned cards only. */
function CopyFilters({ game }: { game: GameDefinition }) {
  const { state, updateState } = useSearchState(game.code);
  const { data: binders = [] } = useBinders(game.code);
  const binderOptions = [
    { value: null, label: "Any" },
    { value: "", label: "No binder" },
    ...binders.slice(0, MAX_BINDER_CHIP_COUNT).map((binder) => ({ value: binder, label: binder })),
  ];
  return (
    <>
      <FilterGroup
        label="Condition"
        options={CONDITION_OPTIONS}
        values={state.conditions}
        onChange={(conditions) => updateState({ conditions })}
      />
      <ChoiceGroup
        label="Binder"
        options={binderOptions}
        value={state.binder}
        onChange={(binder) => updateState({ binder })}
      />
    </>
  );
}

/** Applies each change at once. It is open while mounted. */
function FilterSheet({ game, onClose }: { game: GameDefinition; onClose: () => void }) {
  const { state, updateState } = useSearchState(game.code);
  const { search } = useCollectionSearch(game.code);
  const resetButton = (
    <Button
      label="Reset"
      variant="plain"
      size="small"
      onPress={() => updateState({ ...DEFAULT_FILTERS, text: state.text })}
    />
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Filters"
      size="full"
      headerActions={countActiveFilters(state) > 0 && resetButton}
      footer={<Button label="Show cards" onPress={onClose} />}
    >
      <SheetScrollView>
        <OwnershipControl search={search} onChange={(ownership) => updateState({ ownership })} />
        <SetFilter game={game} />
        <FilterGroup
          {...game.colorFilter}
          hasManaSymbols={game.cardFace === "magic"}
          values={state.colors}
          onChange={(colors) => updateState({ colors })}
        />
        <FilterGroup
          label={game.typeFilter.label}
          options={game.typeFilter.options.map((type) => ({ value: type, label: type }))}
          values={state.types}
          onChange={(types) => updateState({ types })}
        />
        <FilterGroup
          label="Rarity"
          options={RARITIES.map((value) => ({ value, label: game.rarityLabels[value] }))}
          values={state.rarities}
          onChange={(rarities) => updateState({ rarities })}
        />
        {state.ownership === "owned" && <CopyFilters game={game} />}
        <ChoiceGroup
          label="Virtual cards"
          options={VIRTUAL_OPTIONS}
          value={state.virtual}
          onChange={(virtual) => updateState({ virtual })}
        />
        <Text variant="caption" color="subtle">
          Cards from virtual boosters count towards value and set progress only while they are
          included.
        </Text>
      </SheetScrollView>
    </Sheet>
  );
}

export function FilterButton({ game, filterCount }: { game: GameDefinition; filterCount: number }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label="Filters"
        badgeCount={filterCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet game={game} onClose={() => setIsOpen(false)} />}
    </>
  );
}
