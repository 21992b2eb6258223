import { getGame } from "@cardloft/rules/games";
import { router, Stack, useLocalSearchParams } from "expo-router";
import PackageOpen from "lucide-react-native/icons/package-open";
import { useState } from "react";

import { BackHeader, Button, EmptyState, QueryState, Screen } from "../../components/ui";
import { PALETTES } from "../../theme";
import { ComingSoon } from "../access";
import { useIsGameAvailable } from "../games";
import { usePack } from "./hooks";
import { PackReveal } from "./opening/pack-reveal";
import type { OpenedPack } from "./pack";
import { PackSummary } from "./summary/pack-summary";

/** The back swipe is off because it would compete with the swipes that tear and flip. */
const SCREEN_OPTIONS = {
  animation: "fade",
  gestureEnabled: false,
  contentStyle: { backgroundColor: PALETTES.dark.background },
} as const;

export function PackScreen() {
  const { packId } = useLocalSearchParams<{ packId: string }>();
  const packQuery = usePack(packId);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {packQuery.data ? (
        <PackOpening key={packId} pack={packQuery.data} />
      ) : (
        <Screen colorScheme="dark" header={<BackHeader title="Booster" />}>
          <QueryState query={packQuery} subject="your pack">
            {() => (
              <EmptyState
                icon={PackageOpen}
                title="Pack not found"
                message="It was opened on another device, or its set is no longer in your card data."
              >
                <Button label="Choose a pack" onPress={() => router.dismissTo("/boosters")} />
              </EmptyState>
            )}
          </QueryState>
        </Screen>
      )}
    </>
  );
}

function PackOpening({ pack }: { pack: OpenedPack }) {
  const [isRevealed, setIsRevealed] = useState(pack.revealedCount >= pack.pulls.length);
  const isGameAvailable = useIsGameAvailable();
  const game = getGame(pack.set.game);
  if (!isGameAvailable(game)) {
    return (
      <Screen colorScheme="dark" header={<BackHeader title={pack.set.name} />}>
        <ComingSoon featureName={game.name} />
      </Screen>
    );
  }
  return isRevealed ? (
    <PackSummary pack={pack} />
  ) : (
    <PackReveal pack={pack} onFinish={() => setIsRevealed(true)} />
  );
}
