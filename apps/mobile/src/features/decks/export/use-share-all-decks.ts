import { writeDecklist } from "@cardloft/formats/decklist";
import { useMutation } from "@tanstack/react-query";

import { showErrorToast } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import { listDecks, listDeckSummaries } from "../deck-queries";

/** A mutation that shares every deck, as plain text lists in one file. */
export function useShareAllDecks() {
  const database = useDatabase();
  const { files } = useServices();
  return useMutation({
    mutationFn: async () => {
      const summaries = await listDeckSummaries(database);
      const decks = await listDecks(
        database,
        summaries.map(({ id }) => id),
      );
      const text = decks.map((deck) => writeDecklist(deck, "text")).join("\n\n");
      await files.shareTextFile({ name: "cardloft-decks.txt", mimeType: "text/plain", text });
    },
    onError: () => showErrorToast("Your decks couldn't be shared. Please try again."),
  });
}
