import WifiOff from "lucide-react-native/icons/wifi-off";

import { Banner } from "../../../components/ui";

export function ReconnectBanner() {
  return <Banner icon={WifiOff} colorRole="negative" message="No connection. Reconnecting…" />;
}
