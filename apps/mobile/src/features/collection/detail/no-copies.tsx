import type { Card } from "@cardloft/rules/cards";

import { formatCount } from "../../../components/format";
import { ListItem, ListPanel, Panel, Text } from "../../../components/ui";
import { useInlinePrintings } from "./use-card-detail";

interface NoCopiesProps {
  card: Card;
  onPrintingChange: (card: Card) => void;
}

/** Says that a printing is not owned, and leads to an owned printing of the same card. */
export function NoCopies({ card, onPrintingChange }: NoCopiesProps) {
  const overview = useInlinePrintings(card.oracleId);
  const ownedPrinting = overview?.printings.find(({ quantity }) => quantity > 0);
  // Just after a deletion, the overview still lists the copies of `card`.
  if (!overview || !ownedPrinting || ownedPrinting.card.id === card.id) {
    return (
      <Panel>
        <Text color="subtle" className="text-center">
          You have no copies of this printing.
        </Text>
      </Panel>
    );
  }
  return (
    <ListPanel>
      <ListItem
        title={`You own ${formatCount(overview.ownedQuantity, "copy", "copies")}, but not this printing`}
        subtitle={`Show ${ownedPrinting.card.setName}`}
        onPress={() => onPrintingChange(ownedPrinting.card)}
      />
    </ListPanel>
  );
}
