import {
  getCounterKey,
  getCounterValue,
  LETHAL_COMMANDER_DAMAGE,
  listPlayerCommanders,
  type CommanderId,
  type TablePlayer,
  type TableSession,
} from "@cardloft/rules/table";
import { Pressable, View } from "react-native";

import { Text } from "../../../components/ui";
import { PlayerAvatar } from "../player-art";
import { getCommanderLabel } from "../table-text";

/** One cell of the matrix: the damage that `commander` has dealt to the player at `seat`. */
export interface DamageCell {
  commander: CommanderId;
  seat: number;
}

function getCellKey({ commander, seat }: DamageCell): string {
  return `${getCounterKey({ kind: "commanderDamage", commander })}:${seat}`;
}

function MatrixHeading({ player, label }: { player: TablePlayer; label: string }) {
  return (
    <View aria-hidden className="flex-1 items-center px-0.5">
      <PlayerAvatar name={player.name} color={player.color} />
      <Text
        variant="tiny"
        color="subtle"
        numberOfLines={1}
        allowFontScaling={false}
        className="max-w-full"
      >
        {label}
      </Text>
    </View>
  );
}

interface DamageMatrixProps {
  session: TableSession;
  selectedCell: DamageCell;
  onSelect: (cell: DamageCell) => void;
}

interface DamageButtonProps {
  label: string;
  damage: number;
  isOwnCommander: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DamageButton({ label, damage, isOwnCommander, isSelected, onPress }: DamageButtonProps) {
  const isLethal = damage >= LETHAL_COMMANDER_DAMAGE;
  const opponentBackground = isOwnCommander ? "bg-transparent" : "bg-panel";
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-1 p-0.5 active:opacity-70"
    >
      <View
        className={`grow items-center justify-center rounded-thumbnail border-2 ${isSelected ? "border-brand" : "border-transparent"} ${isLethal ? "bg-negative-container" : opponentBackground}`}
      >
        <Text
          variant={damage > 0 ? "headline" : "body"}
          color={damage > 0 ? "foreground" : "subtle"}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {damage}
        </Text>
      </View>
    </Pressable>
  );
}

/** A row for each commander and a column for each player it can hit. */
export function DamageMatrix({ session, selectedCell, onSelect }: DamageMatrixProps) {
  function renderCell(commander: CommanderId, player: TablePlayer) {
    const cell = { commander, seat: player.seat };
    const damage = getCounterValue(player, { kind: "commanderDamage", commander });
    return (
      <DamageButton
        key={player.seat}
        label={`${getCommanderLabel(session, commander)} dealt ${damage} to ${player.name}`}
        damage={damage}
        isOwnCommander={commander.seat === player.seat}
        isSelected={getCellKey(cell) === getCellKey(selectedCell)}
        onPress={() => onSelect(cell)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Damage dealt by each commander">
      <View className="flex-row items-center pb-1">
        <View aria-hidden className="flex-1 px-0.5">
          <Text variant="tiny" color="subtle" className="text-center">
            From / to
          </Text>
        </View>
        {session.players.map((player) => (
          <MatrixHeading key={player.seat} player={player} label={player.name} />
        ))}
      </View>
      {session.players.flatMap((owner) =>
        listPlayerCommanders(owner).map((commander) => (
          <View key={`${owner.seat}:${commander.commanderIndex}`} className="flex-row py-0.5">
            <MatrixHeading
              player={owner}
              label={commander.commanderIndex === 0 ? owner.name : "Partner"}
            />
            {session.players.map((player) => renderCell(commander, player))}
          </View>
        )),
      )}
    </View>
  );
}
