import type { Card } from "@cardloft/rules/cards";
import { getPassDirection, PACK_SIZE, type SeatView } from "@cardloft/rules/draft";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { View } from "react-native";

import { BackHeader, Badge, Button, Screen, StepProgress, Text } from "../../../components/ui";
import { useHaptics } from "../../../services";
import type { PickingSession, PickRequest } from "../draft-session";
import { formatPickPosition } from "../labels";
import { PackGrid } from "./pack-grid";
import { PoolBar } from "./pool-bar";
import { useLeaveConfirmation } from "./use-leave-confirmation";

function describePackOrigin({ seats, view }: PickingSession): string {
  const passer = seats.find((seat) => seat.seatNo === view.passerSeatNo);
  const side = getPassDirection(view.packNo) === "left" ? "right" : "left";
  return passer ? `From ${passer.name}, on your ${side}` : "You opened this pack";
}

/** The selection belongs to one pick, so the next pack starts without one. */
function useSelectedCard({ pool }: SeatView) {
  const [selection, setSelection] = useState<{ pickIndex: number; card: Card } | null>(null);
  return {
    selectedCard: selection?.pickIndex === pool.length ? selection.card : null,
    selectCard: (card: Card) => setSelection({ pickIndex: pool.length, card }),
  };
}

interface PickScreenProps {
  session: PickingSession;
  /** May be called more than once for a position; the receiver applies only the first request. */
  onPick: (request: PickRequest) => void;
}

export function PickScreen({ session, onPick }: PickScreenProps) {
  const { view } = session;
  const { selectedCard, selectCard } = useSelectedCard(view);
  const playHaptic = useHaptics();
  const direction = getPassDirection(view.packNo);
  useLeaveConfirmation();

  function confirmPick() {
    if (selectedCard) {
      playHaptic("light");
      onPick({ packNo: view.packNo, pickNo: view.pickNo, cardId: selectedCard.id });
    }
  }

  return (
    <Screen
      header={
        <BackHeader title={formatPickPosition(view)} subtitle={session.setName}>
          <Badge
            label={`Pass ${direction}`}
            icon={direction === "left" ? ArrowLeft : ArrowRight}
            colorRole="informative"
          />
        </BackHeader>
      }
      footer={
        <>
          <PoolBar pool={view.pool} />
          <Button
            label={selectedCard ? `Confirm ${selectedCard.faces[0].name}` : "Confirm"}
            icon={Check}
            isDisabled={selectedCard === null}
            onPress={confirmPick}
          />
        </>
      }
    >
      <View className="gap-1.5 px-4">
        <StepProgress stepCount={PACK_SIZE} currentIndex={view.pickNo - 1} />
        <View className="flex-row justify-between gap-2">
          <Text variant="label" color="subtle" className="shrink">
            {describePackOrigin(session)}
          </Text>
          <Text variant="label" color="subtle">
            {selectedCard ? "Tap again to read" : "Hold a card to read"}
          </Text>
        </View>
      </View>
      <PackGrid
        key={view.pool.length}
        view={view}
        selectedCard={selectedCard}
        onSelect={(card) => {
          playHaptic("selection");
          selectCard(card);
        }}
      />
    </Screen>
  );
}
