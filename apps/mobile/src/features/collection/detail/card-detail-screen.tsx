import { getGame } from "@cardloft/rules/games";
import { Stack, useLocalSearchParams } from "expo-router";

import { BackHeader, navigateBack, QueryState, Screen } from "../../../components/ui";
import { useCard } from "../../../database";
import { ComingSoon } from "../../access";
import { useIsGameAvailable } from "../../games";
import { CardDetailSheet } from "./card-detail-sheet";

/** Card Detail as a route, for links. */
export function CardDetailScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const isGameAvailable = useIsGameAvailable();
  return (
    <Screen header={<BackHeader title="Card" />}>
      <Stack.Screen options={{ animation: "fade" }} />
      <QueryState query={useCard(cardId)} subject="the card">
        {(card) =>
          card && !isGameAvailable(getGame(card.game)) ? (
            <ComingSoon featureName={getGame(card.game).name} />
          ) : (
            <CardDetailSheet cardId={cardId} onClose={navigateBack} />
          )
        }
      </QueryState>
    </Screen>
  );
}
