import { useEffect, useState } from "react";

import { useServices } from "./services-context";

/** True while the device has a network connection, and until the first reading arrives. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    network.isOnline().then(setIsOnline, () => setIsOnline(false));
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}
