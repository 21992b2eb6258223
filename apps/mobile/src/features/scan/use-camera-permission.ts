import { useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";

import { useIsForeground, useServices } from "../../services";

type PermissionStatus = "checking" | "asking" | "granted" | "denied" | "failed";

/**
 * Requests a missing permission once per mount, also a denied one: Android reports an expired
 * one-time grant as denied, and the system shows no dialog after a final denial. Checks it again on
 * every return to the foreground, because the user may have changed it in the system settings.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  const hasRequestedRef = useRef(false);
  const [hasAsked, setHasAsked] = useState(false);
  const { data, isError, refetch } = useQuery({
    queryKey: ["scan", "cameraPermission"],
    queryFn: async () => {
      const permission = await camera.getPermission();
      if (permission === "granted" || hasRequestedRef.current) {
        return permission;
      }
      hasRequestedRef.current = true;
      setHasAsked(true);
      return camera.requestPermission();
    },
    enabled: useIsForeground(),
    staleTime: 0,
  });

  function getStatus(): PermissionStatus {
    if (isError) {
      return "failed";
    }
    if (data === undefined) {
      return hasAsked ? "asking" : "checking";
    }
    return data === "granted" ? "granted" : "denied";
  }

  return { status: getStatus(), checkAgain: () => void refetch() };
}
