import type { Card } from "@cardloft/rules/cards";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CardThumbnail, ManaCost, openCardViewer } from "../../components/card";
import { ListItem, Text } from "../../components/ui";
import type { ContentColor } from "../../theme";
import { useIsNarrowScreen } from "./use-is-narrow-screen";

/** On a narrow screen, the art shrinks to leave room for a name beside a stepper. */
const NARROW_THUMBNAIL_WIDTH = 40;

interface CardRowProps {
  card: Card;
  /** Follows the mana cost. Defaults to the type line. */
  note?: string;
  noteColor?: ContentColor;
  /** Defaults to opening the card full size, which a long press always does. */
  onPress?: () => void;
  trailing?: ReactNode;
}

/** A card in a list: its art, name, mana cost and one note. */
export function CardRow({ card, note, noteColor = "subtle", onPress, trailing }: CardRowProps) {
  const isNarrow = useIsNarrowScreen();
  const [frontFace] = card.faces;
  const openFullSize = () => openCardViewer(card);
  return (
    <ListItem
      title={card.name}
      leading={<CardThumbnail card={card} width={isNarrow ? NARROW_THUMBNAIL_WIDTH : undefined} />}
      subtitle={
        <View className="flex-row items-center gap-1.5 overflow-hidden">
          <ManaCost manaCost={frontFace.manaCost} size={16} />
          <Text variant="caption" color={noteColor} numberOfLines={1} className="shrink">
            {note ?? frontFace.typeLine}
          </Text>
        </View>
      }
      trailing={trailing}
      hasChevron={false}
      onPress={onPress ?? openFullSize}
      onLongPress={openFullSize}
    />
  );
}
