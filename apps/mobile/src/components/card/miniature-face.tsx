/** @jsxImportSource react */
import { StyleSheet, View } from "react-native";

import { CARD_INK, getCardPalette } from "./art-palettes";
import { CardArt } from "./card-art";
import { getSideFaces } from "./card-layout";
import type { DrawnFaceProps } from "./magic-face";

/** Below this width, in points, printed text is illegible. */
export const MINIATURE_CARD_WIDTH = 60;

/** A card of any game as its frame, art and an empty text box. Fills its parent. */
export function MiniatureFace({ card, side }: DrawnFaceProps) {
  const [face] = getSideFaces(card, side);
  const palette = getCardPalette(card, face);
  return (
    <View style={[styles.frame, { backgroundColor: palette.frame[1] }]}>
      <View style={styles.art}>
        <CardArt seed={face.name} palette={palette} aspectRatio={1} />
      </View>
      <View style={[styles.textBox, { backgroundColor: palette.textBox }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, padding: 1.5, gap: 1.5, borderWidth: 1.5, borderColor: CARD_INK },
  art: { flex: 2, borderRadius: 1, overflow: "hidden" },
  textBox: { flex: 1, borderRadius: 1 },
});
