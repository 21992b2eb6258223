import { getEntryKey, sumCounts, type DeckEntry } from "@cardloft/rules/deck";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { CARD_ASPECT_RATIO, CardView, useGridCardWidth } from "../../../components/card";
import { IconBadge, ListItem, Panel, Text } from "../../../components/ui";
import { CardRow } from "../../card-search";
import { PROBLEM_NOTES } from "../problem-text";
import type { DeckEditor, DeckEditorState } from "./deck-editor";
import { getEntryName } from "./entry-commands";
import { EntryControl } from "./entry-control";

interface EntryViewProps {
  editor: DeckEditor;
  entryKey: string;
}

function getProblemNote({ problems }: DeckEditorState, entry: DeckEntry): string | undefined {
  return problems
    .filter((problem) => problem.entries.includes(entry))
    .map((problem) => PROBLEM_NOTES[problem.kind])
    .find(Boolean);
}

function getOwnershipNote({ deck, costs }: DeckEditorState, { card }: DeckEntry) {
  const ownedQuantities = costs?.ownedQuantityByOracleId;
  // When no card of the deck is owned, a note on every row would say nothing.
  if (!card || !ownedQuantities?.size) {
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
function useEntry({ editor, entryKey }: EntryViewProps) {
  return useStore(
    editor,
    useShallow((state) => {
      const entry = state.entryByKey.get(entryKey);
      const problemNote = entry && getProblemNote(state, entry);
      const note = problemNote ?? (entry && getOwnershipNote(state, entry));
      return { entry, note, noteColor: problemNote ? "negative" : "warning" } as const;
    }),
  );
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

export function EntryRow(props: EntryViewProps) {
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
}

export function EntryTile(props: EntryViewProps & { columnCount: number }) {
  const { editor, columnCount } = props;
  const width = useGridCardWidth(columnCount);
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
      {entry.zone !== "commander" && <EntryControl editor={editor} entry={entry} />}
      {note !== undefined && (
        <Text variant="label" color={noteColor} className="text-center">
          {note}
        </Text>
      )}
    </View>
  );
}
