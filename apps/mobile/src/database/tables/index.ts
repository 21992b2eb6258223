import type { BoostersTables } from "./boosters";
import type { CollectionTables } from "./collection";
import type { DecksTables } from "./decks";
import type { DraftsTables } from "./drafts";
import type { SyncTables } from "./sync";
import type { TableTables } from "./table";
import type { UnlocksTables } from "./unlocks";

export type UserTables = BoostersTables &
  CollectionTables &
  DecksTables &
  DraftsTables &
  SyncTables &
  TableTables &
  UnlocksTables;
