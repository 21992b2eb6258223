import { useState } from "react";
import { Pressable, View } from "react-native";

import { TextField } from "../../../components/ui";
import { PlayerArt } from "../player-art";
import { COLOR_LABELS } from "../table-text";
import { ColorSheet } from "./color-sheet";
import { assignColor, getPlayerName, MAX_PLAYER_NAME_LENGTH, type FormPlayers } from "./setup-form";

interface PlayerFieldsProps {
  players: FormPlayers;
  playerCount: number;
  onChange: (players: FormPlayers) => void;
}

interface PlayerFieldProps {
  player: FormPlayers[number];
  position: number;
  onRename: (position: number, name: string) => void;
  onChooseColor: (position: number) => void;
}

function PlayerField({
  player: { name, color },
  position,
  onRename,
  onChooseColor,
}: PlayerFieldProps) {
  return (
    <View className="flex-row items-end gap-3">
      <Pressable
        role="button"
        aria-label={`Colour for ${getPlayerName(name, position)}: ${COLOR_LABELS[color]}`}
        onPress={() => onChooseColor(position)}
        className="h-12 w-16 overflow-hidden rounded-field active:opacity-70"
      >
        <PlayerArt color={color} />
      </Pressable>
      <View className="flex-1">
        <TextField
          label={`Player ${position + 1}`}
          placeholder="Name (optional)"
          value={name}
          onChangeText={(newName) => onRename(position, newName)}
          maxLength={MAX_PLAYER_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      </View>
    </View>
  );
}

/** A colour button and a name field for each of the first `playerCount` players. */
export function PlayerFields({ players, playerCount, onChange }: PlayerFieldsProps) {
  const [colorSheetPosition, setColorSheetPosition] = useState(-1);
  const colorSheetPlayer = players[colorSheetPosition];
  const closeColorSheet = () => setColorSheetPosition(-1);
  const renamePlayer = (position: number, name: string) =>
    onChange(players.map((player, index) => (index === position ? { ...player, name } : player)));

  return (
    <>
      {players.slice(0, playerCount).map((player, position) => (
        <PlayerField
          key={position}
          player={player}
          position={position}
          onRename={renamePlayer}
          onChooseColor={setColorSheetPosition}
        />
      ))}
      {colorSheetPlayer && (
        <ColorSheet
          playerName={getPlayerName(colorSheetPlayer.name, colorSheetPosition)}
          selectedColor={colorSheetPlayer.color}
          onSelect={(color) => {
            onChange(assignColor(players, colorSheetPosition, color));
            closeColorSheet();
          }}
          onClose={closeColorSheet}
        />
      )}
    </>
  );
}
