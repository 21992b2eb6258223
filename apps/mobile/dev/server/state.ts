import type { ApiSchemas, User } from "../../src/api";
import { HttpError } from "./routing";

export interface StoredRow {
  kind: ApiSchemas["RowKind"];
  row: ApiSchemas["CollectionEntry"] | ApiSchemas["Deck"] | ApiSchemas["Unlock"];
  sequence: number;
}

export interface Account extends Omit<User, "hasPassword" | "premium"> {
  password: string | null;
  /** Whether Premium was granted; `premiumUntil` can have passed. */
  hasPremiumGrant: boolean;
  /** Keyed by "kind:id". */
  rowByKey: Map<string, StoredRow>;
  lastSequence: number;
}

export interface MagicLink {
  email: string;
  token: string;
  expiresAt: number;
  isRedeemed: boolean;
}

export interface ServerState {
  now: () => number;
  createId: () => string;
  accountByEmail: Map<string, Account>;
  accountByToken: Map<string, Account>;
  /** Every link that was mailed, oldest first. */
  magicLinks: MagicLink[];
  flags: ApiSchemas["FeatureFlags"];
  prices: ApiSchemas["CardPrice"][];
  catalogRelease: ApiSchemas["CatalogRelease"] | null;
}

export function authenticateRequest(state: ServerState, token: string | undefined): Account {
  const account = state.accountByToken.get(token ?? "");
  if (!account) {
    throw new HttpError(401, "unauthorized");
  }
  return account;
}
