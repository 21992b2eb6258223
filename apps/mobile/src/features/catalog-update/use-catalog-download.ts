import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { showToast } from "../../components/ui";
import { useDatabase } from "../../database";
import { useServices } from "../../services";
import { installCatalog, type CatalogRelease } from "./install-catalog";

/** Downloads and installs a release. Unmounting the caller aborts an unfinished download. */
export function useCatalogDownload() {
  const { apiUrl, catalogStorage } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const abortControllerRef = useRef<AbortController>(null);
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const mutation = useMutation({
    // Downloads share one temporary file, so they run in sequence.
    scope: { id: "catalogDownload" },
    mutationFn: async ({ release, signal }: { release: CatalogRelease; signal: AbortSignal }) => {
      const url = `${apiUrl}${release.path}`;
      const onProgress = setReceivedByteCount;
      const download = await catalogStorage.downloadCatalog({ url, onProgress, signal });
      await installCatalog(database, download, release);
    },
    onSuccess: async () => {
      showToast("Card catalogue updated");
      await queryClient.invalidateQueries();
    },
    // The server may have replaced the release since the last check.
    onError: () => void queryClient.invalidateQueries({ queryKey: ["catalogRelease"] }),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    receivedByteCount,
    isRunning: mutation.isPending,
    hasFailed: mutation.isError,
    startDownload(release: CatalogRelease) {
      abortControllerRef.current = new AbortController();
      setReceivedByteCount(0);
      mutation.mutate({ release, signal: abortControllerRef.current.signal });
    },
    cancelDownload() {
      abortControllerRef.current?.abort();
      mutation.reset();
    },
  };
}
