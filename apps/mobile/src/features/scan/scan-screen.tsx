import type { CardSet } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";
import Check from "lucide-react-native/icons/check";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { useState } from "react";

import { SetPickerSheet } from "../../components/card";
import { formatInteger } from "../../components/format";
import { BackHeader, Badge, IconButton, Screen } from "../../components/ui";
import { useCardSets } from "../../database";
import { useActiveGame } from "../games";
import { AdditionsSheet } from "./addition-list";
import { CameraUnavailable } from "./camera-unavailable";
import { ManualSearchSheet } from "./manual-search-sheet";
import { Scanner } from "./scanner";
import { useCameraPermission } from "./use-camera-permission";
import { useScanSession } from "./use-scan-session";

export function ScanScreen() {
  const game = useActiveGame();
  const { data: sets = [] } = useCardSets(game.code);
  const permission = useCameraPermission();
  const session = useScanSession();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [lockedSet, setLockedSet] = useState<CardSet | null>(null);
  const [openSheet, setOpenSheet] = useState<"search" | "additions" | "sets" | null>(null);

  const scope = { game: game.code, lockedSetId: lockedSet?.id ?? null };
  const addedQuantity = sumQuantities(session.additions);
  const isCameraLive = permission.data === "granted" && !hasCameraFailed;
  const closeSheet = () => setOpenSheet(null);
  const openSearch = () => setOpenSheet("search");

  function getUnavailableReason() {
    if (hasCameraFailed || permission.isError) {
      return "failed";
    }
    return permission.isPending ? "asking" : "denied";
  }

  function retryCamera() {
    setHasCameraFailed(false);
    void permission.refetch();
  }

  const header = (
    <BackHeader
      title="Scan"
      subtitle={lockedSet ? `${lockedSet.name} only` : `${game.name} · all sets`}
    >
      {addedQuantity > 0 && (
        <Badge
          label={`${formatInteger(addedQuantity)} added`}
          icon={Check}
          colorRole="positive"
          onPress={() => setOpenSheet("additions")}
        />
      )}
      {isCameraLive && (
        <IconButton
          icon={isTorchOn ? Flashlight : FlashlightOff}
          label={isTorchOn ? "Turn torch off" : "Turn torch on"}
          color={isTorchOn ? "premium" : "brand"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </BackHeader>
  );

  return (
    <Screen colorScheme="dark" header={header}>
      {isCameraLive ? (
        <Scanner
          scope={scope}
          session={session}
          isTorchOn={isTorchOn}
          onSearch={openSearch}
          onToggleSetLock={() => (lockedSet ? setLockedSet(null) : setOpenSheet("sets"))}
          onCameraError={() => setHasCameraFailed(true)}
        />
      ) : (
        <CameraUnavailable
          reason={getUnavailableReason()}
          onRetry={retryCamera}
          onSearch={openSearch}
        />
      )}
      {openSheet === "search" && (
        <ManualSearchSheet {...scope} session={session} onClose={closeSheet} />
      )}
      {openSheet === "additions" && <AdditionsSheet session={session} onClose={closeSheet} />}
      <SetPickerSheet
        isOpen={openSheet === "sets"}
        onClose={closeSheet}
        title="Scan one set only"
        sets={sets}
        onSelect={setLockedSet}
      />
    </Screen>
  );
}
