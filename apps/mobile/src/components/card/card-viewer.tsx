import type { Card, Variant } from "@cardloft/rules/cards";
import { getRarityLabel } from "@cardloft/rules/games";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { ThemeScope } from "../../theme";
import { Button, Text } from "../ui";
import { getCardPalette } from "./art-palettes";
import {
  CARD_ASPECT_RATIO,
  CARD_RADIUS_RATIO,
  getSideFaces,
  hasBackSide,
  type CardSide,
} from "./card-layout";
import { CardPicture } from "./card-picture";

interface ViewedCard {
  card: Card;
  variant?: Variant;
}

const useCardViewerStore = create<{ viewedCard: ViewedCard | null }>(() => ({ viewedCard: null }));

/** Shows `card` full size above everything else. */
export function openCardViewer(card: Card, variant?: Variant): void {
  useCardViewerStore.setState({ viewedCard: { card, variant } });
}

function closeCardViewer(): void {
  useCardViewerStore.setState({ viewedCard: null });
}

/** Renders the card viewer. Mounted once, by the root layout. */
export function CardViewerHost() {
  const viewedCard = useCardViewerStore((state) => state.viewedCard);
  return viewedCard && <CardViewer {...viewedCard} />;
}

const HORIZONTAL_MARGIN = 20;
/** Height of the caption, the buttons and their margins. */
const CONTROLS_HEIGHT = 150;

function describeSide(card: Card, side: CardSide): string {
  return getSideFaces(card, side)
    .flatMap((face) => [
      face.name,
      face.manaCost,
      face.typeLine,
      face.rulesText,
      face.hitPoints && `${face.hitPoints} HP`,
      ...(face.attacks ?? []).flatMap((attack) => [attack.name, attack.damage, attack.text]),
      face.power && `${face.power}/${face.toughness}`,
    ])
    .filter(Boolean)
    .join(". ");
}

function CardViewer({ card, variant }: ViewedCard) {
  const [side, setSide] = useState<CardSide>("front");
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(
    window.width - 2 * HORIZONTAL_MARGIN,
    (window.height - top - bottom - CONTROLS_HEIGHT) * CARD_ASPECT_RATIO,
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={card.name}
      onRequestClose={closeCardViewer}
    >
      <ThemeScope colorScheme="dark">
        <View
          className="flex-1 items-center justify-center gap-4 bg-background"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={closeCardViewer}
          />
          <View
            accessible
            role="img"
            aria-label={describeSide(card, side)}
            style={{
              pointerEvents: "none",
              borderRadius: width * CARD_RADIUS_RATIO,
              boxShadow: `0 0 48px ${getCardPalette(card).frame[0]}66`,
            }}
          >
            <CardPicture card={card} side={side} variant={variant} width={width} />
          </View>
          <Text variant="caption" color="subtle" numberOfLines={2} className="px-5 text-center">
            {`${card.setName} · No. ${card.collectorNo} · ${getRarityLabel(card)}`}
          </Text>
          <View className="flex-row gap-3" style={{ width }}>
            {hasBackSide(card) && (
              <Button
                label="Flip"
                icon={RefreshCw}
                className="flex-1"
                onPress={() => setSide(side === "front" ? "back" : "front")}
              />
            )}
            <Button label="Close" variant="tonal" className="flex-1" onPress={closeCardViewer} />
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
