import type { RoleOverrides } from "@cardloft/formats/collection";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { showErrorToast } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import { useActiveGame } from "../../games";
import { useCollectionMutation } from "../hooks/use-entry-mutations";
import { useRequestPriceRefresh } from "../prices/use-price-refresh";
import { saveImport } from "../queries/import-queries";
import { openImportFile, type ImportFile } from "./import-file";
import { prepareImport, type ImportPreview } from "./prepare-import";

interface ReadRequest {
  loadFile: () => Promise<ImportFile>;
  roleOverrides: RoleOverrides;
}

/** Replaces the default `onError` of a mutation whose error the screen shows. */
function suppressErrorToast(): void {}

/** The steps of an import: choose a file, read it into a preview, save the preview. */
export function useImportFlow() {
  const database = useDatabase();
  const { files, now, createId } = useServices();
  const activeGame = useActiveGame().code;
  const requestPriceRefresh = useRequestPriceRefresh();
  const [progress, setProgress] = useState(0);
  const readController = useRef<AbortController | null>(null);
  useEffect(() => () => readController.current?.abort(), []);

  const reading = useMutation({
    mutationFn: async ({ loadFile, roleOverrides }: ReadRequest) => {
      readController.current = new AbortController();
      const { signal } = readController.current;
      const file = await loadFile();
      const options = { activeGame, now: now(), roleOverrides, onProgress: setProgress, signal };
      return { file, roleOverrides, preview: await prepareImport(database, file, options) };
    },
    onError: suppressErrorToast,
    gcTime: 0,
  });
  const saving = useCollectionMutation(
    (_, preview: ImportPreview) =>
      saveImport(database, preview, { now, createId, onProgress: setProgress }),
    { onSuccess: () => void requestPriceRefresh(), onError: suppressErrorToast },
  );

  const startReading = (request: ReadRequest) => {
    setProgress(0);
    reading.mutate(request);
  };
  const savePreview = (preview: ImportPreview) => {
    setProgress(0);
    saving.mutateOnce(preview);
  };
  const resetFlow = () => {
    readController.current?.abort();
    reading.reset();
    saving.reset();
  };
  const { mutate: chooseFile } = useMutation({
    mutationFn: () => files.pickTextFile(),
    onSuccess: (pickedFile) => {
      if (pickedFile) {
        resetFlow();
        startReading({ loadFile: () => openImportFile(pickedFile), roleOverrides: {} });
      }
    },
    onError: () => showErrorToast("That file couldn't be opened. Please try again."),
  });
  const changeRoles = (roleOverrides: RoleOverrides) => {
    const file = reading.data?.file;
    if (file) {
      startReading({ loadFile: async () => file, roleOverrides });
    }
  };
  return {
    reading,
    saving,
    progress,
    chooseFile: () => chooseFile(),
    changeRoles,
    savePreview,
    resetFlow,
  };
}
