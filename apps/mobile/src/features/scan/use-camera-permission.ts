import { useQuery } from "@tanstack/react-query";

import { useIsForeground, useServices } from "../../services";

/**
 * Asks for the permission when the user has not decided yet. Checks it again on every return to the
 * foreground, because the user may have changed it in the system settings.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  return useQuery({
    queryKey: ["scan", "cameraPermission"],
    queryFn: async () => {
      const permission = await camera.getPermission();
      return permission === "undetermined" ? camera.requestPermission() : permission;
    },
    enabled: useIsForeground(),
    staleTime: 0,
    gcTime: 0,
  });
}
