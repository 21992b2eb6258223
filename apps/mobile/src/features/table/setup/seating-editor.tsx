import { useState } from "react";
import { View } from "react-native";

import { SeatGrid } from "../seat-grid";
import { countSeatRows, type TileSlot } from "../seat-layouts";
import { ColorSheet } from "./color-sheet";
import { SeatField } from "./seat-field";
import { assignColor, getPlayerName, type FormPlayers } from "./setup-form";

/** In points, including the gap between rows. */
const ROW_HEIGHT = 108;
const NO_POSITION = -1;

interface SeatingEditorProps {
  players: FormPlayers;
  playerCount: number;
  onChange: (players: FormPlayers) => void;
}

/** The first `playerCount` players, arranged as their tiles will be in the game. */
export function SeatingEditor({ players, playerCount, onChange }: SeatingEditorProps) {
  const [colorSheetPosition, setColorSheetPosition] = useState(NO_POSITION);
  const colorSheetPlayer = players[colorSheetPosition];
  const closeColorSheet = () => setColorSheetPosition(NO_POSITION);
  const renamePlayer = (position: number, name: string) =>
    onChange(players.map((player, index) => (index === position ? { ...player, name } : player)));

  function renderTile({ position }: TileSlot) {
    const player = players[position];
    return (
      player && (
        <SeatField
          {...player}
          position={position}
          onRename={(name) => renamePlayer(position, name)}
          onChooseColor={() => setColorSheetPosition(position)}
        />
      )
    );
  }

  return (
    <View style={{ height: countSeatRows(playerCount) * ROW_HEIGHT }}>
      <SeatGrid playerCount={playerCount} hasEqualRows renderTile={renderTile} />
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
    </View>
  );
}
