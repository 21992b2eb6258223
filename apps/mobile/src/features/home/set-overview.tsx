import type { GameDefinition } from "@cardloft/rules/games";
import { router } from "expo-router";

import { Button, ListPanel, SectionTitle } from "../../components/ui";
import { selectTopSets, SetProgressItem, useSetProgress } from "../collection";

const SET_COUNT = 3;

/** The sets with the most owned cards, or the newest sets when the collection is empty. */
export function SetOverview({ game }: { game: GameDefinition }) {
  const { data: sets = [] } = useSetProgress(game.code);
  const startedSets = selectTopSets(sets, SET_COUNT);
  const shownSets = startedSets.length > 0 ? startedSets : sets.slice(0, SET_COUNT);
  if (shownSets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={startedSets.length > 0 ? "Your sets" : "Start a set"}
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
        {shownSets.map((set) => (
          <SetProgressItem key={set.id} set={set} />
        ))}
      </ListPanel>
    </>
  );
}
