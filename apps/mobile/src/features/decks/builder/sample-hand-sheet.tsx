import { isLand } from "@cardloft/rules/cards";
import {
  dealSampleHand,
  drawCard,
  expandCardCounts,
  getZoneEntries,
  isAvailableEntry,
  OPENING_HAND_SIZE,
  putCardOnBottom,
  takeMulligan,
  type SampleHand,
} from "@cardloft/rules/deck";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import Hand from "lucide-react-native/icons/hand";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CardView, useGridCardWidth } from "../../../components/card";
import { formatCount } from "../../../components/format";
import { Banner, Button, EmptyState, IconButton, Sheet, SheetList } from "../../../components/ui";
import { useHaptics, useServices } from "../../../services";
import type { DeckEditor } from "./deck-editor";

const COLUMN_COUNT = 3;

function describeHand({ hand, library }: SampleHand): string {
  const landCount = hand.filter(isLand).length;
  return `${hand.length} in hand · ${formatCount(landCount, "land")} · ${library.length} in library`;
}

export function SampleHandSheet({ editor }: { editor: DeckEditor }) {
  const { random } = useServices();
  const playHaptic = useHaptics();
  const entries = useStore(editor, ({ deck }) => deck.entries);
  const { closeSheet } = editor.getState();
  const dealHand = () =>
    dealSampleHand(
      expandCardCounts(getZoneEntries(entries, "main").filter(isAvailableEntry)),
      random,
    );
  const [state, setState] = useState(dealHand);
  const cardWidth = useGridCardWidth(COLUMN_COUNT);
  const { hand, library, mulliganCount, pendingBottomCount } = state;

  if (hand.length + library.length < OPENING_HAND_SIZE) {
    return (
      <Sheet isOpen onClose={closeSheet} title="Sample hand">
        <EmptyState
          icon={Hand}
          title="Not enough cards"
          message="Put at least seven cards in your main deck to draw a hand."
        />
      </Sheet>
    );
  }

  const updateHand = (update: (currentState: SampleHand) => SampleHand) => {
    playHaptic("selection");
    setState(update(state));
  };
  const hasDrawn = hand.length > OPENING_HAND_SIZE - mulliganCount + pendingBottomCount;
  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      size="full"
      title="Sample hand"
      subtitle={describeHand(state)}
      headerActions={
        <IconButton icon={RotateCcw} label="New hand" onPress={() => updateHand(dealHand)} />
      }
      footer={
        <>
          {pendingBottomCount > 0 && (
            <Banner
              icon={ArrowDownToLine}
              message={`To keep, tap ${formatCount(pendingBottomCount, "card")} to put on the bottom.`}
            />
          )}
          <View className="flex-row gap-3">
            <Button
              label="Mulligan"
              variant="tonal"
              className="flex-1"
              isDisabled={hasDrawn || mulliganCount >= OPENING_HAND_SIZE - 1}
              onPress={() => updateHand((currentState) => takeMulligan(currentState, random))}
            />
            <Button
              label="Draw"
              className="flex-1"
              isDisabled={pendingBottomCount > 0 || library.length === 0}
              onPress={() => updateHand(drawCard)}
            />
          </View>
        </>
      }
    >
      <SheetList
        data={hand.map((card, handIndex) => ({ card, handIndex })).reverse()}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ handIndex }) => String(handIndex)}
        renderItem={({ item: { card, handIndex } }) => (
          <View className="items-center pb-2">
            <CardView
              card={card}
              width={cardWidth}
              accessibilityLabel={
                pendingBottomCount > 0 ? `Put ${card.name} on the bottom` : card.name
              }
              onPress={
                pendingBottomCount > 0
                  ? () => updateHand((currentState) => putCardOnBottom(currentState, handIndex))
                  : undefined
              }
            />
          </View>
        )}
      />
    </Sheet>
  );
}
