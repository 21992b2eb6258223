import { groupBy } from "@cardloft/rules/arrays";
import type { Card } from "@cardloft/rules/cards";
import {
  CONDITION_LABELS,
  LANGUAGE_LABELS,
  MAX_ENTRY_QUANTITY,
  sumQuantities,
  type EntryGroup,
} from "@cardloft/rules/collection";
import { getVariantLabel } from "@cardloft/rules/games";
import { useState } from "react";

import { isFoilVariant } from "../../../components/card";
import { formatInteger } from "../../../components/format";
import { Button, ListItem, ListPanel, QueryState, Stepper, Text } from "../../../components/ui";
import type { EntryFormOutput } from "../entry/entry-form";
import { EntrySheet } from "../entry/entry-sheet";
import { joinDetails } from "../labels";
import { NoCopies } from "./no-copies";
import { useEntryGroups } from "./use-card-detail";
import { useEntryEdits } from "./use-entry-edits";

const ROW_BATCH_SIZE = 20;

function describeGroup(group: EntryGroup): string {
  return joinDetails([
    CONDITION_LABELS[group.condition],
    isFoilVariant(group.variant) && getVariantLabel(group.game, group.variant),
    group.isProxy && "Proxy",
    group.isVirtual && "Virtual",
  ]);
}

/** Formats the real copies as "3 near mint · 1 lightly played". */
function describeConditions(groups: EntryGroup[]): string {
  const groupsByCondition = groupBy(
    groups.filter((group) => !group.isVirtual),
    (group) => group.condition,
  );
  return joinDetails(
    [...groupsByCondition].map(
      ([condition, equalGroups]) =>
        `${formatInteger(sumQuantities(equalGroups))} ${CONDITION_LABELS[condition].toLowerCase()}`,
    ),
  );
}

function CopiesItem({
  group,
  onEdit,
  onStep,
}: {
  group: EntryGroup;
  onEdit: () => void;
  onStep: (delta: number) => void;
}) {
  const title = describeGroup(group);
  const details = joinDetails([
    group.language !== "en" && LANGUAGE_LABELS[group.language],
    group.binder,
  ]);
  return (
    <ListItem
      title={title}
      subtitle={
        <Text variant="caption" color="subtle" numberOfLines={4}>
          {[details, group.notes].filter(Boolean).join("\n") || "Add a note"}
        </Text>
      }
      onPress={onEdit}
      trailing={
        <Stepper
          label={title}
          value={group.quantity}
          maximum={MAX_ENTRY_QUANTITY}
          onStep={onStep}
        />
      }
    />
  );
}

interface OwnedCopiesProps {
  cardId: string;
  card: Card | null;
  /** Called when an edit moves copies to another printing. */
  onPrintingChange: (card: Card) => void;
}

function EntryGroups(props: OwnedCopiesProps & { groups: EntryGroup[] }) {
  const { cardId, card, groups, onPrintingChange } = props;
  const { saveGroup, isSaving, deleteGroup, stepQuantity } = useEntryEdits(cardId);
  const [editedGroup, setEditedGroup] = useState<EntryGroup | null>(null);
  const [rowLimit, setRowLimit] = useState(ROW_BATCH_SIZE);

  const deleteAndClose = (group: EntryGroup) =>
    deleteGroup(group, { onSuccess: () => setEditedGroup(null) });
  const saveAndClose = (group: EntryGroup, values: EntryFormOutput, printing: Card | null) => {
    if (values.quantity === 0) {
      deleteAndClose(group);
      return;
    }
    const onSuccess = () => {
      setEditedGroup(null);
      if (printing && printing.id !== cardId) {
        onPrintingChange(printing);
      }
    };
    saveGroup({ ...group, ...values, cardId: printing?.id ?? cardId }, { onSuccess });
  };

  return (
    <>
      {groups.length === 0 ? (
        card && <NoCopies card={card} onPrintingChange={onPrintingChange} />
      ) : (
        <ListPanel>
          {groups.slice(0, rowLimit).map((group) => (
            <CopiesItem
              key={group.id}
              group={group}
              onEdit={() => setEditedGroup(group)}
              onStep={(delta) => stepQuantity(group, delta)}
            />
          ))}
          {groups.length > rowLimit && (
            <Button
              label="Show more"
              variant="plain"
              size="small"
              onPress={() => setRowLimit(rowLimit + ROW_BATCH_SIZE)}
            />
          )}
          {groups.filter((group) => !group.isVirtual).length > 1 && (
            <Text variant="caption" color="subtle" className="py-2.5">
              {`You own ${describeConditions(groups)}`}
            </Text>
          )}
        </ListPanel>
      )}
      {editedGroup && (
        <EntrySheet
          game={editedGroup.game}
          cardName={editedGroup.cardName}
          card={card}
          initialValues={editedGroup}
          isSaving={isSaving}
          onSave={(values, printing) => saveAndClose(editedGroup, values, printing)}
          onDelete={() => deleteAndClose(editedGroup)}
          onClose={() => setEditedGroup(null)}
        />
      )}
    </>
  );
}

/** The entries of one printing, each with a quantity stepper and an edit form. */
export function OwnedCopies(props: OwnedCopiesProps) {
  return (
    <QueryState query={useEntryGroups(props.cardId)} subject="your copies">
      {(groups) => <EntryGroups {...props} groups={groups} />}
    </QueryState>
  );
}
