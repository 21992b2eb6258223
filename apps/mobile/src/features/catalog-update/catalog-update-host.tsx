import { useEffect } from "react";
import { z } from "zod";

import { showToast } from "../../components/ui";
import { useStoredValue, type StoredValue } from "../../services";
import { CatalogSheet } from "./catalog-sheet";
import { closeCatalogSheet, openCatalogSheet, useCatalogSheetStore } from "./catalog-sheet-store";
import { useCatalogDownload } from "./use-catalog-download";
import { useCatalogRelease } from "./use-catalog-release";

const ANNOUNCED_BUILT_AT: StoredValue<number> = {
  key: "catalog.announcedBuiltAt",
  schema: z.number(),
  defaultValue: 0,
};

/** Announces each new catalog once. */
function useUpdateNotice(): void {
  const { release, status } = useCatalogRelease();
  const { value: announcedBuiltAt, setValue, isLoaded } = useStoredValue(ANNOUNCED_BUILT_AT);
  const availableBuiltAt = release && status === "available" ? release.builtAt : 0;
  useEffect(() => {
    if (isLoaded && availableBuiltAt > announcedBuiltAt) {
      setValue(availableBuiltAt);
      const action = { label: "View", onPress: openCatalogSheet };
      showToast("Catalogue update ready", { action });
    }
  }, [announcedBuiltAt, availableBuiltAt, isLoaded, setValue]);
}

/** Owns the catalog sheet and its download, which continues on any screen. Mount it once. */
export function CatalogUpdateHost() {
  const isSheetOpen = useCatalogSheetStore((state) => state.isOpen);
  const download = useCatalogDownload();
  useUpdateNotice();
  useEffect(() => closeCatalogSheet, []);
  return isSheetOpen && <CatalogSheet download={download} onClose={closeCatalogSheet} />;
}
