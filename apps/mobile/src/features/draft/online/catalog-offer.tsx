import Download from "lucide-react-native/icons/download";
import { useEffect } from "react";

import { Banner, ListPanel } from "../../../components/ui";
import { CatalogListItem, useRefreshCatalogRelease } from "../../catalog-update";

export function CatalogOffer({ message }: { message: string }) {
  const refreshRelease = useRefreshCatalogRelease();
  // The daily check may predate the release that added the pod's cards.
  useEffect(refreshRelease, [refreshRelease]);
  return (
    <>
      <Banner icon={Download} colorRole="warning" message={message} />
      <ListPanel>
        <CatalogListItem />
      </ListPanel>
    </>
  );
}
