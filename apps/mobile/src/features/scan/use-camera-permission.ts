import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";

import { useIsForeground, useServices } from "../../services";

/**
 * Requests a missing permission once per mount, also a denied one: Android reports an expired
 * one-time grant as denied, and the system shows no dialog after a final denial. Checks it again on
 * every return to the foreground, because the user may have changed it in the system settings.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  const hasRequestedRef = useRef(false);
  return useQuery({
    queryKey: ["scan", "cameraPermission"],
    queryFn: async () => {
      const permission = await camera.getPermission();
      if (permission === "granted" || hasRequestedRef.current) {
        return permission;
      }
      hasRequestedRef.current = true;
      return camera.requestPermission();
    },
    enabled: useIsForeground(),
    staleTime: 0,
    gcTime: 0,
  });
}
