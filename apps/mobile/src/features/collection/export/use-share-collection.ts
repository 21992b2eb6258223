import { useMutation } from "@tanstack/react-query";

import { showErrorToast } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import { exportCollection } from "../queries/export-queries";
import { createExportFile } from "./export-file";

export function showExportError(): void {
  showErrorToast("The export couldn't be made. Please try again.");
}

/** Shares every entry of every game as one CSV file. */
export function useShareCollection() {
  const database = useDatabase();
  const { files, now } = useServices();
  return useMutation({
    mutationFn: async () =>
      files.shareTextFile(
        createExportFile(await exportCollection(database, "all", "csv"), "csv", now()),
      ),
    onError: showExportError,
  });
}
