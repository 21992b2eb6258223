import { getPassDirection, PACK_SIZE } from "@cardloft/rules/draft";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { View } from "react-native";

import { Badge, Icon, StepProgress, Text } from "../../../components/ui";
import type { PickingSession } from "../draft-session";
import { OnlineStatus } from "./online-status";

const PASS_APPEARANCES = {
  left: { label: "Pass left", icon: ArrowLeft },
  right: { label: "Pass right", icon: ArrowRight },
};

export function PassBadge({ packNo }: { packNo: number }) {
  return <Badge {...PASS_APPEARANCES[getPassDirection(packNo)]} colorRole="informative" />;
}

function PassLabel({ packNo }: { packNo: number }) {
  const { label, icon } = PASS_APPEARANCES[getPassDirection(packNo)];
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} size={14} color="informative" />
      <Text variant="label" color="informative">
        {label}
      </Text>
    </View>
  );
}

function describePackOrigin({ seats, view }: PickingSession): string {
  const passer = seats.find((seat) => seat.seatNo === view.passerSeatNo);
  const side = getPassDirection(view.packNo) === "left" ? "right" : "left";
  return passer ? `From ${passer.name}, on your ${side}` : "You opened this pack";
}

interface PickStatusProps {
  session: PickingSession;
  hasSelection: boolean;
}

/** The lines above the pack. Online they state the direction, as the timer fills the header. */
export function PickStatus({ session, hasSelection }: PickStatusProps) {
  const { view, onlineRound } = session;
  return (
    <View className="gap-1.5 px-4">
      <StepProgress stepCount={PACK_SIZE} currentIndex={view.pickNo - 1} />
      <View className="flex-row justify-between gap-2">
        <Text variant="label" color="subtle" numberOfLines={1} className="shrink">
          {describePackOrigin(session)}
        </Text>
        {onlineRound ? (
          <PassLabel packNo={view.packNo} />
        ) : (
          <Text variant="label" color="subtle">
            {hasSelection ? "Tap again to read" : "Hold a card to read"}
          </Text>
        )}
      </View>
      {onlineRound && <OnlineStatus session={session} round={onlineRound} />}
    </View>
  );
}
