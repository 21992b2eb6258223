import { getRarityLabel } from "@cardloft/rules/games";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { View, type LayoutChangeEvent } from "react-native";

import { CARD_ASPECT_RATIO } from "../../../components/card";
import { formatCount } from "../../../components/format";
import { BackHeader, Badge, Button, Screen, Text, useBottomPadding } from "../../../components/ui";
import { isRareOrBetter, type OpenedPack } from "../pack";
import { CardStack } from "./card-stack";
import { PullBadges, RevealProgress } from "./reveal-status";
import { SealedPack } from "./sealed-pack";
import { useReveal } from "./use-reveal";

/** Shares of the stage that a card may cover. The rest shows its glow. */
const MAXIMUM_WIDTH_SHARE = 0.78;
const MAXIMUM_HEIGHT_SHARE = 0.9;

interface PackRevealProps {
  pack: OpenedPack;
  onFinish: () => void;
}

/** Tears the wrapper and then reveals the cards one by one. */
export function PackReveal({ pack, onFinish }: PackRevealProps) {
  const { set, pulls } = pack;
  const reveal = useReveal(pack, onFinish);
  const { state, shownPull, wrapperState, advance } = reveal;
  const bottomPadding = useBottomPadding();
  const [cardWidth, setCardWidth] = useState(0);
  const measureStage = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setCardWidth(
      Math.floor(
        Math.min(
          layout.width * MAXIMUM_WIDTH_SHARE,
          layout.height * MAXIMUM_HEIGHT_SHARE * CARD_ASPECT_RATIO,
        ),
      ),
    );

  const isWrapped = wrapperState !== "removed";
  const isComplete = shownPull !== undefined && state.topIndex === pulls.length - 1;
  const cardCountText = formatCount(pulls.length, "card");
  const getActionLabel = () => {
    if (isWrapped) return "Tear it open";
    if (isComplete) return `See all ${cardCountText}`;
    return state.isFaceUp && !reveal.isLocked ? "Next card" : "Flip card";
  };
  const getHint = () => {
    if (wrapperState === "sealed") return "Swipe across the pack to tear it";
    return isWrapped || state.isFaceUp ? "" : "Swipe or tap to flip";
  };

  return (
    <Screen colorScheme="dark">
      <View className="flex-1 overflow-hidden" style={{ paddingBottom: bottomPadding }}>
        <View className="z-10">
          <BackHeader
            title={set.name}
            subtitle={isWrapped ? cardCountText : `Card ${state.topIndex + 1} of ${pulls.length}`}
          >
            {shownPull && (
              <Badge
                label={getRarityLabel(shownPull.card)}
                icon={isRareOrBetter(shownPull) ? Sparkles : undefined}
                colorRole={isRareOrBetter(shownPull) ? "premium" : "brand"}
              />
            )}
          </BackHeader>
          <RevealProgress pulls={pulls} shownCount={state.topIndex + (shownPull ? 1 : 0)} />
        </View>
        <View
          testID="reveal-stage"
          className="flex-1 items-center justify-center"
          onLayout={measureStage}
        >
          {cardWidth > 0 &&
            (isWrapped ? (
              <SealedPack
                set={set}
                cardWidth={cardWidth}
                isTorn={wrapperState === "torn"}
                onTear={advance}
                onOpened={reveal.removeWrapper}
              />
            ) : (
              <CardStack
                pulls={pulls}
                state={state}
                isFaceShown={shownPull !== undefined}
                isLocked={reveal.isLocked}
                cardWidth={cardWidth}
                onAdvance={advance}
                onFaceShown={reveal.markFaceShown}
              />
            ))}
        </View>
        <View className="h-16 justify-center px-4">
          {shownPull ? (
            <PullBadges key={state.topIndex} pull={shownPull} />
          ) : (
            <Text variant="bodyStrong" color="subtle" className="text-center">
              {getHint()}
            </Text>
          )}
        </View>
        <View className="flex-row gap-3 px-4">
          {!isComplete && <Button label="Reveal all" variant="tonal" onPress={reveal.revealAll} />}
          <Button
            label={getActionLabel()}
            icon={isComplete ? LayoutGrid : undefined}
            className="flex-1"
            onPress={advance}
          />
        </View>
      </View>
    </Screen>
  );
}
