import { QueryState, Screen } from "../../components/ui";
import { ResumeScreen } from "./resume-screen";
import { SetupScreen } from "./setup/setup-screen";
import { useTable } from "./state/use-table";
import { TableHeader } from "./table-header";

/** The Table tab: the running game's summary, or else the setup of a new game. */
export function TableScreen() {
  const tableQuery = useTable();
  if (!tableQuery.data) {
    return (
      <Screen header={<TableHeader />}>
        <QueryState query={tableQuery} subject="your table">
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  const { gameStore, lastSetup } = tableQuery.data;
  return gameStore ? <ResumeScreen gameStore={gameStore} /> : <SetupScreen lastSetup={lastSetup} />;
}
