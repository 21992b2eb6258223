import type { Variant } from "@cardloft/rules/cards";

import type { Finish } from "./cell-values";

/** The variants that can stand for each finish, closest first. */
const VARIANTS_BY_FINISH: Record<Finish, Variant[]> = {
  regular: ["nonfoil", "normal"],
  foil: ["foil", "holo", "etched", "reverseHolo"],
  etched: ["etched", "foil", "holo"],
  reverse: ["reverseHolo", "foil", "holo"],
};

/** Returns the closest of `availableVariants` to `finish`. A foil never becomes a non-foil. */
export function chooseVariant(
  finish: Finish,
  availableVariants: readonly Variant[],
): Variant | undefined {
  return VARIANTS_BY_FINISH[finish].find((variant) => availableVariants.includes(variant));
}
