import type { TableAction, TableSetup } from "@cardloft/rules/table";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useConfirmation } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useHaptics, useServices } from "../../../services";
import type { GameStore } from "./game-store";
import { endGame, loadTable, startGame, type TableDependencies } from "./table-lifecycle";

const TABLE_QUERY_KEY = ["table"];

function useTableDependencies(): TableDependencies {
  const { now, createId, random } = useServices();
  return { database: useDatabase(), now, createId, random };
}

export function useTable() {
  const dependencies = useTableDependencies();
  return useQuery({
    queryKey: TABLE_QUERY_KEY,
    queryFn: () => loadTable(dependencies),
    // The loaded store is newer than the database, so no invalidation may replace it.
    staleTime: "static",
    gcTime: Infinity,
    structuralSharing: false,
  });
}

export function useStartGame(onStarted?: () => void) {
  const dependencies = useTableDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (setup: TableSetup) => startGame(dependencies, setup),
    onSuccess: (table) => {
      queryClient.setQueryData(TABLE_QUERY_KEY, table);
      onStarted?.();
    },
  });
}

/** Returns a function that asks for confirmation and then ends the game. */
export function useEndGame(gameStore: GameStore): () => Promise<void> {
  const dependencies = useTableDependencies();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const mutation = useMutation({
    mutationFn: () => endGame(dependencies, gameStore),
    onSuccess: (table) => queryClient.setQueryData(TABLE_QUERY_KEY, table),
  });
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: "End this game?",
      message: "Life totals and history are cleared. The players are kept for next time.",
      confirmLabel: "End game",
      cancelLabel: "Keep playing",
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  };
}

/** Returns `dispatch` of `gameStore` with haptic feedback for each accepted action. */
export function useDispatch(gameStore: GameStore): (action: TableAction) => void {
  const playHaptic = useHaptics();
  return (action) => {
    if (gameStore.getState().dispatch(action)) {
      playHaptic("light");
    }
  };
}
