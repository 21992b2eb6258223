import { useDeferredValue } from "react";

import { QueryState, Screen } from "../../components/ui";
import { ResumeScreen } from "./resume-screen";
import { SetupScreen } from "./setup/setup-screen";
import { useTable } from "./state/use-table";
import { TableHeader } from "./table-header";

/** The Table tab: the running game's summary, or else the setup of a new game. */
export function TableScreen() {
  const tableQuery = useTable();
  // Deferred, so that a started game appears before this screen changes beneath it.
  const table = useDeferredValue(tableQuery.data) ?? tableQuery.data;
  if (!table) {
    return (
      <Screen header={<TableHeader />}>
        <QueryState query={tableQuery} subject="your table">
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  const { gameStore, lastSetup } = table;
  return gameStore ? <ResumeScreen gameStore={gameStore} /> : <SetupScreen lastSetup={lastSetup} />;
}
