import { getDeckSize, isWarning, type DeckProblem } from "@cardloft/rules/deck";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Gavel from "lucide-react-native/icons/gavel";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useStore } from "zustand";

import { formatCount } from "../../../components/format";
import { Banner, Text } from "../../../components/ui";
import { FORMAT_LABELS } from "../deck-details";
import { describeProblem } from "../problem-text";
import type { DeckEditor } from "./deck-editor";

const MAX_LINE_COUNT = 3;

export function getProblemAppearance(problem: DeckProblem) {
  return isWarning(problem)
    ? ({ icon: Gavel, colorRole: "informative" } as const)
    : ({ icon: TriangleAlert, colorRole: "warning" } as const);
}

/** One banner for `problems`. It opens the full list, unless they concern only the deck's size. */
function ProblemGroup({ editor, problems }: { editor: DeckEditor; problems: DeckProblem[] }) {
  const { deck, openSheet } = editor.getState();
  const [firstProblem] = problems;
  if (!firstProblem) {
    return null;
  }
  const shownCount = problems.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : problems.length;
  const otherLines = problems
    .slice(1, shownCount)
    .map((problem) => describeProblem(problem, deck.format));
  if (problems.length > shownCount) {
    otherLines.push(`And ${formatCount(problems.length - shownCount, "more problem")}.`);
  }
  const appearance = getProblemAppearance(firstProblem);
  const isOnlySize = problems.every(
    ({ kind }) => kind === "tooFewCards" || kind === "tooManyCards",
  );
  return (
    <Banner
      {...appearance}
      message={describeProblem(firstProblem, deck.format)}
      onPress={isOnlySize ? undefined : () => openSheet({ kind: "problems" })}
    >
      {otherLines.map((line) => (
        <Text key={line} variant="captionStrong" color={appearance.colorRole}>
          {line}
        </Text>
      ))}
    </Banner>
  );
}

/** Shows the deck's errors and, separately, its warnings. */
export function ValidityBanner({ editor }: { editor: DeckEditor }) {
  const { format, entries } = useStore(editor, (state) => state.deck);
  const problems = useStore(editor, (state) => state.problems);
  if (problems.length === 0) {
    const message = `Ready to play: ${getDeckSize(entries)} cards, legal in ${FORMAT_LABELS[format]}.`;
    return <Banner icon={CircleCheck} colorRole="positive" message={message} />;
  }
  return (
    <>
      <ProblemGroup editor={editor} problems={problems.filter((problem) => !isWarning(problem))} />
      <ProblemGroup editor={editor} problems={problems.filter(isWarning)} />
    </>
  );
}
