import type { DraftEvaluation } from "@cardloft/rules/evaluation";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { View } from "react-native";

import { Banner } from "../../../components/ui";

const NOTE_APPEARANCES = {
  strength: { icon: ThumbsUp, colorRole: "positive" },
  advice: { icon: Lightbulb, colorRole: "warning" },
} as const;

export function EvaluationNotes({ notes }: Pick<DraftEvaluation, "notes">) {
  return (
    <View className="gap-2 pb-2">
      {notes.map(({ kind, text }) => (
        <Banner key={text} message={text} {...NOTE_APPEARANCES[kind]} />
      ))}
    </View>
  );
}
