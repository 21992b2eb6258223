import type { PremiumGrant } from "@cardloft/rules/access";

import { formatDate } from "../../components/format";

/** Formats 5,400,000 as "1 h 30 min left". Rounds up, so an active unlock never shows zero. */
export function formatTimeLeft(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / 60_000);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, "left"]
    .filter(Boolean)
    .join(" ");
}

export function formatPremiumPeriod({ until }: PremiumGrant): string {
  return until === null ? "Active, with no end date" : `Active until ${formatDate(until)}`;
}
