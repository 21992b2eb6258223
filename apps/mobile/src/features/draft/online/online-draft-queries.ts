import { getSet, listSetCards } from "@cardloft/catalog/queries";
import { PACK_COUNT, POOL_SIZE } from "@cardloft/rules/draft";

import type { ApiClient, ApiSchemas } from "../../../api";
import type { AppDatabase } from "../../../database";
import {
  evaluateSeats,
  insertDraft,
  insertRounds,
  resolveDraftCards,
  type StoredDraft,
} from "../history/stored-draft-queries";
import { getDraftResult, listPods, saveDraftEvaluation, type Pod } from "./draft-endpoints";
import { listAutomaticPickIndexes, listPodSeats, type SetCards } from "./online-session";

export interface PodSummary extends Pod {
  setName: string;
}

async function getSetName(database: AppDatabase, setId: string): Promise<string> {
  return (await getSet(database, setId))?.name ?? "Online draft";
}

/**
 * `cardById` is empty when the catalog lacks `setId`. It holds every printing of the set, because
 * the server's catalog can differ on which of them are booster cards.
 */
export async function getSetCards(database: AppDatabase, setId: string): Promise<SetCards> {
  const cards = await listSetCards(database, setId);
  return {
    setName: await getSetName(database, setId),
    cardById: new Map(cards.map((card) => [card.id, card])),
  };
}

/** Returns the user's pods whose result this device has never stored, newest first. */
export async function listPodSummaries(
  database: AppDatabase,
  client: ApiClient,
): Promise<PodSummary[]> {
  const pods = await listPods(client);
  const rows = await database.selectFrom("downloadedDrafts").select("draftId").execute();
  const downloadedIds = new Set(rows.map((row) => row.draftId));
  return Promise.all(
    pods
      .filter((pod) => !downloadedIds.has(pod.id))
      .map(async (pod) => ({ ...pod, setName: await getSetName(database, pod.setId) })),
  );
}

/** Returns null when the catalog lacks any card of the draft. */
async function convertResult(
  database: AppDatabase,
  { draft: pod, seats }: ApiSchemas["DraftResult"],
): Promise<StoredDraft | null> {
  const draft = await resolveDraftCards(database, {
    openedPacks: Array.from({ length: PACK_COUNT }, (_, packIndex) =>
      seats.map((seat) => seat.boosters[packIndex] ?? []),
    ),
    rounds: Array.from({ length: POOL_SIZE }, (_, pickIndex) =>
      seats.flatMap((seat) => seat.picks[pickIndex]?.cardId ?? []),
    ),
  });
  return (
    draft && {
      id: pod.id,
      mode: "online",
      setId: pod.setId,
      setName: await getSetName(database, pod.setId),
      difficulty: pod.difficulty,
      createdAt: pod.createdAt,
      ownSeatNo: pod.seatNo,
      seats: listPodSeats(pod).map(({ seatNo, name, botDifficulty }) => ({
        seatNo,
        name,
        botDifficulty,
      })),
      draft,
      automaticPickIndexes: listAutomaticPickIndexes(seats[pod.seatNo - 1]?.picks ?? []),
      evaluations: evaluateSeats(draft),
    }
  );
}

/**
 * Downloads a finished draft, uploads the user's evaluation and stores the draft. Storing comes
 * last, so that after any failure the pod is still listed and the call can be repeated.
 */
export async function downloadDraftResult(
  database: AppDatabase,
  client: ApiClient,
  draftId: string,
): Promise<StoredDraft | "cardsUnavailable"> {
  const storedDraft = await convertResult(database, await getDraftResult(client, draftId));
  const evaluation = storedDraft?.evaluations[storedDraft.ownSeatNo - 1];
  if (!storedDraft || !evaluation) {
    return "cardsUnavailable";
  }
  const notes = evaluation.notes.map((note) => note.text);
  await saveDraftEvaluation(client, draftId, { score: evaluation.score, notes });
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("drafts").where("id", "=", draftId).execute();
    await insertDraft(transaction, storedDraft);
    await insertRounds(transaction, storedDraft, 0);
    await transaction.insertInto("downloadedDrafts").orIgnore().values({ draftId }).execute();
  });
  return storedDraft;
}
