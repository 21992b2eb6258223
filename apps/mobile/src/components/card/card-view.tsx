import type { Card } from "@cardloft/rules/cards";
import { Pressable, useWindowDimensions, View } from "react-native";

import { GUTTER, usePalette } from "../../theme";
import { getCardPalette } from "./art-palettes";
import { ArtThumbnail } from "./card-art";
import { CARD_RADIUS_RATIO } from "./card-layout";
import { CardPicture, type CardPictureProps } from "./card-picture";
import { openCardViewer } from "./card-viewer";

interface CardViewProps extends CardPictureProps {
  /** Defaults to opening the card full size, which a long press always does. */
  onPress?: () => void;
  onPressIn?: () => void;
  /** Makes the card one option of a group, and draws a ring around it when true. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

const RING_WIDTH = 3;
const RING_OFFSET = 4;

/** A pressable card. */
export function CardView({
  onPress,
  onPressIn,
  isSelected,
  accessibilityLabel,
  ...pictureProps
}: CardViewProps) {
  const { card, variant, width } = pictureProps;
  const ringColor = usePalette().premium.gradient[1];
  const openFullSize = () => openCardViewer(card, variant);
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel ?? card.name}
      aria-checked={isSelected}
      accessibilityActions={[{ name: "longpress", label: "Read card" }]}
      onAccessibilityAction={openFullSize}
      onPress={onPress ?? openFullSize}
      onPressIn={onPressIn}
      onLongPress={openFullSize}
      delayLongPress={350}
      className="active:opacity-80"
    >
      <CardPicture {...pictureProps} />
      {isSelected && (
        <View
          style={{
            position: "absolute",
            inset: -RING_OFFSET,
            borderWidth: RING_WIDTH,
            borderColor: ringColor,
            borderRadius: width * CARD_RADIUS_RATIO + RING_OFFSET,
            boxShadow: `0 0 12px ${ringColor}99`,
          }}
        />
      )}
    </Pressable>
  );
}

interface CardThumbnailProps {
  card: Card;
  width?: number;
  height?: number;
}

/** The drawn art of a card, for list rows and covers. */
export function CardThumbnail({ card, width, height }: CardThumbnailProps) {
  return (
    <ArtThumbnail
      seed={card.faces[0].name}
      palette={getCardPalette(card)}
      width={width}
      height={height}
    />
  );
}

/** Space between the cards of a grid, in points. */
export const CARD_GRID_GAP = 8;

/** Returns the card width at which `columnCount` cards fill the screen between its gutters. */
export function useGridCardWidth(columnCount = 3): number {
  const contentWidth = useWindowDimensions().width - 2 * GUTTER;
  return Math.floor((contentWidth - (columnCount - 1) * CARD_GRID_GAP) / columnCount);
}
