import { useIsMutating, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { showErrorToast, showToast } from "../../components/ui";
import { useDatabase } from "../../database";
import { useExclusiveMutation, useServices } from "../../services";
import { useCatalogSheetStore } from "./catalog-sheet-store";
import { installCatalog, type CatalogRelease } from "./install-catalog";
import { useRefreshCatalogRelease } from "./use-catalog-release";

const DOWNLOAD_MUTATION_KEY = ["catalogDownload"];

interface DownloadRequest {
  release: CatalogRelease;
  abortController: AbortController;
}

export function useIsCatalogDownloading(): boolean {
  return useIsMutating({ mutationKey: DOWNLOAD_MUTATION_KEY }) > 0;
}

/** Downloads and installs a release. Downloads share one temporary file, so only one runs. */
export function useCatalogDownload() {
  const { apiUrl, catalogStorage } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const refreshRelease = useRefreshCatalogRelease();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const mutation = useExclusiveMutation({
    mutationKey: DOWNLOAD_MUTATION_KEY,
    mutationFn: async ({ release, abortController }: DownloadRequest) => {
      const download = await catalogStorage.downloadCatalog({
        url: `${apiUrl}${release.path}`,
        onProgress: setReceivedByteCount,
        signal: abortController.signal,
      });
      await installCatalog(database, download, release);
    },
    onSuccess: async () => {
      showToast("Card catalogue updated");
      await queryClient.invalidateQueries();
    },
    onError: (_error, { abortController }) => {
      // The server may have replaced the release since the last check.
      refreshRelease();
      if (!abortController.signal.aborted && !useCatalogSheetStore.getState().isOpen) {
        showErrorToast("The card catalogue couldn't be updated. Try again from Settings.");
      }
    },
  });

  return {
    receivedByteCount,
    isRunning: mutation.isPending,
    hasFailed: mutation.isError,
    startDownload(release: CatalogRelease) {
      setReceivedByteCount(0);
      mutation.mutateOnce({ release, abortController: new AbortController() });
    },
    cancelDownload() {
      mutation.variables?.abortController.abort();
      mutation.reset();
    },
  };
}
