import { getEntryKey, sumCounts, type DeckEntry } from "@cardloft/rules/deck";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CARD_ASPECT_RATIO, CardView } from "../../../components/card";
import { IconBadge, ListItem, Panel, Text } from "../../../components/ui";
import { CardRow } from "../../card-search";
import { PROBLEM_NOTES } from "../problem-text";
import { findEntryByKey, type DeckEditor, type DeckEditorState } from "./deck-editor";
import { getEntryName } from "./entry-commands";
import { EntryControl } from "./entry-control";

interface EntryViewProps {
  editor: DeckEditor;
  entryKey: string;
  /** By oracle id. Undefined when ownership is not shown. */
  ownedQuantities: ReadonlyMap<string, number> | undefined;
}

function getProblemNote({ problems }: DeckEditorState, entry: DeckEntry): string | undefined {
  return problems
    .filter((problem) => problem.entries.includes(entry))
    .map((problem) => PROBLEM_NOTES[problem.kind])
    .find(Boolean);
}

function getOwnershipNote(
  { deck }: DeckEditorState,
  { card }: DeckEntry,
  ownedQuantities: EntryViewProps["ownedQuantities"],
) {
  if (!card || !ownedQuantities) {
    return undefined;
  }
  const ownedQuantity = ownedQuantities.get(card.oracleId) ?? 0;
  const neededQuantity = sumCounts(
    deck.entries.filter((entry) => entry.card?.oracleId === card.oracleId),
  );
  if (ownedQuantity >= neededQuantity) {
    return undefined;
  }
  return ownedQuantity === 0 ? "Not owned" : `Own ${ownedQuantity} of ${neededQuantity}`;
}

/** Subscribes to one entry, so that a change to another does not render the caller. */
function useEntry({ editor, entryKey, ownedQuantities }: EntryViewProps) {
  const entry = useStore(editor, (state) => findEntryByKey(state, entryKey));
  const problemNote = useStore(editor, (state) => {
    const currentEntry = findEntryByKey(state, entryKey);
    return currentEntry && getProblemNote(state, currentEntry);
  });
  const ownershipNote = useStore(
    editor,
    (state) => entry && getOwnershipNote(state, entry, ownedQuantities),
  );
  const noteColor = problemNote ? "negative" : "warning";
  return { entry, note: problemNote ?? ownershipNote, noteColor } as const;
}

export function openEntry(editor: DeckEditor, entry: DeckEntry): void {
  editor.getState().openSheet({ kind: "card", entryKey: getEntryKey(entry) });
}

export function UnavailableRow({
  trailing,
  onPress,
}: {
  trailing?: ReactNode;
  onPress?: () => void;
}) {
  return (
    <ListItem
      title="Unavailable card"
      subtitle="Not in this catalogue"
      leading={<IconBadge icon={CircleQuestionMark} colorRole="warning" />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

export const EntryRow = memo(function EntryRow(props: EntryViewProps) {
  const { editor } = props;
  const { entry, note, noteColor } = useEntry(props);
  if (!entry) {
    return null;
  }
  const rowProps = {
    trailing: <EntryControl editor={editor} entry={entry} />,
    onPress: () => openEntry(editor, entry),
  };
  if (!entry.card) {
    return <UnavailableRow {...rowProps} />;
  }
  const hasManaCost = entry.card.faces[0].manaCost !== "";
  return (
    <CardRow
      card={entry.card}
      note={note ?? (hasManaCost ? "" : undefined)}
      noteColor={note ? noteColor : "subtle"}
      {...rowProps}
    />
  );
});

export const EntryTile = memo(function EntryTile(props: EntryViewProps & { width: number }) {
  const { editor, width } = props;
  const { entry, note, noteColor } = useEntry(props);
  if (!entry) {
    return null;
  }
  return (
    <View className="items-center gap-1.5" style={{ width }}>
      {entry.card ? (
        <CardView card={entry.card} width={width} onPress={() => openEntry(editor, entry)} />
      ) : (
        <View style={{ width, aspectRatio: CARD_ASPECT_RATIO }}>
          <Panel className="flex-1 justify-center p-2" onPress={() => openEntry(editor, entry)}>
            <Text variant="caption" color="subtle" className="text-center">
              {getEntryName(entry)}
            </Text>
          </Panel>
        </View>
      )}
      <EntryControl editor={editor} entry={entry} />
      {note !== undefined && (
        <Text variant="label" color={noteColor} className="text-center">
          {note}
        </Text>
      )}
    </View>
  );
});
