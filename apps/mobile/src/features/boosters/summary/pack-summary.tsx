import { getRarityLabel } from "@cardloft/rules/games";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { CardView, useGridCardWidth } from "../../../components/card";
import { formatCount, formatEuro } from "../../../components/format";
import { BackHeader, Panel, Screen, ScreenScrollView, Text } from "../../../components/ui";
import { PullGlow } from "../opening/glow";
import { sortBestFirst, summarizePulls, type OpenedPack, type Pull } from "../pack";
import { PullGrid } from "../pull-grid";
import { describePull } from "../pull-labels";
import { SummaryActions } from "./summary-actions";

const COLUMN_COUNT = 3;

export function PackSummary({ pack }: { pack: OpenedPack }) {
  const pulls = sortBestFirst(pack.pulls);
  const { newCount } = summarizePulls(pulls);
  return (
    <Screen
      colorScheme="dark"
      header={
        <BackHeader
          title={pack.set.name}
          subtitle={`${formatCount(pulls.length, "card")} · ${newCount} new to you`}
        />
      }
      footer={<SummaryActions pack={pack} />}
    >
      <ScreenScrollView>
        <ValuePanel pulls={pulls} />
        <Animated.View entering={FadeInDown}>
          <PullGrid pulls={pulls} columnCount={COLUMN_COUNT} initialRowCount={3} />
        </Animated.View>
        <Text variant="caption" color="subtle" className="text-center">
          Cards from virtual packs stay out of your collection’s value and set progress, unless you
          switch them on in its filters.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

/** `pulls` must be sorted best first. */
function ValuePanel({ pulls }: { pulls: Pull[] }) {
  const cardWidth = useGridCardWidth(COLUMN_COUNT);
  const [bestPull] = pulls;
  const { valueCents, unpricedCount } = summarizePulls(pulls);
  const hasPrices = unpricedCount < pulls.length;
  return (
    <Panel className="flex-row items-center gap-5 overflow-hidden p-5">
      {bestPull && (
        <View className="items-center justify-center">
          <PullGlow pull={bestPull} cardWidth={cardWidth} intensity={1} isStill />
          <View style={{ transform: [{ rotate: "-3deg" }] }}>
            <CardView
              card={bestPull.card}
              variant={bestPull.variant}
              width={cardWidth}
              accessibilityLabel={`Best pull: ${describePull(bestPull)}`}
            />
          </View>
        </View>
      )}
      <View className="flex-1 gap-3">
        {hasPrices && (
          <View accessible>
            <Text variant="captionStrong" color="subtle">
              Pack value
            </Text>
            <Text
              variant="display"
              color="premium"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatEuro(valueCents)}
            </Text>
            {unpricedCount > 0 && (
              <Text variant="caption" color="subtle">{`${unpricedCount} unpriced`}</Text>
            )}
          </View>
        )}
        {bestPull && (
          <View accessible>
            <Text variant="captionStrong" color="subtle">
              Best pull
            </Text>
            <Text variant={hasPrices ? "headline" : "heading"} numberOfLines={2}>
              {bestPull.card.faces[0].name}
            </Text>
            <Text variant="caption" color="subtle">
              {getRarityLabel(bestPull.card)}
            </Text>
          </View>
        )}
        {!hasPrices && (
          <Text variant="caption" color="subtle">
            These cards have no prices.
          </Text>
        )}
      </View>
    </Panel>
  );
}
