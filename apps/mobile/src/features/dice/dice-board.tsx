import { ROLL_KINDS, type RollKind } from "@cardloft/rules/dice";
import Dices from "lucide-react-native/icons/dices";
import { Pressable, useWindowDimensions, View } from "react-native";

import { Button, SectionTitle, Text } from "../../components/ui";
import { usePalette } from "../../theme";
import { COLOR_ROLE_BY_KIND, DieShape } from "./die-shape";
import { RecentRolls } from "./recent-rolls";
import { formatRollResult, getKindLabel, ROLL_LOG_LENGTH } from "./roll-log";
import { RollingDie } from "./rolling-die";
import type { Dice } from "./use-dice";

/** Returns a die size that leaves room for the controls and the log without scrolling. */
function getDieSize(windowHeight: number): number {
  return Math.min(260, Math.max(120, windowHeight * 0.4 - 110));
}

function describeCurrentRoll({ kind, currentRoll }: Dice): string {
  if (!currentRoll) {
    return kind === "coin" ? "Tap the coin to flip it" : "Tap the die to roll it";
  }
  const result = formatRollResult(currentRoll);
  return kind === "coin" ? `It’s ${result.toLowerCase()}` : `You rolled ${result} on the ${kind}`;
}

interface KindOptionProps {
  kind: RollKind;
  isSelected: boolean;
  onSelect: (kind: RollKind) => void;
}

function KindOption({ kind, isSelected, onSelect }: KindOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(kind)}
      className={`flex-1 items-center gap-0.5 rounded-field border py-1.5 active:opacity-70 ${isSelected ? "border-brand bg-panel" : "border-transparent"}`}
    >
      <DieShape kind={kind} size={32} />
      <Text variant="label" color={isSelected ? "brand" : "subtle"} numberOfLines={1}>
        {getKindLabel(kind)}
      </Text>
    </Pressable>
  );
}

/** The die, the choice of kind and the log, as siblings for a scrolling container with gaps. */
export function DiceBoard({ dice }: { dice: Dice }) {
  const colorRole = COLOR_ROLE_BY_KIND[dice.kind];
  const backgroundColor = usePalette()[colorRole].container;
  const dieSize = getDieSize(useWindowDimensions().height);
  return (
    <>
      <Pressable
        role="button"
        disabled={!dice.isReady}
        onPress={dice.rollSelectedKind}
        className="grow items-center justify-center gap-2 rounded-panel p-3 active:opacity-90"
        style={{ backgroundColor }}
      >
        <RollingDie kind={dice.kind} roll={dice.currentRoll} size={dieSize} />
        <Text variant="bodyStrong" color={colorRole}>
          {describeCurrentRoll(dice)}
        </Text>
      </Pressable>
      <View role="radiogroup" aria-label="Die or coin" className="flex-row">
        {ROLL_KINDS.map((kind) => (
          <KindOption
            key={kind}
            kind={kind}
            isSelected={kind === dice.kind}
            onSelect={dice.selectKind}
          />
        ))}
      </View>
      <SectionTitle
        title={`Last ${ROLL_LOG_LENGTH} results`}
        detail={dice.rolls.length > 0 ? "Newest first" : "Nothing rolled yet"}
      />
      <RecentRolls rolls={dice.rolls} />
    </>
  );
}

export function RollButton({ dice }: { dice: Dice }) {
  return (
    <Button
      label={dice.kind === "coin" ? "Flip coin" : `Roll ${dice.kind}`}
      icon={Dices}
      isDisabled={!dice.isReady}
      onPress={dice.rollSelectedKind}
    />
  );
}
