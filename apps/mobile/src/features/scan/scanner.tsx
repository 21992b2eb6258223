import type { Size } from "@cardloft/rules/scan";
import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Panel, useBottomPadding, useMeasuredSize } from "../../components/ui";
import { AdditionItem } from "./addition-list";
import { CandidatePanel } from "./candidate-panel";
import { CaptureControls } from "./capture-controls";
import { CardFrame, getCardFrame } from "./card-frame";
import type { ScanScope } from "./identify-card";
import { PrivacyNotice, ProblemNotice } from "./scan-notice";
import { useCardReader } from "./use-card-reader";
import type { ScanSession } from "./use-scan-session";

/** Fits the candidate panel with a two-line name, so that the frame stays still between scans. */
const CONTROLS_HEIGHT = 208;
const PHOTO_QUALITY = 0.8;
/**
 * About 2x on iOS and 15% of the maximum on Android. Without zoom, a card fills the frame at about
 * 9 cm, which is below the minimum focus distance of many main cameras.
 */
const CAMERA_ZOOM = 0.15;

interface ScannerProps {
  scope: ScanScope;
  session: ScanSession;
  isTorchOn: boolean;
  onSearch: () => void;
  onToggleSetLock: () => void;
  onCameraError: () => void;
}

/** The live camera with its frame, and below it the shutter or the candidates. */
export function Scanner(props: ScannerProps) {
  const { scope, session, isTorchOn, onSearch, onToggleSetLock, onCameraError } = props;
  const cameraRef = useRef<CameraView>(null);
  const [view, measureProps] = useMeasuredSize();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const reader = useCardReader(scope, isCameraReady);
  const paddingBottom = useBottomPadding();

  const outcome = reader.isError ? { kind: "failed" as const } : reader.data;
  const [lastAddition] = session.additions;

  function scanCard() {
    const camera = cameraRef.current;
    if (camera && view) {
      reader.mutate(async () => ({
        photo: await camera.takePictureAsync({ quality: PHOTO_QUALITY, shutterSound: false }),
        view,
        frame: getCardFrame(view),
      }));
    }
  }

  /** Wraps an action after which the last outcome no longer applies. */
  const resetBefore = (action: () => void) => () => {
    reader.reset();
    action();
  };

  function renderFrame(size: Size) {
    if (outcome?.kind === "matched") {
      return outcome.isConfident ? (
        <CardFrame view={size} colorRole="positive" hint="Found it. Line up your next card." />
      ) : (
        <CardFrame view={size} colorRole="warning" hint="Hard to read. Check the card below." />
      );
    }
    const hint = reader.isPending ? "Reading the card…" : "Fit the card inside the frame";
    return <CardFrame view={size} colorRole={outcome ? "warning" : "brand"} hint={hint} />;
  }

  function renderNotice() {
    if (outcome && outcome.kind !== "matched") {
      return <ProblemNotice problem={outcome} />;
    }
    return lastAddition ? (
      <Panel className="px-3">
        <AdditionItem addition={lastAddition} onUndo={session.undoAddition} />
      </Panel>
    ) : (
      <PrivacyNotice />
    );
  }

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-sheet bg-panel" {...measureProps}>
        <CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          facing="back"
          zoom={CAMERA_ZOOM}
          enableTorch={isTorchOn}
          animateShutter={false}
          onCameraReady={() => setIsCameraReady(true)}
          onMountError={onCameraError}
        />
        {view && renderFrame(view)}
      </View>
      <View className="px-4 pt-3" style={{ paddingBottom }}>
        <View className="justify-between gap-2" style={{ minHeight: CONTROLS_HEIGHT }}>
          {outcome?.kind === "matched" ? (
            <CandidatePanel
              key={reader.submittedAt}
              candidates={outcome.candidates}
              session={session}
              onClose={reader.reset}
              onScanNext={scanCard}
              onSearch={resetBefore(onSearch)}
            />
          ) : (
            <>
              {renderNotice()}
              <CaptureControls
                isBusy={!isCameraReady || reader.isPending}
                isSetLocked={scope.lockedSetId !== null}
                onCapture={scanCard}
                onSearch={resetBefore(onSearch)}
                onToggleSetLock={resetBefore(onToggleSetLock)}
              />
            </>
          )}
        </View>
      </View>
    </>
  );
}
