import { writeDecklist } from "@cardloft/formats/decklist";
import { useMutation } from "@tanstack/react-query";

import { showErrorToast } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import { getDeck, listDeckSummaries } from "../deck-queries";

/** A mutation that shares every deck, as plain text lists in one file. */
export function useShareAllDecks() {
  const database = useDatabase();
  const { files } = useServices();
  return useMutation({
    mutationFn: async () => {
      const summaries = await listDeckSummaries(database);
      const decks = await Promise.all(summaries.map(({ id }) => getDeck(database, id)));
      const text = decks.flatMap((deck) => (deck ? writeDecklist(deck, "text") : [])).join("\n\n");
      await files.shareTextFile({ name: "cardloft-decks.txt", mimeType: "text/plain", text });
    },
    onError: () => showErrorToast("Your decks couldn't be shared. Please try again."),
  });
}
