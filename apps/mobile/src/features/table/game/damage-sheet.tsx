import {
  getCounterValue,
  LETHAL_COMMANDER_DAMAGE,
  listPlayerCommanders,
  type CommanderId,
  type TableSession,
} from "@cardloft/rules/table";
import { View } from "react-native";
import { useStore } from "zustand";

import { ListPanel, Sheet, Text } from "../../../components/ui";
import { PlayerAvatar } from "../player-art";
import { getCommanderLabel } from "../table-text";
import type { GameSheetProps } from "./sheet-props";

function DamageRow({ session, commander }: { session: TableSession; commander: CommanderId }) {
  const commanderLabel = getCommanderLabel(session, commander);
  return (
    <View className="min-h-11 flex-row items-center">
      <Text variant="captionStrong" numberOfLines={2} className="w-20">
        {commanderLabel}
      </Text>
      {session.players.map((player) => {
        const damage = getCounterValue(player, { kind: "commanderDamage", commander });
        const isLethal = damage >= LETHAL_COMMANDER_DAMAGE;
        return (
          <View
            key={player.seat}
            className={`flex-1 items-center rounded-thumbnail py-1 ${isLethal ? "bg-negative-container" : "bg-transparent"}`}
          >
            <Text
              aria-label={`${commanderLabel} dealt ${damage} to ${player.name}`}
              variant={damage > 0 ? "headline" : "body"}
              color={damage > 0 ? "foreground" : "subtle"}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {damage}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** The damage matrix: a row for each commander and a column for each player it can hit. */
export function DamageSheet({ gameStore, onClose }: GameSheetProps) {
  const session = useStore(gameStore, (state) => state.session);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Commander damage"
      subtitle="To change it, tap the crossed swords on the tile of the player who was hit."
    >
      <ListPanel>
        <View aria-hidden className="min-h-12 flex-row items-center">
          <Text variant="label" color="subtle" className="w-20">
            From / to
          </Text>
          {session.players.map(({ seat, name, color }) => (
            <View key={seat} className="flex-1 items-center">
              <PlayerAvatar name={name} color={color} />
            </View>
          ))}
        </View>
        {session.players.flatMap(listPlayerCommanders).map((commander) => (
          <DamageRow
            key={`${commander.seat}:${commander.commanderIndex}`}
            session={session}
            commander={commander}
          />
        ))}
      </ListPanel>
    </Sheet>
  );
}
