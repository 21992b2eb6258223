import { useQueryClient } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import { useEffect } from "react";

import { Banner, ListPanel } from "../../../components/ui";
import { CatalogListItem } from "../../catalog-update";

export function CatalogOffer({ message }: { message: string }) {
  const queryClient = useQueryClient();
  // The daily check may predate the release that added the pod's cards.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: ["catalogRelease"] });
  }, [queryClient]);
  return (
    <>
      <Banner icon={Download} colorRole="warning" message={message} />
      <ListPanel>
        <CatalogListItem />
      </ListPanel>
    </>
  );
}
