import { getZoneEntries } from "@cardloft/rules/deck";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { formatCount } from "../../../components/format";
import { Banner, Text } from "../../../components/ui";
import { listProblemLines } from "./preview-items";
import { sumLineQuantities, type ResolvedLine } from "./resolve-decklist";

/** Says whether every line was read, and what the import changes about the others. */
export function ImportNotes({ lines }: { lines: readonly ResolvedLine[] }) {
  const importedLines = lines.filter((line) => line.zone !== "excluded");
  const problemCount = listProblemLines(lines).length;
  const replacedCount = sumLineQuantities(importedLines.filter((line) => line.isPrintingReplaced));
  const excludedCount = sumLineQuantities(getZoneEntries(lines, "excluded"));
  const notes = [
    lines.some((line) => line.zone === "companion") && "Your companion goes in the sideboard.",
    excludedCount > 0 && `${formatCount(excludedCount, "maybeboard card")} left out.`,
    replacedCount > 0 && `Another printing is used for ${formatCount(replacedCount, "card")}.`,
    importedLines.some((line) => line.finish !== "nonfoil") && "Decks don't keep foil marks.",
  ].filter(Boolean);
  const colorRole = problemCount > 0 ? "warning" : "positive";
  return (
    <Banner
      icon={problemCount > 0 ? TriangleAlert : CircleCheck}
      colorRole={colorRole}
      message={
        problemCount > 0
          ? `${formatCount(problemCount, "line")} couldn't be read. See below.`
          : "Every line was read."
      }
    >
      {notes.length > 0 && (
        <Text variant="caption" color={colorRole}>
          {notes.join(" ")}
        </Text>
      )}
    </Banner>
  );
}
