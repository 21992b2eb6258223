import type { PlayerColor } from "@cardloft/rules/table";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../components/ui";
import { PlayerArt } from "./player-art";

interface PreviewTileProps {
  name: string;
  color: PlayerColor;
  aspectRatio: number;
  children?: ReactNode;
}

/** An upright, inert miniature of a life tile. */
export function PreviewTile({ name, color, aspectRatio, children }: PreviewTileProps) {
  return (
    <View className="flex-1 items-center justify-center overflow-hidden rounded-field px-2">
      <PlayerArt color={color} aspectRatio={aspectRatio} />
      <Text variant="bodyStrong" color="white" numberOfLines={1}>
        {name}
      </Text>
      {children}
    </View>
  );
}
