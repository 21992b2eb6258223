import { SEAT_COUNT } from "@cardloft/rules/draft";
import Hourglass from "lucide-react-native/icons/hourglass";
import Play from "lucide-react-native/icons/play";

import { BackHeader, Banner, Button, Screen, ScreenScrollView, Text } from "../../../components/ui";
import { useFeatureAccess } from "../../access";
import type { DraftSeat } from "../draft-session";
import { DIFFICULTY_LABELS } from "../labels";
import { SeatTable } from "../lobby/seat-table";
import { useLeaveConfirmation } from "../use-leave-confirmation";
import { DisplayNameBanner } from "./display-name-banner";
import type { Pod } from "./draft-endpoints";
import { listPodSeats } from "./online-session";
import { PodCodePanel } from "./pod-code-panel";
import { useLeavePod, useStartPod } from "./pod-hooks";
import { ReconnectBanner } from "./reconnect-banner";

const LEAVE_REQUEST = {
  title: "Leave the pod?",
  message: "You give up your seat. The pod closes once everyone has left.",
  confirmLabel: "Leave pod",
  cancelLabel: "Stay",
};

interface PodLobbyProps {
  pod: Pod;
  setName: string;
  isReconnecting: boolean;
}

function StartButton({ pod, isDisabled }: { pod: Pod; isDisabled: boolean }) {
  const startMutation = useStartPod();
  const hardBots = useFeatureAccess("hardBots");

  // The current host needs the access. The host may have changed, or an unlock may have expired.
  async function startDraft() {
    const needsHardBots = pod.difficulty === "hard" && pod.seats.length < SEAT_COUNT;
    if (!needsHardBots || (await hardBots.requestAccess())) {
      startMutation.mutate(pod);
    }
  }

  return (
    <Button
      label="Start draft"
      icon={Play}
      isDisabled={isDisabled}
      isLoading={startMutation.isPending}
      onPress={() => void startDraft()}
    />
  );
}

function describeWait(host: DraftSeat | undefined): string {
  const action = host?.isDisconnected ? "come back" : "start the draft";
  return `Waiting for ${host?.name ?? "the host"} to ${action}`;
}

export function PodLobby({ pod, setName, isReconnecting }: PodLobbyProps) {
  const seats = listPodSeats(pod);
  const { mutate: leavePod } = useLeavePod();
  useLeaveConfirmation(LEAVE_REQUEST, () => leavePod(pod.id));

  const footer =
    pod.seatNo === pod.hostSeatNo ? (
      <StartButton pod={pod} isDisabled={isReconnecting} />
    ) : (
      <Banner
        icon={Hourglass}
        message={describeWait(seats.find((seat) => seat.seatNo === pod.hostSeatNo))}
      />
    );
  return (
    <Screen
      header={
        <BackHeader
          title={`Pod ${pod.code}`}
          subtitle={`${setName} · ${pod.pickSeconds} seconds a pick`}
        />
      }
      footer={footer}
    >
      <ScreenScrollView>
        {isReconnecting && <ReconnectBanner />}
        <PodCodePanel pod={pod} setName={setName} />
        <SeatTable
          seats={seats}
          ownSeatNo={pod.seatNo}
          hostSeatNo={pod.hostSeatNo}
          title={`${seats.length} of ${SEAT_COUNT}`}
          caption={seats.length < SEAT_COUNT ? "Bots fill the rest" : "The pod is full"}
        />
        <DisplayNameBanner />
        <Text variant="caption" color="subtle" className="text-center">
          Friends join with the code or the link. {DIFFICULTY_LABELS[pod.difficulty]} bots take the
          seats that are still open at the start.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
