import { skipToken, useQuery } from "@tanstack/react-query";

import { useDatabase } from "../../../database";
import { getSetCards } from "./online-draft-queries";

/** Loads the whole set once, so that each new pack renders without a query. */
export function useSetCards(setId: string | undefined) {
  const database = useDatabase();
  return useQuery({
    queryKey: ["catalog", "setCards", setId],
    queryFn: setId === undefined ? skipToken : () => getSetCards(database, setId),
  });
}
