/** @jsxImportSource react */
import type { Card, Variant } from "@cardloft/rules/cards";
import { getGame } from "@cardloft/rules/games";
import { Image } from "expo-image";
import { memo, useDeferredValue, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../services";
import { getGradientStyle } from "../../theme";
import { CARD_INK } from "./art-palettes";
import { CARD_ASPECT_RATIO, CARD_RADIUS_RATIO, type CardSide } from "./card-layout";
import { MagicFace } from "./magic-face";
import { MINIATURE_CARD_WIDTH, MiniatureFace } from "./miniature-face";
import { PokemonFace } from "./pokemon-face";

const FACE_COMPONENTS = { magic: MagicFace, pokemon: PokemonFace };
const PLAIN_VARIANTS: readonly Variant[] = ["nonfoil", "normal"];
const FOIL_SHEEN = ["#FF3DBE2E", "#FFD00024", "#00F5B424", "#3D7BFF29", "#C83DFF2E"] as const;
const FOIL_BORDER = ["#FF9BE0", "#FFE978", "#8DFFDA", "#9CA8FF"] as const;
/** Wider cards load the full-size image. */
const GRID_IMAGE_MAXIMUM_WIDTH = 160;

export function isFoilVariant(variant: Variant | undefined): boolean {
  return variant !== undefined && !PLAIN_VARIANTS.includes(variant);
}

export interface CardPictureProps {
  card: Card;
  width: number;
  side?: CardSide;
  /** A foil variant gets a sheen. */
  variant?: Variant;
  /** Drawn over the drawn face and under the image, which it therefore never tints. */
  faceOverlay?: ReactNode;
  /** Omits the drawn face below its art, which the next card of a stack hides. */
  isCovered?: boolean;
}

function useImageUrl({ card, width, side }: CardPictureProps): string | null {
  const { apiUrl } = useServices();
  const isBack = side === "back";
  if (apiUrl === null || card.imageCount < (isBack ? 2 : 1)) {
    return null;
  }
  const size = width > GRID_IMAGE_MAXIMUM_WIDTH ? "full" : "grid";
  return `${apiUrl}/media/cards/${size}/${encodeURIComponent(card.id)}${isBack ? "-back" : ""}.jpg`;
}

/**
 * The drawn face of a card, with its image faded in above it once loaded. The image is never
 * tinted or cropped, so a foil image gets a border instead of the sheen. Not interactive.
 */
export const CardPicture = memo(function CardPicture(props: CardPictureProps) {
  const { card, width, side = "front", variant, faceOverlay, isCovered } = props;
  const Face =
    width < MINIATURE_CARD_WIDTH ? MiniatureFace : FACE_COMPONENTS[getGame(card.game).cardFace];
  const imageUrl = useImageUrl(props);
  // Deferred, so that the drawn faces of a grid appear before its image views mount.
  const deferredImageUrl = useDeferredValue(imageUrl, null);
  const [loadedImageUrl, setLoadedImageUrl] = useState<string | null>(null);
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);
  const isFoil = isFoilVariant(variant);
  const foilColors = imageUrl !== null && imageUrl === loadedImageUrl ? FOIL_BORDER : FOIL_SHEEN;
  const borderRadius = width * CARD_RADIUS_RATIO;
  const imageInset = isFoil ? Math.max(2, width * 0.015) : 0;
  return (
    <View
      aria-hidden
      style={[styles.card, { width, height: width / CARD_ASPECT_RATIO, borderRadius }]}
    >
      <Face card={card} side={side} width={width} isCovered={isCovered} />
      {isFoil && <View style={[StyleSheet.absoluteFill, getGradientStyle(foilColors)]} />}
      {faceOverlay}
      {imageUrl !== null && imageUrl === deferredImageUrl && imageUrl !== failedImageUrl && (
        <Image
          source={imageUrl}
          alt=""
          recyclingKey={imageUrl}
          contentFit="contain"
          cachePolicy="memory-disk"
          transition={150}
          onError={() => setFailedImageUrl(imageUrl)}
          onLoad={() => setLoadedImageUrl(imageUrl)}
          style={[StyleSheet.absoluteFill, { margin: imageInset, borderRadius }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ card: { overflow: "hidden", backgroundColor: CARD_INK } });
