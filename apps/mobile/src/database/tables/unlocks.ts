import type { GatedFeature } from "@cardloft/rules/access";

/** The reward for one completed ad. */
export interface UnlockRow {
  id: string;
  userId: string | null;
  feature: GatedFeature;
  until: number;
  updatedAt: number;
  deleted: 0 | 1;
}

export interface UnlocksTables {
  unlocks: UnlockRow;
}
