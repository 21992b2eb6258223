import { Stack, useLocalSearchParams } from "expo-router";

import { navigateBack, Screen } from "../../../components/ui";
import { CardDetailSheet } from "./card-detail-sheet";

/** Card Detail as a route, for links. */
export function CardDetailScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return (
    <Screen>
      <Stack.Screen options={{ animation: "fade" }} />
      <CardDetailSheet cardId={cardId} onClose={navigateBack} />
    </Screen>
  );
}
