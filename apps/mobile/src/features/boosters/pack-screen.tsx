import { router, Stack, useLocalSearchParams } from "expo-router";
import PackageOpen from "lucide-react-native/icons/package-open";
import { useState } from "react";

import { BackHeader, Button, EmptyState, QueryState, Screen } from "../../components/ui";
import { PALETTES } from "../../theme";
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
  return isRevealed ? (
    <PackSummary pack={pack} />
  ) : (
    <PackReveal pack={pack} onFinish={() => setIsRevealed(true)} />
  );
}
