import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";

import { Button, EmptyState, ScreenScrollView, showErrorToast } from "../../components/ui";
import { useServices } from "../../services";

const EXPLANATIONS = {
  asking: {
    icon: Camera,
    colorRole: "brand",
    title: "Scan your cards in",
    message: "Allow the camera and Cardloft reads each card's name. Photos never leave this phone.",
  },
  denied: {
    icon: CameraOff,
    colorRole: "warning",
    title: "Camera access is off",
    message:
      "Cardloft needs the camera to read card names. Photos never leave this phone. Allow it in your settings, or add cards by searching.",
  },
  failed: {
    icon: CameraOff,
    colorRole: "negative",
    title: "No camera available",
    message:
      "This phone has no camera, or another app is using it. You can still add cards by searching.",
  },
} as const;

interface CameraUnavailableProps {
  reason: keyof typeof EXPLANATIONS;
  onRetry: () => void;
  onSearch: () => void;
}

export function CameraUnavailable({ reason, onRetry, onSearch }: CameraUnavailableProps) {
  const { camera } = useServices();
  const { mutate: openSettings } = useMutation({
    mutationFn: () => camera.openSettings(),
    onError: () => showErrorToast("Open your phone's settings and allow the camera for Cardloft."),
  });
  return (
    <ScreenScrollView>
      <EmptyState {...EXPLANATIONS[reason]}>
        {reason === "denied" && (
          <Button label="Open settings" icon={Settings} onPress={() => openSettings()} />
        )}
        <Button
          label="Search for a card"
          icon={Search}
          variant={reason === "failed" ? "filled" : "tonal"}
          onPress={onSearch}
        />
        {reason === "failed" && (
          <Button label="Try again" icon={RotateCw} variant="tonal" onPress={onRetry} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
