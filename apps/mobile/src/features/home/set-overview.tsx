import type { GameDefinition } from "@cardloft/rules/games";
import { router } from "expo-router";

import { Button, ListPanel, SectionTitle } from "../../components/ui";
import { SetProgressItem, useTopSets } from "../collection";

const SET_COUNT = 3;

/** The sets with the most owned cards, or the newest sets when the collection is empty. */
export function SetOverview({ game }: { game: GameDefinition }) {
  const { data: sets = [] } = useTopSets(game.code, SET_COUNT);
  if (sets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={sets.some((set) => set.ownedCount > 0) ? "Your sets" : "Start a set"}
        trailing={
          <Button
            label="All sets"
            variant="plain"
            size="small"
            className="-my-2 -mr-3"
            onPress={() => router.push("/collection/sets")}
          />
        }
      />
      <ListPanel>
        {sets.map((set) => (
          <SetProgressItem key={set.id} set={set} />
        ))}
      </ListPanel>
    </>
  );
}
