import type { BotDifficulty } from "@cardloft/rules/bots";
import type { PickPosition } from "@cardloft/rules/draft";

export const DIFFICULTY_LABELS: Record<BotDifficulty, string> = {
  easy: "Easy",
  medium: "Medium",
  hard: "Hard",
};

export function formatPickPosition({ packNo, pickNo }: PickPosition): string {
  return `Pack ${packNo} · Pick ${pickNo}`;
}
