/** @jsxImportSource react */
import { StyleSheet } from "react-native";

import { getCardPalette } from "./art-palettes";
import { CardArt } from "./card-art";
import { CARD_ASPECT_RATIO, getSideFaces } from "./card-layout";
import type { DrawnFaceProps } from "./magic-face";

/** Below this width, in points, printed text is illegible. */
export const MINIATURE_CARD_WIDTH = 60;

/** A card of any game as its art within its frame colour. Fills its parent. */
export function MiniatureFace({ card, side }: DrawnFaceProps) {
  const [face] = getSideFaces(card, side);
  const palette = getCardPalette(card, face);
  return (
    <CardArt
      seed={face.name}
      palette={palette}
      aspectRatio={CARD_ASPECT_RATIO}
      hasStars={false}
      isDeferred
      style={[styles.frame, { borderColor: palette.frame[1] }]}
    />
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, borderWidth: 3 } });
