import type { DraftEvaluation } from "@cardloft/rules/evaluation";

import type { AppDatabase } from "../../../database";
import type { DraftRow } from "./stored-draft-queries";

export interface DraftSummary extends DraftRow {
  pickCount: number;
  /** The user's evaluation, or null while the draft is unfinished. */
  evaluation: DraftEvaluation | null;
}

/** Returns all drafts, newest first. */
export async function listDraftSummaries(database: AppDatabase): Promise<DraftSummary[]> {
  const rows = await database
    .selectFrom("drafts")
    .leftJoin("draftEvaluations", (join) =>
      join.onRef("draftEvaluations.draftId", "=", "drafts.id").onRef("seatNo", "=", "ownSeatNo"),
    )
    .select(["id", "mode", "setId", "setName", "difficulty", "createdAt"])
    .select((builder) => [
      "evaluation",
      builder
        .selectFrom("draftPicks")
        .select(builder.fn.countAll<number>().as("pickCount"))
        .whereRef("draftPicks.draftId", "=", "drafts.id")
        .whereRef("draftPicks.seatNo", "=", "drafts.ownSeatNo")
        .as("pickCount"),
    ])
    .orderBy("createdAt", "desc")
    .execute();
  return rows.map(({ evaluation, pickCount, ...row }) => ({
    ...row,
    pickCount: pickCount ?? 0,
    evaluation: evaluation === null ? null : (JSON.parse(evaluation) as DraftEvaluation),
  }));
}

/** Deletes a draft with its packs, picks and evaluations. A deck built from it is kept. */
export async function deleteDraft(database: AppDatabase, draftId: string): Promise<void> {
  await database.deleteFrom("drafts").where("id", "=", draftId).execute();
}
