import type { Card } from "@cardloft/rules/cards";
import {
  getCombinedIdentity,
  getCommanders,
  getZoneEntries,
  hasChosenColor,
  RULES_BY_FORMAT,
  sumCounts,
  type DeckFormat,
} from "@cardloft/rules/deck";
import Crown from "lucide-react-native/icons/crown";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { formatCount } from "../../../components/format";
import { IconButton } from "../../../components/ui";
import { CardRow, CardSearchSheet } from "../../card-search";
import { FORMAT_LABELS, ZONE_LABELS } from "../deck-details";
import type { Deck } from "../deck-queries";
import { CardStepper } from "./card-stepper";
import type { DeckEditor } from "./deck-editor";
import { chooseCommander } from "./entry-commands";

function getLegalityNote(format: DeckFormat, card: Card) {
  const legality = format === "limited" ? "legal" : card.legalities[format];
  if (legality !== "banned" && legality !== "not_legal") {
    return {};
  }
  const note = `${legality === "banned" ? "Banned" : "Not legal"} in ${FORMAT_LABELS[format]}`;
  return { note, noteColor: "negative" } as const;
}

/** Returns undefined without a commander, or with one whose colour the player chooses. */
function getSearchIdentity(deck: Deck) {
  const commanders = getCommanders(deck.entries);
  return commanders.length === 0 || commanders.some(hasChosenColor)
    ? undefined
    : getCombinedIdentity(commanders);
}

function CommanderSearchSheet({ editor }: { editor: DeckEditor }) {
  const game = useStore(editor, ({ deck }) => deck.game);
  const hasCommander = useStore(editor, ({ deck }) => getCommanders(deck.entries).length > 0);
  const { closeSheet } = editor.getState();
  const selectCard = (card: Card) => {
    chooseCommander(editor, card);
    closeSheet();
  };
  return (
    <CardSearchSheet
      isOpen
      onClose={closeSheet}
      title="Choose a commander"
      subtitle={hasCommander ? "A partner joins yours. Any other card replaces it." : undefined}
      scope={{ game, isCommanderCandidate: true }}
      deckLimits={{ legalIn: "commander" }}
      renderCard={(card) => (
        <CardRow
          card={card}
          {...getLegalityNote("commander", card)}
          trailing={
            <IconButton
              icon={Crown}
              label={`Choose ${card.name}`}
              variant="tonal"
              onPress={() => selectCard(card)}
            />
          }
        />
      )}
    />
  );
}

function ZoneSearchSheet({ editor, zone }: { editor: DeckEditor; zone: "main" | "side" }) {
  const game = useStore(editor, ({ deck }) => deck.game);
  const format = useStore(editor, ({ deck }) => deck.format);
  const identity = useStore(
    editor,
    useShallow(({ deck }) => getSearchIdentity(deck)),
  );
  const cardCount = useStore(editor, ({ deck }) => sumCounts(getZoneEntries(deck.entries, zone)));
  return (
    <CardSearchSheet
      isOpen
      onClose={editor.getState().closeSheet}
      title="Add cards"
      subtitle={`${ZONE_LABELS[zone]} · ${formatCount(cardCount, "card")}`}
      scope={{ game }}
      deckLimits={{
        withinColorIdentity: identity,
        legalIn: RULES_BY_FORMAT[format].legalityFormat ?? undefined,
      }}
      renderCard={(card) => (
        <CardRow
          card={card}
          {...getLegalityNote(format, card)}
          trailing={<CardStepper editor={editor} card={card} zone={zone} isCollapsible />}
        />
      )}
    />
  );
}

/** The card search for the selected zone. */
export function AddCardSheet({ editor }: { editor: DeckEditor }) {
  const zone = useStore(editor, (state) => state.zone);
  return zone === "commander" ? (
    <CommanderSearchSheet editor={editor} />
  ) : (
    <ZoneSearchSheet editor={editor} zone={zone} />
  );
}
