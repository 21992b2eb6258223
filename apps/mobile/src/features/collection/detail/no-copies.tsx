import type { Card } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";

import { formatCount } from "../../../components/format";
import { ListItem, ListPanel, Panel, Text } from "../../../components/ui";
import { usePrintingSummaries } from "../entry/printing-item";

interface NoCopiesProps {
  card: Card;
  onPrintingChange: (card: Card) => void;
}

/** Says that a printing is not owned, and leads to an owned printing of the same card. */
export function NoCopies({ card, onPrintingChange }: NoCopiesProps) {
  const { data: printings = [] } = usePrintingSummaries(card.oracleId);
  const ownedPrintings = printings.filter(
    (printing) => printing.quantity > 0 && printing.card.id !== card.id,
  );
  const [firstPrinting] = ownedPrintings;
  if (!firstPrinting) {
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
        title={`You own ${formatCount(sumQuantities(ownedPrintings), "copy", "copies")}, but not this printing`}
        subtitle={`Show ${firstPrinting.card.setName}`}
        onPress={() => onPrintingChange(firstPrinting.card)}
      />
    </ListPanel>
  );
}
