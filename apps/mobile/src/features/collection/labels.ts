import type { Card } from "@cardloft/rules/cards";

import { formatEuro } from "../../components/format";
import type { VirtualFilter } from "./queries/filters";

export function formatPrice(priceCents: number | null | undefined): string {
  return priceCents === null || priceCents === undefined ? "No price" : formatEuro(priceCents);
}

/** Formats a printing as "EMB · No. 94". */
export function describePrinting(card: Card): string {
  return `${card.setCode.toUpperCase()} · No. ${card.collectorNo}`;
}

/** Joins the parts that are not empty or false with middle dots. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Says that totals count virtual cards. Empty for the default, which leaves them out. */
export function describeVirtualFilter(virtual: VirtualFilter): string {
  return { exclude: "", include: "with virtual cards", only: "virtual cards only" }[virtual];
}

export function describeCopies(quantity: number, card: Card): string {
  return quantity === 1 ? card.name : `${quantity} × ${card.name}`;
}
