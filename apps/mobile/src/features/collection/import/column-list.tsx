import type { ColumnRole, FileLayout } from "@cardloft/formats/collection";
import { useState } from "react";

import { Badge, ListItem, ListPanel, SectionTitle, Sheet, Text } from "../../../components/ui";
import type { ColorRole } from "../../../theme";
import { ChoiceGroup } from "../entry/choice-group";
import { listAssumptions, ROLE_LABELS } from "./import-messages";

/** The list is not virtualised, and a malformed file can have thousands of columns. */
const MAX_LISTED_COLUMN_COUNT = 60;
const ROLE_OPTIONS = (Object.entries(ROLE_LABELS) as [ColumnRole, string][]).map(
  ([value, label]) => ({ value, label }),
);
const BADGE_COLOR_ROLES: Partial<Record<ColumnRole, ColorRole>> = {
  extra: "informative",
  purchasePrice: "informative",
  currency: "informative",
  ignored: "brand",
};

interface ColumnListProps {
  layout: FileLayout;
  onRoleChange: (columnIndex: number, role: ColumnRole) => void;
}

/** Shows how each column is read, and lets the user change it. */
export function ColumnList({ layout, onRoleChange }: ColumnListProps) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openColumn = openIndex === null ? undefined : layout.columns[openIndex];
  return (
    <>
      <SectionTitle title="How columns are read" detail="Tap to change" />
      <Text variant="caption" color="subtle">
        {listAssumptions(layout).join(" ")}
      </Text>
      <ListPanel>
        {layout.columns
          .slice(0, MAX_LISTED_COLUMN_COUNT)
          .map(({ header, role, example }, index) => (
            <ListItem
              key={index}
              title={header}
              subtitle={
                <Text variant="caption" color="subtle" numberOfLines={1}>
                  {example || "Empty"}
                </Text>
              }
              accessibilityLabel={`Column ${header}: ${ROLE_LABELS[role]}`}
              trailing={
                <Badge
                  label={ROLE_LABELS[role]}
                  colorRole={BADGE_COLOR_ROLES[role] ?? "positive"}
                  onPress={() => setOpenIndex(index)}
                />
              }
              onPress={() => setOpenIndex(index)}
            />
          ))}
      </ListPanel>
      {openColumn && openIndex !== null && (
        <Sheet isOpen onClose={() => setOpenIndex(null)} title={openColumn.header}>
          <ChoiceGroup
            label="Read this column as"
            options={ROLE_OPTIONS}
            value={openColumn.role}
            onChange={(role) => {
              setOpenIndex(null);
              onRoleChange(openIndex, role);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
