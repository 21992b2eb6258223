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

/** Shows the deck's errors and, separately, its warnings. Pressing either opens the full list. */
export function ValidityBanner({ editor }: { editor: DeckEditor }) {
  const { format, entries } = useStore(editor, (state) => state.deck);
  const problems = useStore(editor, (state) => state.problems);
  if (problems.length === 0) {
    const message = `Ready to play: a legal ${FORMAT_LABELS[format]} deck of ${getDeckSize(entries)}.`;
    return <Banner icon={CircleCheck} colorRole="positive" message={message} />;
  }

  const renderBanner = (group: DeckProblem[], colorRole: "warning" | "informative") => {
    const shownCount = group.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : group.length;
    const [message, ...otherLines] = group
      .slice(0, shownCount)
      .map((problem) => describeProblem(problem, format));
    if (group.length > shownCount) {
      otherLines.push(`And ${formatCount(group.length - shownCount, "more problem")}.`);
    }
    return (
      message !== undefined && (
        <Banner
          icon={colorRole === "warning" ? TriangleAlert : Gavel}
          colorRole={colorRole}
          message={message}
          onPress={() => editor.getState().openSheet({ kind: "problems" })}
        >
          {otherLines.map((line) => (
            <Text key={line} variant="captionStrong" color={colorRole}>
              {line}
            </Text>
          ))}
        </Banner>
      )
    );
  };
  return (
    <>
      {renderBanner(
        problems.filter((problem) => !isWarning(problem)),
        "warning",
      )}
      {renderBanner(problems.filter(isWarning), "informative")}
    </>
  );
}
