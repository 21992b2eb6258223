import { PHASES } from "@cardloft/rules/table";
import { useStore } from "zustand";

import { Badge, ListItem, ListPanel, Sheet } from "../../../components/ui";
import { describeTurn, PHASE_TEXTS } from "../table-text";
import type { GameSheetProps } from "./sheet-props";

export function PhasesSheet({ gameStore, onClose }: GameSheetProps) {
  const session = useStore(gameStore, (state) => state.session);
  return (
    <Sheet isOpen onClose={onClose} title="Phases of a turn" subtitle={describeTurn(session)}>
      <ListPanel>
        {PHASES.map((phase) => (
          <ListItem
            key={phase}
            title={PHASE_TEXTS[phase].label}
            subtitle={PHASE_TEXTS[phase].guide}
            trailing={
              phase === session.turnState.phase && <Badge label="Now" colorRole="premium" />
            }
          />
        ))}
      </ListPanel>
    </Sheet>
  );
}
