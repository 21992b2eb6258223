import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { useApiClient, useSession, type ApiSchemas } from "../../../api";
import { showErrorToast } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useCanReachServer, useExclusiveMutation } from "../../../services";
import { useEntitlementUpload } from "../../account";
import { createPod, describeDraftError, leavePod, startPod, type Pod } from "./draft-endpoints";
import { listPodSummaries, type PodSummary } from "./online-draft-queries";

export type { PodSummary };

const PODS_KEY = ["drafts", "pods"];
const PODS_STALE_TIME_MS = 10_000;

function showDraftError(error: unknown): void {
  showErrorToast(describeDraftError(error));
}

export function getPodRoute(draftId: string) {
  return { pathname: "/draft/online/[draftId]", params: { draftId } } as const;
}

export function openPod(draftId: string): void {
  router.navigate(getPodRoute(draftId));
}

/** The signed-in user's pods that are running, or whose result is not on this device yet. */
export function usePods() {
  const database = useDatabase();
  const client = useApiClient();
  const userId = useSession().session?.user.id;
  return useQuery({
    queryKey: [...PODS_KEY, userId],
    queryFn: () => listPodSummaries(database, client),
    enabled: useCanReachServer() && userId !== undefined,
    staleTime: PODS_STALE_TIME_MS,
  });
}

/** Returns the newest pod that is in its lobby or drafting. */
export function useActivePod(): PodSummary | undefined {
  return usePods().data?.find((pod) => pod.status !== "finished");
}

export function useRefreshPods(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: PODS_KEY });
}

/** The server checks access to hard bots, so it must receive a new unlock or purchase first. */
function useDifficultyPreparation() {
  const uploadEntitlements = useEntitlementUpload();
  return async (difficulty: Pod["difficulty"]) => {
    if (difficulty === "hard") {
      await uploadEntitlements();
    }
  };
}

/** Creates a pod and opens its lobby. */
export function useCreatePod() {
  const client = useApiClient();
  const prepareDifficulty = useDifficultyPreparation();
  return useExclusiveMutation({
    mutationFn: async (settings: ApiSchemas["DraftSettings"]) => {
      await prepareDifficulty(settings.difficulty);
      return createPod(client, settings);
    },
    onSuccess: (pod) => openPod(pod.id),
    onError: showDraftError,
  });
}

export function useStartPod() {
  const client = useApiClient();
  const prepareDifficulty = useDifficultyPreparation();
  return useMutation({
    mutationFn: async (pod: Pod) => {
      await prepareDifficulty(pod.difficulty);
      return startPod(client, pod.id);
    },
    onError: showDraftError,
  });
}

export function useLeavePod() {
  const client = useApiClient();
  return useMutation({
    mutationFn: (draftId: string) => leavePod(client, draftId),
    onError: showDraftError,
    onSettled: useRefreshPods(),
  });
}
