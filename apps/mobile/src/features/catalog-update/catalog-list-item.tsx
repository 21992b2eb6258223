import BookOpen from "lucide-react-native/icons/book-open";
import { useState } from "react";

import { formatDate } from "../../components/format";
import { IconBadge, ListItem, Text } from "../../components/ui";
import { CatalogSheet } from "./catalog-sheet";
import { useCatalogDownload } from "./use-catalog-download";
import { useCatalogRelease } from "./use-catalog-release";

/** A row with the catalog's version. It owns the download, which survives closing the sheet. */
export function CatalogListItem() {
  const { installedInfo, status } = useCatalogRelease();
  const download = useCatalogDownload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListItem
        title="Card catalogue"
        subtitle={
          status === "available" ? (
            <Text variant="captionStrong" color="brand">
              {download.isRunning ? "Downloading update…" : "Update available"}
            </Text>
          ) : (
            installedInfo && `Version of ${formatDate(installedInfo.builtAt)}`
          )
        }
        leading={<IconBadge icon={BookOpen} colorRole="positive" size={40} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CatalogSheet download={download} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
