import {
  findLoss,
  getCounterKey,
  getCounterValue,
  getPlayer,
  hasPartnerCounters,
  LIFE,
  listPlayerCommanders,
  listPlayerCounters,
  type Counter,
  type TablePlayer,
  type TableSession,
} from "@cardloft/rules/table";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { Button, Chip, IconButton, showErrorToast, Text } from "../../../components/ui";
import { PlayerAvatar } from "../player-art";
import type { GameStore } from "../state/game-store";
import { useDispatch } from "../state/use-table";
import {
  describeLoss,
  formatCounterValue,
  getCommanderLabel,
  getCounterLabel,
} from "../table-text";
import { CounterCell } from "./counter-cell";
import { CustomCountersSheet } from "./custom-counters-sheet";

const MIN_CELL_WIDTH = 148;

/** Lists the player's own commanders last: they deal damage only under another's control. */
function listDamageCounters(session: TableSession, player: TablePlayer): Counter[] {
  const opponents = session.players.filter((candidate) => candidate !== player);
  return [...opponents, player]
    .flatMap(listPlayerCommanders)
    .map((commander) => ({ kind: "commanderDamage", commander }));
}

function getCellTitle(session: TableSession, seat: number, counter: Counter): string {
  if (counter.kind !== "commanderDamage") {
    return getCounterLabel(session, counter);
  }
  if (counter.commander.seat !== seat) {
    return getCommanderLabel(session, counter.commander);
  }
  return counter.commander.commanderIndex === 0 ? "Own commander" : "Own partner";
}

function PanelHeading({ player, onClose }: { player: TablePlayer; onClose: () => void }) {
  const loss = findLoss(player);
  return (
    <View className="flex-row items-center gap-2 pl-4 pr-2 pt-2">
      <PlayerAvatar name={player.name} color={player.color} />
      <View className="flex-1">
        <Text role="heading" variant="headline" numberOfLines={1}>
          {player.name}
        </Text>
        <Text variant="captionStrong" color={loss ? "negative" : "subtle"} numberOfLines={1}>
          {loss ? describeLoss(loss) : `${formatCounterValue(getCounterValue(player, LIFE))} life`}
        </Text>
      </View>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
}

interface PlayerPanelProps {
  gameStore: GameStore;
  seat: number;
  width: number;
  onClose: () => void;
}

/** Every counter of one player, with their commander settings. */
export function PlayerPanel({ gameStore, seat, width, onClose }: PlayerPanelProps) {
  const dispatch = useDispatch(gameStore);
  const session = useStore(gameStore, (state) => state.session);
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);
  const player = getPlayer(session, seat);
  const isCommanderGame = session.setup.mode === "commander";
  const isMonarch = session.monarchSeat === seat;
  const damageCounters = isCommanderGame ? listDamageCounters(session, player) : [];
  const otherCounters = listPlayerCounters(player, session.setup.mode);
  const columnCount = Math.min(
    Math.max(damageCounters.length, otherCounters.length),
    Math.max(2, Math.floor(width / MIN_CELL_WIDTH)),
  );

  function togglePartner() {
    if (hasPartnerCounters(session, seat)) {
      showErrorToast("Set the partner’s damage and tax to 0 first.");
    } else {
      dispatch({ type: "setPartner", seat, hasPartner: !player.hasPartner });
    }
  }

  const renderSection = (title: string, counters: Counter[]) => (
    <View>
      <Text role="heading" variant="label" color="subtle" className="px-1">
        {title}
      </Text>
      <View className="flex-row flex-wrap">
        {counters.map((counter) => (
          <View
            key={getCounterKey(counter)}
            className="p-1"
            style={{ width: `${100 / columnCount}%` }}
          >
            <CounterCell
              gameStore={gameStore}
              seat={seat}
              counter={counter}
              title={getCellTitle(session, seat, counter)}
              dispatch={dispatch}
            />
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label={`Counters of ${player.name}`}
      className="shrink overflow-hidden rounded-sheet border border-border bg-background"
    >
      <PanelHeading player={player} onClose={onClose} />
      <ScrollView contentContainerClassName="gap-1 px-2 pb-3 pt-1">
        {isCommanderGame && renderSection("Commander damage taken from", damageCounters)}
        {renderSection("Counters", otherCounters)}
        <View className="flex-row flex-wrap gap-2 px-1">
          {isCommanderGame && (
            <>
              <Chip
                label="Monarch"
                isSelected={isMonarch}
                onPress={() => dispatch({ type: "setMonarch", seat: isMonarch ? null : seat })}
              />
              <Chip label="Has a partner" isSelected={player.hasPartner} onPress={togglePartner} />
            </>
          )}
          <Button
            label="Custom counters"
            icon={Plus}
            variant="tonal"
            size="small"
            onPress={() => setIsCustomSheetOpen(true)}
          />
        </View>
      </ScrollView>
      {isCustomSheetOpen && (
        <CustomCountersSheet
          player={player}
          dispatch={dispatch}
          onClose={() => setIsCustomSheetOpen(false)}
        />
      )}
    </View>
  );
}
