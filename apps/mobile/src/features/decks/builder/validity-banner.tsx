import { getDeckSize, isWarning, type DeckProblem } from "@cardloft/rules/deck";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Gavel from "lucide-react-native/icons/gavel";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Icon, MAX_FONT_SCALE, Text, TEXT_STYLES } from "../../../components/ui";
import { usePalette } from "../../../theme";
import { joinDetails } from "../../collection";
import { FORMAT_LABELS } from "../deck-details";
import { describeProblem, summarizeProblem } from "../problem-text";
import type { DeckEditor, DeckEditorState } from "./deck-editor";

const LINE_COUNT = 2;

const APPEARANCES = {
  valid: { icon: CircleCheck, colorRole: "positive" },
  error: { icon: TriangleAlert, colorRole: "warning" },
  warning: { icon: Gavel, colorRole: "informative" },
} as const;
const MESSAGE_KINDS = ["valid", "error", "warning"] as const;

export function getProblemAppearance(problem: DeckProblem) {
  return APPEARANCES[isWarning(problem) ? "warning" : "error"];
}

/** Returns a text for each kind of message, which is empty when the deck has none of that kind. */
function getMessages({ deck, problems }: DeckEditorState) {
  const describeProblems = (group: DeckProblem[]) =>
    problems.length === 1
      ? group.map((problem) => describeProblem(problem, deck.format)).join()
      : joinDetails([...new Set(group.map(summarizeProblem))]);
  return {
    valid:
      problems.length === 0
        ? `Ready to play: ${getDeckSize(deck.entries)} cards, legal in ${FORMAT_LABELS[deck.format]}.`
        : "",
    error: describeProblems(problems.filter((problem) => !isWarning(problem))),
    warning: describeProblems(problems.filter(isWarning)),
  };
}

/**
 * Shows the deck's errors and, on a separate line, its warnings. It is always two lines high, so
 * that an edit never moves the cards below it.
 */
export function ValidityBanner({ editor }: { editor: DeckEditor }) {
  const messages = useStore(editor, useShallow(getMessages));
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const kinds = MESSAGE_KINDS.filter((kind) => messages[kind] !== "");
  const { colorRole } = APPEARANCES[kinds[0] ?? "valid"];
  return (
    <Pressable
      role="button"
      onPress={() => editor.getState().openSheet({ kind: "problems" })}
      className="flex-row items-center gap-2 rounded-field px-3.5 py-2 active:opacity-70"
      style={{ backgroundColor: palette[colorRole].container }}
    >
      <View
        className="flex-1 justify-center"
        style={{ minHeight: LINE_COUNT * TEXT_STYLES.captionStrong.lineHeight * fontScale }}
      >
        {kinds.map((kind) => (
          <View key={kind} className="flex-row items-center gap-2.5">
            <Icon icon={APPEARANCES[kind].icon} size={16} color={APPEARANCES[kind].colorRole} />
            <Text
              variant="captionStrong"
              color={APPEARANCES[kind].colorRole}
              numberOfLines={LINE_COUNT / kinds.length}
              className="flex-1"
            >
              {messages[kind]}
            </Text>
          </View>
        ))}
      </View>
      <Icon icon={ChevronRight} size={18} color={colorRole} />
    </Pressable>
  );
}
