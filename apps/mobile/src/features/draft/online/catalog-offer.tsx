import Download from "lucide-react-native/icons/download";

import { Banner, ListPanel } from "../../../components/ui";
import { CatalogListItem } from "../../catalog-update";

export function CatalogOffer({ message }: { message: string }) {
  return (
    <>
      <Banner icon={Download} colorRole="warning" message={message} />
      <ListPanel>
        <CatalogListItem />
      </ListPanel>
    </>
  );
}
