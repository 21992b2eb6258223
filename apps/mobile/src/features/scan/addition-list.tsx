import { sumQuantities } from "@cardloft/rules/collection";
import ScanLine from "lucide-react-native/icons/scan-line";
import Undo2 from "lucide-react-native/icons/undo-2";

import { formatCount } from "../../components/format";
import { Divider, EmptyState, IconButton, Sheet, SheetList } from "../../components/ui";
import { describeCopies } from "../collection";
import { CopiesItem } from "./copies-item";
import type { Addition, ScanSession } from "./use-scan-session";

interface AdditionItemProps {
  addition: Addition;
  onUndo: (addition: Addition) => void;
}

export function AdditionItem({ addition, onUndo }: AdditionItemProps) {
  return (
    <CopiesItem
      copies={addition}
      trailing={
        <IconButton
          icon={Undo2}
          label={`Undo adding ${describeCopies(addition.quantity, addition.card)}`}
          variant="tonal"
          onPress={() => onUndo(addition)}
        />
      }
    />
  );
}

interface AdditionsSheetProps {
  session: ScanSession;
  onClose: () => void;
}

/** Lists what this visit added. It is open while mounted. */
export function AdditionsSheet({
  session: { additions, undoAddition },
  onClose,
}: AdditionsSheetProps) {
  const subtitle = `${formatCount(sumQuantities(additions), "card")} saved to your collection`;
  return (
    <Sheet isOpen onClose={onClose} title="Just added" subtitle={subtitle} size="full">
      <SheetList
        data={additions}
        keyExtractor={(addition) => addition.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <AdditionItem addition={item} onUndo={undoAddition} />}
        ListEmptyComponent={
          <EmptyState
            icon={ScanLine}
            title="Nothing added"
            message="Cards you confirm appear here."
          />
        }
      />
    </Sheet>
  );
}
