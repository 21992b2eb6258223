import {
  ApiError,
  describeApiError,
  type ApiClient,
  type ApiErrorCode,
  type ApiSchemas,
} from "../../../api";

/** The server's view of an online draft, from the requesting user's seat. */
export type Pod = ApiSchemas["Draft"];

export async function listPods(client: ApiClient) {
  return (await client.get<ApiSchemas["DraftList"]>("/drafts")).data.drafts;
}

export async function createPod(client: ApiClient, settings: ApiSchemas["DraftSettings"]) {
  return (await client.post<Pod>("/drafts", settings)).data;
}

export async function previewPod(client: ApiClient, code: string) {
  return (await client.get<ApiSchemas["DraftPreview"]>(`/draft-codes/${code}`)).data;
}

export async function joinPod(client: ApiClient, code: string) {
  return (await client.post<Pod>(`/draft-codes/${code}/join`)).data;
}

export async function startPod(client: ApiClient, draftId: string) {
  return (await client.post<Pod>(`/drafts/${draftId}/start`)).data;
}

export async function leavePod(client: ApiClient, draftId: string) {
  await client.post(`/drafts/${draftId}/leave`);
}

export async function getDraftResult(client: ApiClient, draftId: string) {
  return (await client.get<ApiSchemas["DraftResult"]>(`/drafts/${draftId}/result`)).data;
}

export async function saveDraftEvaluation(
  client: ApiClient,
  draftId: string,
  evaluation: ApiSchemas["DraftEvaluation"],
) {
  await client.put(`/drafts/${draftId}/evaluation`, evaluation);
}

const MESSAGE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  pod_unavailable: "Pod is full or already started.",
  unknown_draft_code: "No pod has this code. Check it with your host.",
  set_not_draftable: "This set can't be drafted online. Choose another.",
  premium_required: "Hard bots need Premium or an unlock on the host's account.",
  not_host: "Only the host can start the draft.",
  not_found: "You no longer have a seat in this pod.",
  draft_abandoned: "Everyone left, or the pod waited for an hour without starting.",
};

/** Returns the text that tells the user why a draft request failed. */
export function describeDraftError(error: unknown): string {
  return (error instanceof ApiError && MESSAGE_BY_CODE[error.code]) || describeApiError(error);
}
