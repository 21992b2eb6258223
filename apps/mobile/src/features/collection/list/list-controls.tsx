import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Check from "lucide-react-native/icons/check";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import { useState } from "react";

import {
  Badge,
  Icon,
  IconButton,
  ListItem,
  ListPanel,
  SegmentedControl,
  Sheet,
} from "../../../components/ui";
import { useStoredValue, type StoredValue } from "../../../services";
import {
  DEFAULT_SORT,
  type CollectionSearch,
  type CollectionSort,
  type Ownership,
} from "../queries/list-queries";
import { SORT_PREFERENCE, type ListLayout } from "./search-store";
import { usePrefetchItems } from "./use-collection-items";

const OWNERSHIP_SEGMENTS = [
  { value: "owned", label: "Owned" },
  { value: "missing", label: "Missing" },
  { value: "all", label: "All cards" },
] as const;

interface OwnershipControlProps {
  search: CollectionSearch;
  onChange: (ownership: Ownership) => void;
}

export function OwnershipControl({ search, onChange }: OwnershipControlProps) {
  const prefetchItems = usePrefetchItems();
  return (
    <SegmentedControl
      label="Cards to show"
      segments={OWNERSHIP_SEGMENTS}
      value={search.ownership}
      onChange={onChange}
      onPressIn={(ownership) => prefetchItems({ ...search, ownership })}
    />
  );
}

export function LayoutButton({ preference }: { preference: StoredValue<ListLayout> }) {
  const { value: layout, setValue: setLayout } = useStoredValue(preference);
  const otherLayout = layout === "grid" ? "list" : "grid";
  return (
    <IconButton
      icon={otherLayout === "grid" ? LayoutGrid : List}
      label={`Show as ${otherLayout}`}
      variant="plain"
      onPress={() => setLayout(otherLayout)}
    />
  );
}

const SORT_OPTIONS: { label: string; sort: CollectionSort }[] = [
  { label: "Name A–Z", sort: { field: "name", isDescending: false } },
  { label: "Name Z–A", sort: { field: "name", isDescending: true } },
  { label: "Highest price", sort: { field: "price", isDescending: true } },
  { label: "Lowest price", sort: { field: "price", isDescending: false } },
  { label: "Set and number", sort: { field: "number", isDescending: false } },
  { label: "Last added", sort: { field: "addedAt", isDescending: true } },
  { label: "First added", sort: { field: "addedAt", isDescending: false } },
];

export function SortButton({ search }: { search: CollectionSearch }) {
  const { setValue: setSort } = useStoredValue(SORT_PREFERENCE);
  const prefetchItems = usePrefetchItems();
  const [isOpen, setIsOpen] = useState(false);
  const options = SORT_OPTIONS.filter(
    ({ sort }) => sort.field !== "addedAt" || search.ownership === "owned",
  );
  const findOption = ({ field, isDescending }: CollectionSort) =>
    options.find(({ sort }) => sort.field === field && sort.isDescending === isDescending);
  const selectedOption = findOption(search.sort) ?? findOption(DEFAULT_SORT);
  return (
    <>
      <Badge
        label={selectedOption?.label ?? "Sort"}
        icon={ArrowUpDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Sort by">
        <ListPanel>
          {options.map((option) => (
            <ListItem
              key={option.label}
              title={option.label}
              titleColor={option === selectedOption ? "brand" : "foreground"}
              accessibilityLabel={
                option === selectedOption ? `${option.label}, selected` : option.label
              }
              hasChevron={false}
              trailing={option === selectedOption && <Icon icon={Check} color="brand" />}
              onPressIn={() => prefetchItems({ ...search, sort: option.sort })}
              onPress={() => {
                setIsOpen(false);
                setSort(option.sort);
              }}
            />
          ))}
        </ListPanel>
      </Sheet>
    </>
  );
}
