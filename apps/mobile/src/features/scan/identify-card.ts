import type { Card, GameCode } from "@cardloft/rules/cards";
import { isConfidentMatch } from "@cardloft/rules/scan";

import type { AppDatabase } from "../../database";
import type { CardReading } from "./read-card-photo";
import { listCandidates } from "./scan-queries";

export type ScanOutcome =
  | { kind: "matched"; candidates: [Card, ...Card[]]; isConfident: boolean }
  | { kind: "outsideSet"; cardName: string }
  | { kind: "noMatch" }
  | { kind: "nothingRead" };

export interface ScanScope {
  game: GameCode;
  lockedSetId: string | null;
}

/** Turns what was read from a photo into candidates, or the reason why there are none. */
export async function identifyCard(
  database: AppDatabase,
  { nameLines, matches, footerLines }: CardReading,
  scope: ScanScope,
): Promise<ScanOutcome> {
  const [bestMatch] = matches;
  if (!bestMatch) {
    return { kind: nameLines.length === 0 ? "nothingRead" : "noMatch" };
  }
  const request = { ...scope, matches, footerLines };
  const [bestCard, ...otherCards] = await listCandidates(database, request);
  if (bestCard) {
    return {
      kind: "matched",
      candidates: [bestCard, ...otherCards],
      isConfident: isConfidentMatch(bestMatch),
    };
  }
  const [outsideCard] = await listCandidates(database, { ...request, lockedSetId: null });
  return outsideCard ? { kind: "outsideSet", cardName: outsideCard.name } : { kind: "noMatch" };
}
