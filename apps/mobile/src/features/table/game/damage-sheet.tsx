import { getPlayer, type TableSession } from "@cardloft/rules/table";
import { useState } from "react";
import { useStore } from "zustand";

import { Sheet } from "../../../components/ui";
import { useDispatch } from "../state/use-table";
import { getCommanderLabel } from "../table-text";
import { CounterCell } from "./counter-cell";
import { DamageMatrix, type DamageCell } from "./damage-matrix";
import type { GameSheetProps } from "./sheet-props";

/** Returns the cell for an attack of the active player's commander on the next player. */
function getInitialCell({ turnState: { activeSeat }, players }: TableSession): DamageCell {
  return {
    commander: { seat: activeSeat, commanderIndex: 0 },
    seat: (activeSeat % players.length) + 1,
  };
}

/** The damage matrix, with minus and plus buttons for its selected cell. */
export function DamageSheet({ gameStore, onClose }: GameSheetProps) {
  const dispatch = useDispatch(gameStore);
  const session = useStore(gameStore, (state) => state.session);
  const [selectedCell, setSelectedCell] = useState(() => getInitialCell(session));
  const { commander, seat } = selectedCell;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Commander damage"
      subtitle="Tap a number to change it."
      footer={
        <CounterCell
          gameStore={gameStore}
          seat={seat}
          counter={{ kind: "commanderDamage", commander }}
          title={`${getCommanderLabel(session, commander)} to ${getPlayer(session, seat).name}`}
          dispatch={dispatch}
        />
      }
    >
      <DamageMatrix session={session} selectedCell={selectedCell} onSelect={setSelectedCell} />
    </Sheet>
  );
}
