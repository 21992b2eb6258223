import type { PlayerColor } from "@cardloft/rules/table";
import Palette from "lucide-react-native/icons/palette";
import { TextInput, View, type TextStyle } from "react-native";

import { IconButton, MAX_FONT_SCALE, Text, TEXT_STYLES } from "../../../components/ui";
import { PlayerArt } from "../player-art";
import { COLOR_LABELS } from "../table-text";
import { getDefaultPlayerName, getPlayerName, MAX_PLAYER_NAME_LENGTH } from "./setup-form";

const INPUT_STYLE: TextStyle = {
  fontFamily: TEXT_STYLES.bodyStrong.fontFamily,
  fontSize: TEXT_STYLES.bodyStrong.fontSize,
  color: "#FFFFFF",
  backgroundColor: "#00000066",
  height: 44,
  margin: 6,
  paddingHorizontal: 12,
  borderRadius: 12,
};

interface SeatFieldProps {
  position: number;
  name: string;
  color: PlayerColor;
  onRename: (name: string) => void;
  onChooseColor: () => void;
}

/** A player's tile in the setup, which holds their name field and colour button. */
export function SeatField({ position, name, color, onRename, onChooseColor }: SeatFieldProps) {
  const label = getDefaultPlayerName(position);
  return (
    <View className="flex-1 justify-between overflow-hidden rounded-field">
      <PlayerArt color={color} aspectRatio={2} />
      <View className="flex-row items-center pl-3.5">
        <Text aria-hidden variant="headline" color="white" numberOfLines={1} className="flex-1">
          {label}
        </Text>
        <IconButton
          icon={Palette}
          label={`Colour for ${getPlayerName(name, position)}: ${COLOR_LABELS[color]}`}
          variant="plain"
          color="white"
          onPress={onChooseColor}
        />
      </View>
      <View>
        <TextInput
          aria-label={label}
          placeholder="Add a name"
          placeholderTextColor="#FFFFFFB8"
          selectionColor="#FFFFFF99"
          value={name}
          onChangeText={onRename}
          maxLength={MAX_PLAYER_NAME_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          style={INPUT_STYLE}
        />
      </View>
    </View>
  );
}
