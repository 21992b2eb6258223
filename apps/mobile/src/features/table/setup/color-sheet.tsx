import { PLAYER_COLORS, type PlayerColor } from "@cardloft/rules/table";
import { Pressable, View } from "react-native";

import { Sheet, Text } from "../../../components/ui";
import { PlayerArt } from "../player-art";
import { COLOR_LABELS } from "../table-text";

interface ColorSheetProps {
  playerName: string;
  selectedColor: PlayerColor;
  onSelect: (color: PlayerColor) => void;
  onClose: () => void;
}

export function ColorSheet({ playerName, selectedColor, onSelect, onClose }: ColorSheetProps) {
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Colour for ${playerName}`}
      subtitle="Pick another player’s colour to swap with them."
    >
      <View role="radiogroup" aria-label="Colour" className="flex-row flex-wrap justify-center">
        {PLAYER_COLORS.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            className={`w-1/4 gap-1 rounded-field border-2 p-1 active:opacity-70 ${color === selectedColor ? "border-brand" : "border-transparent"}`}
          >
            <View className="aspect-square overflow-hidden rounded-thumbnail">
              <PlayerArt color={color} aspectRatio={1} />
            </View>
            <Text variant="captionStrong" className="text-center">
              {COLOR_LABELS[color]}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
