import { getEntryKey, type DeckEntry, type DeckProblem } from "@cardloft/rules/deck";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner, EmptyState, Sheet, SheetList } from "../../../components/ui";
import { useFeatureFlag } from "../../access";
import { CardRow } from "../../card-search";
import { FORMAT_LABELS, ZONE_LABELS } from "../deck-details";
import { describeProblem } from "../problem-text";
import type { DeckEditor } from "./deck-editor";
import { EntryControl } from "./entry-control";
import { openEntry, UnavailableRow } from "./entry-views";
import { getProblemAppearance } from "./validity-banner";

function ProblemBanner({ editor, problem }: { editor: DeckEditor; problem: DeckProblem }) {
  const format = useStore(editor, ({ deck }) => deck.format);
  const { selectZone, openSheet } = editor.getState();
  const openCommanderSearch = () => {
    selectZone("commander");
    openSheet({ kind: "search" });
  };
  return (
    <View className="pb-1 pt-2">
      <Banner
        {...getProblemAppearance(problem)}
        message={describeProblem(problem, format)}
        onPress={problem.kind === "missingCommander" ? openCommanderSearch : undefined}
      />
    </View>
  );
}

function FaultRow({ editor, entry }: { editor: DeckEditor; entry: DeckEntry }) {
  const rowProps = {
    trailing: <EntryControl editor={editor} entry={entry} />,
    onPress: () => {
      editor.getState().selectZone(entry.zone);
      openEntry(editor, entry);
    },
  };
  return entry.card ? (
    <CardRow card={entry.card} note={ZONE_LABELS[entry.zone]} {...rowProps} />
  ) : (
    <UnavailableRow {...rowProps} />
  );
}

/** Lists every problem with the cards at fault, which can be removed in place. */
export function ProblemsSheet({ editor }: { editor: DeckEditor }) {
  const problems = useStore(editor, (state) => state.problems);
  const format = useStore(editor, ({ deck }) => deck.format);
  const { closeSheet } = editor.getState();
  const isSideboardEnabled = useFeatureFlag("sideboard");
  const items = problems.flatMap((problem, index) => [
    { key: String(index), problem, entry: null },
    ...problem.entries
      .filter((entry) => isSideboardEnabled || entry.zone !== "side")
      .map((entry) => ({ key: `${index}:${getEntryKey(entry)}`, problem, entry })),
  ]);
  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title="Deck check"
      subtitle={`${FORMAT_LABELS[format]} rules`}
      size="full"
    >
      <SheetList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.entry ? "entry" : "problem")}
        renderItem={({ item: { problem, entry } }) =>
          entry ? (
            <FaultRow editor={editor} entry={entry} />
          ) : (
            <ProblemBanner editor={editor} problem={problem} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            colorRole="positive"
            title="All clear"
            message="This deck is ready to play."
          />
        }
      />
    </Sheet>
  );
}
