import type { Card } from "@cardloft/rules/cards";
import {
  getCombinedIdentity,
  getCommanders,
  getZoneEntries,
  hasChosenColor,
  RULES_BY_FORMAT,
  sumCounts,
} from "@cardloft/rules/deck";
import Crown from "lucide-react-native/icons/crown";
import { useStore } from "zustand";

import { formatCount } from "../../../components/format";
import { IconButton } from "../../../components/ui";
import { CardRow, CardSearchSheet } from "../../card-search";
import { FORMAT_LABELS, ZONE_LABELS } from "../deck-details";
import type { Deck } from "../deck-queries";
import { CardStepper } from "./card-stepper";
import type { DeckEditor } from "./deck-editor";
import { chooseCommander } from "./entry-commands";

function getLegalityNote({ format }: Deck, card: Card) {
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

/** The card search for the selected zone. */
export function AddCardSheet({ editor }: { editor: DeckEditor }) {
  const deck = useStore(editor, (state) => state.deck);
  const { zone, closeSheet } = editor.getState();
  const legalIn = RULES_BY_FORMAT[deck.format].legalityFormat ?? undefined;

  if (zone === "commander") {
    const selectCard = (card: Card) => {
      chooseCommander(editor, card);
      closeSheet();
    };
    return (
      <CardSearchSheet
        isOpen
        onClose={closeSheet}
        title="Choose a commander"
        subtitle={
          getCommanders(deck.entries).length > 0
            ? "A partner joins yours. Any other card replaces it."
            : undefined
        }
        scope={{ game: deck.game, isCommanderCandidate: true }}
        deckLimits={{ legalIn }}
        renderCard={(card) => (
          <CardRow
            card={card}
            {...getLegalityNote(deck, card)}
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
  return (
    <CardSearchSheet
      isOpen
      onClose={closeSheet}
      title="Add cards"
      subtitle={`${ZONE_LABELS[zone]} · ${formatCount(sumCounts(getZoneEntries(deck.entries, zone)), "card")}`}
      scope={{ game: deck.game }}
      deckLimits={{ withinColorIdentity: getSearchIdentity(deck), legalIn }}
      renderCard={(card) => (
        <CardRow
          card={card}
          {...getLegalityNote(deck, card)}
          trailing={<CardStepper editor={editor} card={card} zone={zone} isCollapsible />}
        />
      )}
    />
  );
}
