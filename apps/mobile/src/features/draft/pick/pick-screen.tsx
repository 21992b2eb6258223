import type { Card } from "@cardloft/rules/cards";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { View } from "react-native";

import { BackHeader, Button, Icon, Screen, Text } from "../../../components/ui";
import { useHaptics } from "../../../services";
import type { PickingSession, PickRequest } from "../draft-session";
import { formatPickPosition } from "../labels";
import { useLeaveConfirmation } from "../use-leave-confirmation";
import { Countdown } from "./countdown";
import { getLeaveRequest } from "./leave-requests";
import { PackGrid } from "./pack-grid";
import { PassBadge, PickStatus } from "./pick-status";
import { PoolBar } from "./pool-bar";

/** The selection belongs to `pickIndex`, so the next pack starts without one. */
function useSelectedCard(pickIndex: number) {
  const [selection, setSelection] = useState<{ pickIndex: number; card: Card } | null>(null);
  const playHaptic = useHaptics();

  function selectCard(card: Card) {
    playHaptic("selection");
    setSelection({ pickIndex, card });
  }

  return [selection?.pickIndex === pickIndex ? selection.card : null, selectCard] as const;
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
  /** Disables Confirm while an offline pick is being stored. */
  isSaving?: boolean;
}

export function PickScreen({ session, onPick, isSaving = false }: PickScreenProps) {
  const { view, onlineRound } = session;
  const [selectedCard, selectCard] = useSelectedCard(view.pool.length);
  const confirmedCard = view.pack.find((card) => card.id === onlineRound?.confirmedCardId);
  const confirmableCard = isSaving ? null : selectedCard;
  const playHaptic = useHaptics();
  useLeaveConfirmation(getLeaveRequest(session));

  function confirmPick() {
    if (confirmableCard) {
      playHaptic("light");
      onPick({ packNo: view.packNo, pickNo: view.pickNo, cardId: confirmableCard.id });
    }
  }

  return (
    <Screen
      header={
        <BackHeader title={formatPickPosition(view)} subtitle={session.setName}>
          {onlineRound ? (
            <Countdown deadline={onlineRound.deadline} isUrgencyEnabled={!confirmedCard} />
          ) : (
            <PassBadge packNo={view.packNo} />
          )}
        </BackHeader>
      }
      footer={
        <>
          <PoolBar
            pool={view.pool}
            automaticPickIndexes={session.automaticPickIndexes}
            deadline={onlineRound?.deadline}
          />
          {confirmedCard ? (
            <ConfirmedPick card={confirmedCard} />
          ) : (
            <Button
              label={confirmableCard ? `Confirm ${confirmableCard.faces[0].name}` : "Confirm"}
              icon={Check}
              isDisabled={confirmableCard === null}
              onPress={confirmPick}
            />
          )}
        </>
      }
    >
      <PickStatus session={session} hasSelection={selectedCard !== null} />
      <PackGrid
        view={view}
        selectedCard={confirmedCard ?? selectedCard}
        onSelect={confirmedCard ? null : selectCard}
      />
    </Screen>
  );
}
