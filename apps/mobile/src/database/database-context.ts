import { createContext, useContext } from "react";

import type { AppDatabase } from "./app-database";

export const DatabaseContext = createContext<AppDatabase | null>(null);

export function useDatabase(): AppDatabase {
  const database = useContext(DatabaseContext);
  if (database === null) {
    throw new Error("useDatabase requires a DatabaseContext ancestor");
  }
  return database;
}
