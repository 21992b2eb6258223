import type { CardSet, GameCode } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";
import Check from "lucide-react-native/icons/check";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { useState } from "react";

import { SetPickerSheet } from "../../components/card";
import { formatInteger } from "../../components/format";
import { BackHeader, Badge, IconButton, Screen } from "../../components/ui";
import { useCardSets } from "../../database";
import { usePreloadCardSearch } from "../card-search";
import { useActiveGame } from "../games";
import { AdditionsSheet } from "./addition-list";
import { CameraUnavailable } from "./camera-unavailable";
import { getSearchLimits, ManualSearchSheet } from "./manual-search-sheet";
import { Scanner } from "./scanner";
import { useCameraPermission } from "./use-camera-permission";
import { useScanSession } from "./use-scan-session";

interface SetLockSheetProps {
  game: GameCode;
  onSelect: (set: CardSet) => void;
  onClose: () => void;
}

function SetLockSheet({ game, ...pickerProps }: SetLockSheetProps) {
  const { data: sets } = useCardSets(game);
  return <SetPickerSheet isOpen title="Scan one set only" sets={sets ?? []} {...pickerProps} />;
}

export function ScanScreen() {
  const game = useActiveGame();
  const permission = useCameraPermission();
  const session = useScanSession();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [lockedSet, setLockedSet] = useState<CardSet | null>(null);
  const [openSheet, setOpenSheet] = useState<"search" | "additions" | "sets" | null>(null);

  const scope = { game: game.code, lockedSetId: lockedSet?.id ?? null };
  usePreloadCardSearch(getSearchLimits(scope.game, scope.lockedSetId));
  const addedQuantity = sumQuantities(session.additions);
  const cameraStatus = hasCameraFailed ? "failed" : permission.status;
  const isCameraLive = cameraStatus === "granted";
  const closeSheet = () => setOpenSheet(null);
  const openSearch = () => setOpenSheet("search");

  function retryCamera() {
    setHasCameraFailed(false);
    permission.checkAgain();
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
      {isCameraLive && (
        <Scanner
          scope={scope}
          session={session}
          isTorchOn={isTorchOn}
          onSearch={openSearch}
          onToggleSetLock={() => (lockedSet ? setLockedSet(null) : setOpenSheet("sets"))}
          onCameraError={() => setHasCameraFailed(true)}
        />
      )}
      {!isCameraLive && cameraStatus !== "checking" && (
        <CameraUnavailable reason={cameraStatus} onRetry={retryCamera} onSearch={openSearch} />
      )}
      {openSheet === "search" && (
        <ManualSearchSheet {...scope} session={session} onClose={closeSheet} />
      )}
      {openSheet === "additions" && <AdditionsSheet session={session} onClose={closeSheet} />}
      {openSheet === "sets" && (
        <SetLockSheet game={game.code} onSelect={setLockedSet} onClose={closeSheet} />
      )}
    </Screen>
  );
}
