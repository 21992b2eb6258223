import type { Card } from "@cardloft/rules/cards";
import { getPassDirection, PACK_SIZE, type SeatView } from "@cardloft/rules/draft";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { View } from "react-native";

import { openCardViewer } from "../../../components/card";
import {
  BackHeader,
  Badge,
  Button,
  Icon,
  Screen,
  StepProgress,
  Text,
} from "../../../components/ui";
import { useHaptics } from "../../../services";
import type { PickingSession, PickRequest } from "../draft-session";
import { formatPickPosition } from "../labels";
import { useLeaveConfirmation } from "../use-leave-confirmation";
import { Countdown } from "./countdown";
import { getLeaveRequest } from "./leave-requests";
import { OnlineStatus } from "./online-status";
import { PackGrid } from "./pack-grid";
import { PoolBar } from "./pool-bar";

const DIRECTION_LABELS = { left: "Left", right: "Right" };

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

/** Replaces Confirm, at the same height, until the next pack arrives. */
function ConfirmedPick({ card }: { card: Card }) {
  return (
    <View className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-full bg-positive-container px-5">
      <Icon icon={Check} color="positive" />
      <Text variant="headline" color="positive" numberOfLines={1} className="shrink">
        Picked {card.faces[0].name}
      </Text>
    </View>
  );
}

interface PickScreenProps {
  session: PickingSession;
  /** May be called more than once for a position; the receiver applies only the first request. */
  onPick: (request: PickRequest) => void;
}

export function PickScreen({ session, onPick }: PickScreenProps) {
  const { view, onlineRound } = session;
  const { selectedCard, selectCard } = useSelectedCard(view);
  const confirmedCard = view.pack.find((card) => card.id === onlineRound?.confirmedCardId);
  const playHaptic = useHaptics();
  const direction = getPassDirection(view.packNo);
  useLeaveConfirmation(getLeaveRequest(session));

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
            label={onlineRound ? DIRECTION_LABELS[direction] : `Pass ${direction}`}
            icon={direction === "left" ? ArrowLeft : ArrowRight}
            colorRole="informative"
          />
          {onlineRound && (
            <Countdown deadline={onlineRound.deadline} isUrgencyEnabled={!confirmedCard} />
          )}
        </BackHeader>
      }
      footer={
        <>
          <PoolBar pool={view.pool} automaticPickIndexes={session.automaticPickIndexes} />
          {confirmedCard ? (
            <ConfirmedPick card={confirmedCard} />
          ) : (
            <Button
              label={selectedCard ? `Confirm ${selectedCard.faces[0].name}` : "Confirm"}
              icon={Check}
              isDisabled={selectedCard === null}
              onPress={confirmPick}
            />
          )}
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
        {onlineRound && <OnlineStatus session={session} round={onlineRound} />}
      </View>
      <PackGrid
        key={view.pool.length}
        view={view}
        selectedCard={confirmedCard ?? selectedCard}
        onSelect={(card) => {
          if (confirmedCard) {
            openCardViewer(card);
            return;
          }
          playHaptic("selection");
          selectCard(card);
        }}
      />
    </Screen>
  );
}
