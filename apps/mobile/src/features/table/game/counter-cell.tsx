import {
  COMMANDER_TAX_PER_CAST,
  getCounterKey,
  getCounterValue,
  getPlayer,
  LETHAL_COMMANDER_DAMAGE,
  LETHAL_POISON,
  type Counter,
  type TableAction,
} from "@cardloft/rules/table";
import { memo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon, Text } from "../../../components/ui";
import { PlayerArt } from "../player-art";
import type { GameStore } from "../state/game-store";
import { getCounterLabel } from "../table-text";
import { AdjustButton } from "./adjust-button";
import { COUNTER_ICONS } from "./counter-icons";

const LETHAL_VALUE_BY_KIND: Partial<Record<Counter["kind"], number>> = {
  poison: LETHAL_POISON,
  commanderDamage: LETHAL_COMMANDER_DAMAGE,
};

interface CounterCellProps {
  gameStore: GameStore;
  seat: number;
  counter: Counter;
  title: string;
  dispatch: (action: TableAction) => void;
}

/** Compares `counter` by value, because each render of a list of counters creates new objects. */
function arePropsEqual(previous: CounterCellProps, next: CounterCellProps): boolean {
  return (
    previous.gameStore === next.gameStore &&
    previous.seat === next.seat &&
    previous.title === next.title &&
    previous.dispatch === next.dispatch &&
    getCounterKey(previous.counter) === getCounterKey(next.counter)
  );
}

/** A small tile for one counter, with minus and plus halves like a life tile. */
export const CounterCell = memo(function CounterCell(props: CounterCellProps) {
  const { gameStore, seat, counter, title, dispatch } = props;
  const value = useStore(gameStore, ({ session }) =>
    getCounterValue(getPlayer(session, seat), counter),
  );
  // Names and colours are constant during a game.
  const session = useStore(gameStore, (state) => state.initialSession);
  const label = getCounterLabel(session, counter);
  const source = counter.kind === "commanderDamage" ? counter.commander : null;
  const lethalValue = LETHAL_VALUE_BY_KIND[counter.kind];
  const isLethal = lethalValue !== undefined && value >= lethalValue;
  const stepSize = counter.kind === "commanderTax" ? COMMANDER_TAX_PER_CAST : 1;
  const buttonProps = {
    label,
    valueText: String(value),
    iconSize: 20,
    onAdjust: (stepCount: number) =>
      dispatch({ type: "adjustCounter", seat, counter, delta: stepCount * stepSize }),
  };
  return (
    <View
      className={`overflow-hidden rounded-field border-2 bg-panel ${isLethal ? "border-negative" : "border-border"}`}
    >
      {source && <PlayerArt color={getPlayer(session, source.seat).color} aspectRatio={2} />}
      <View className="absolute inset-0 flex-row">
        <AdjustButton {...buttonProps} direction={-1} className="flex-1 items-start pl-2 pt-5" />
        <AdjustButton {...buttonProps} direction={1} className="flex-1 items-end pr-2 pt-5" />
      </View>
      <View className="items-center px-2 py-2" style={{ pointerEvents: "none" }}>
        <View aria-hidden className="max-w-full flex-row items-center gap-1">
          <Icon icon={COUNTER_ICONS[counter.kind]} size={14} color={source ? "white" : "brand"} />
          <Text variant="label" color="white" numberOfLines={1} className="shrink">
            {title}
          </Text>
        </View>
        <Text aria-label={`${label}: ${value}`} variant="title" color="white" isTabular>
          {value}
          {lethalValue !== undefined && (
            <Text variant="label" color="white">{`/${lethalValue}`}</Text>
          )}
        </Text>
      </View>
    </View>
  );
}, arePropsEqual);
