import type { GameCode } from "@cardloft/rules/cards";
import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useDatabase, type AppDatabase } from "../../database";
import { useHaptics, useServices } from "../../services";
import { getPricesOptions } from "../collection";
import { identifyCard, type ScanScope } from "./identify-card";
import { readCardPhoto, type CardPhoto } from "./read-card-photo";
import { loadNameIndex } from "./scan-queries";

function getNameIndexOptions(database: AppDatabase, game: GameCode) {
  return queryOptions({
    queryKey: ["catalog", "nameIndex", game],
    queryFn: () => loadNameIndex(database, game),
  });
}

/** A mutation that takes a photo with its argument, reads it, and results in a `ScanOutcome`. */
export function useCardReader(scope: ScanScope, isCameraReady: boolean) {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const playHaptic = useHaptics();
  const nameIndexOptions = getNameIndexOptions(database, scope.game);
  // Builds the index while the user frames the first card, and keeps it while the screen is open.
  useQuery({ ...nameIndexOptions, enabled: isCameraReady });

  return useMutation({
    mutationFn: async (takePhoto: () => Promise<CardPhoto>) => {
      const getNameIndex = () => queryClient.fetchQuery(nameIndexOptions);
      const reading = await readCardPhoto(services, await takePhoto(), getNameIndex);
      const outcome = await identifyCard(database, reading, scope);
      if (outcome.kind === "matched") {
        // The best candidate then appears with its price.
        await queryClient.prefetchQuery(getPricesOptions(database, [outcome.candidates[0].id]));
      }
      return outcome;
    },
    onSuccess: (outcome) => playHaptic(outcome.kind === "matched" ? "selection" : "warning"),
    onError: () => playHaptic("warning"),
  });
}
