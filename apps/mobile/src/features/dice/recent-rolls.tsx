import { View } from "react-native";

import { Text } from "../../components/ui";
import { COLOR_ROLE_BY_KIND } from "./die-shape";
import { formatRollResult, getKindLabel, ROLL_LOG_LENGTH, type Roll } from "./roll-log";

const CELL_CLASSES =
  "min-h-12 grow basis-1/6 justify-center rounded-thumbnail border border-border";

function RollCell({ roll }: { roll: Roll }) {
  return (
    <View accessible role="listitem" className={`${CELL_CLASSES} bg-panel`}>
      <Text variant="tiny" color="subtle" className="text-center">
        {getKindLabel(roll.kind)}
      </Text>
      <Text
        variant={roll.kind === "coin" ? "bodyStrong" : "headline"}
        color={COLOR_ROLE_BY_KIND[roll.kind]}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {formatRollResult(roll)}
      </Text>
    </View>
  );
}

/** The log as a grid of constant height, so that a roll moves no control. */
export function RecentRolls({ rolls }: { rolls: Roll[] }) {
  return (
    <View role="list" aria-label="Last results" className="flex-row flex-wrap gap-1.5">
      {rolls.map((roll) => (
        <RollCell key={roll.id} roll={roll} />
      ))}
      {Array.from({ length: ROLL_LOG_LENGTH - rolls.length }, (_, index) => (
        <View key={index} aria-hidden className={`${CELL_CLASSES} border-dashed`} />
      ))}
    </View>
  );
}
