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
import { DEFAULT_SORT, type CollectionSort, type Ownership } from "../queries/list-queries";
import { SORT_PREFERENCE, type ListLayout } from "./search-store";

const OWNERSHIP_SEGMENTS = [
  { value: "owned", label: "Owned" },
  { value: "missing", label: "Missing" },
  { value: "all", label: "All cards" },
] as const;

export function OwnershipControl(props: {
  value: Ownership;
  onChange: (value: Ownership) => void;
}) {
  return <SegmentedControl label="Cards to show" segments={OWNERSHIP_SEGMENTS} {...props} />;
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

const SORT_OPTIONS: (CollectionSort & { label: string })[] = [
  { field: "name", isDescending: false, label: "Name A–Z" },
  { field: "name", isDescending: true, label: "Name Z–A" },
  { field: "price", isDescending: true, label: "Highest price" },
  { field: "price", isDescending: false, label: "Lowest price" },
  { field: "number", isDescending: false, label: "Set and number" },
  { field: "addedAt", isDescending: true, label: "Last added" },
  { field: "addedAt", isDescending: false, label: "First added" },
];

export function SortButton({ ownership }: { ownership: Ownership }) {
  const { value: sort, setValue: setSort } = useStoredValue(SORT_PREFERENCE);
  const [isOpen, setIsOpen] = useState(false);
  const options = SORT_OPTIONS.filter(({ field }) => field !== "addedAt" || ownership === "owned");
  const findOption = ({ field, isDescending }: CollectionSort) =>
    options.find((option) => option.field === field && option.isDescending === isDescending);
  const selectedOption = findOption(sort) ?? findOption(DEFAULT_SORT);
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
              onPress={() => {
                setIsOpen(false);
                setSort({ field: option.field, isDescending: option.isDescending });
              }}
            />
          ))}
        </ListPanel>
      </Sheet>
    </>
  );
}
