import type { DraftEvaluation } from "@cardloft/rules/evaluation";

import type { AppDatabase } from "../../../database";
import { OWN_SEAT_NO, type DraftRow } from "./offline-draft-queries";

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
      join.onRef("draftEvaluations.draftId", "=", "drafts.id").on("seatNo", "=", OWN_SEAT_NO),
    )
    .selectAll("drafts")
    .select((builder) => [
      "evaluation",
      builder
        .selectFrom("draftPicks")
        .select(builder.fn.countAll<number>().as("pickCount"))
        .whereRef("draftPicks.draftId", "=", "drafts.id")
        .where("draftPicks.seatNo", "=", OWN_SEAT_NO)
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
