import { DecklistError, MAX_DECKLIST_BYTE_COUNT } from "@cardloft/formats/decklist";
import { useMutation } from "@tanstack/react-query";

import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import { resolveDecklist, type ResolvedDecklist } from "./resolve-decklist";

export type DecklistSource = { kind: "text"; text: string } | { kind: "clipboard" | "file" };

/** A mutation that reads and resolves a decklist. Its data is null when the file picker is cancelled. */
export function useDecklistSource(onError: (error: unknown) => void) {
  const database = useDatabase();
  const { clipboard, files } = useServices();

  async function resolveFile(): Promise<ResolvedDecklist | null> {
    const file = await files.pickTextFile();
    if (file === null) {
      return null;
    }
    if (file.byteCount > MAX_DECKLIST_BYTE_COUNT) {
      throw new DecklistError(
        "tooLarge",
        `File has ${file.byteCount} bytes; the limit is ${MAX_DECKLIST_BYTE_COUNT}`,
      );
    }
    const decklist = await resolveDecklist(database, await file.readText());
    return {
      ...decklist,
      name: decklist.name ?? file.name.replace(/\.\w+$/, "").replace(/_/g, " "),
    };
  }

  return useMutation({
    mutationFn: async (source: DecklistSource) => {
      if (source.kind === "file") {
        return resolveFile();
      }
      return resolveDecklist(
        database,
        source.kind === "text" ? source.text : await clipboard.getString(),
      );
    },
    onError,
  });
}
