import BookOpen from "lucide-react-native/icons/book-open";

import { formatDate } from "../../components/format";
import { IconBadge, ListItem, Text } from "../../components/ui";
import { openCatalogSheet } from "./catalog-sheet-store";
import { useIsCatalogDownloading } from "./use-catalog-download";
import { useCatalogRelease } from "./use-catalog-release";

/** A row that states the catalog's version or its update, and opens the catalog sheet. */
export function CatalogListItem() {
  const { installedInfo, status } = useCatalogRelease();
  const isDownloading = useIsCatalogDownloading();
  return (
    <ListItem
      title="Card catalogue"
      subtitle={
        status === "available" ? (
          <Text variant="captionStrong" color="brand">
            {isDownloading ? "Downloading update…" : "Update available"}
          </Text>
        ) : (
          installedInfo && `Version of ${formatDate(installedInfo.builtAt)}`
        )
      }
      leading={<IconBadge icon={BookOpen} colorRole="positive" size={40} />}
      onPress={openCatalogSheet}
    />
  );
}
