import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { View } from "react-native";

import { CARD_ASPECT_RATIO } from "../../../components/card";
import { formatCount } from "../../../components/format";
import {
  BackHeader,
  Button,
  Screen,
  Text,
  useBottomPadding,
  useMeasuredSize,
} from "../../../components/ui";
import type { OpenedPack } from "../pack";
import { CardStack } from "./card-stack";
import { PullBadges, RevealProgress } from "./reveal-status";
import { SealedPack } from "./sealed-pack";
import { useReveal } from "./use-reveal";

/** Shares of the stage that a card may cover. The rest shows its glow. */
const MAXIMUM_WIDTH_SHARE = 0.78;
const MAXIMUM_HEIGHT_SHARE = 0.9;

function getCardWidth({ width, height }: { width: number; height: number }): number {
  return Math.floor(
    Math.min(width * MAXIMUM_WIDTH_SHARE, height * MAXIMUM_HEIGHT_SHARE * CARD_ASPECT_RATIO),
  );
}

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
  const [stageSize, stageProps] = useMeasuredSize();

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
          />
          <RevealProgress pulls={pulls} shownCount={state.topIndex + (shownPull ? 1 : 0)} />
        </View>
        <View testID="reveal-stage" className="flex-1 items-center justify-center" {...stageProps}>
          {stageSize &&
            (isWrapped ? (
              <SealedPack
                set={set}
                cardWidth={getCardWidth(stageSize)}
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
                cardWidth={getCardWidth(stageSize)}
                onAdvance={advance}
                onFaceShown={reveal.markFaceShown}
              />
            ))}
        </View>
        <View className="h-[72px] justify-center px-4">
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
