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
import { CardRow, CardSearchSheet, type CardSearchLimits } from "../../card-search";
import { FORMAT_LABELS, ZONE_LABELS } from "../deck-details";
import type { Deck } from "../deck-queries";
import { PROBLEM_NOTES } from "../problem-text";
import { CardStepper } from "./card-stepper";
import type { DeckEditor } from "./deck-editor";
import { chooseCommander } from "./entry-commands";

function getLegalityNote(format: DeckFormat, card: Card): string | undefined {
  const legality = format === "limited" ? "legal" : card.legalities[format];
  if (legality !== "banned" && legality !== "not_legal") {
    return undefined;
  }
  return `${legality === "banned" ? "Banned" : "Not legal"} in ${FORMAT_LABELS[format]}`;
}

/** Returns undefined without a commander, or with one whose colour the player chooses. */
function getSearchIdentity(deck: Deck) {
  const commanders = getCommanders(deck.entries);
  return commanders.length === 0 || commanders.some(hasChosenColor)
    ? undefined
    : getCombinedIdentity(commanders);
}

/** The limits of the search for the selected zone. */
export function useSearchLimits(editor: DeckEditor): CardSearchLimits {
  const game = useStore(editor, ({ deck }) => deck.game);
  const format = useStore(editor, ({ deck }) => deck.format);
  const isCommandZone = useStore(editor, ({ zone }) => zone === "commander");
  const identity = useStore(
    editor,
    useShallow(({ deck }) => getSearchIdentity(deck)),
  );
  if (isCommandZone) {
    return { scope: { game, isCommanderCandidate: true }, deckLimits: { legalIn: "commander" } };
  }
  const legalIn = RULES_BY_FORMAT[format].legalityFormat ?? undefined;
  return { scope: { game }, deckLimits: { withinColorIdentity: identity, legalIn } };
}

function CommanderRow({ card, onSelect }: { card: Card; onSelect: (card: Card) => void }) {
  const note = getLegalityNote("commander", card);
  return (
    <CardRow
      card={card}
      note={note}
      noteColor={note ? "negative" : "subtle"}
      trailing={
        <IconButton
          icon={Crown}
          label={`Choose ${card.name}`}
          variant="tonal"
          onPress={() => onSelect(card)}
        />
      }
    />
  );
}

function CommanderSearchSheet({ editor }: { editor: DeckEditor }) {
  const limits = useSearchLimits(editor);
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
      {...limits}
      renderCard={(card) => <CommanderRow card={card} onSelect={selectCard} />}
    />
  );
}

interface ZoneProps {
  editor: DeckEditor;
  zone: "main" | "side";
}

function ResultRow({ editor, zone, card }: ZoneProps & { card: Card }) {
  const note = useStore(editor, ({ deck, problems }) =>
    problems.some((problem) => problem.kind === "tooManyCopies" && problem.cardName === card.name)
      ? PROBLEM_NOTES.tooManyCopies
      : getLegalityNote(deck.format, card),
  );
  return (
    <CardRow
      card={card}
      note={note}
      noteColor={note ? "negative" : "subtle"}
      trailing={<CardStepper editor={editor} card={card} zone={zone} isCollapsible />}
    />
  );
}

function ZoneSearchSheet({ editor, zone }: ZoneProps) {
  const limits = useSearchLimits(editor);
  const cardCount = useStore(editor, ({ deck }) => sumCounts(getZoneEntries(deck.entries, zone)));
  return (
    <CardSearchSheet
      isOpen
      onClose={editor.getState().closeSheet}
      title="Add cards"
      subtitle={`${ZONE_LABELS[zone]} · ${formatCount(cardCount, "card")}`}
      {...limits}
      renderCard={(card) => <ResultRow editor={editor} zone={zone} card={card} />}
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
