import {
  canBeCommander,
  transferCopies,
  type DeckEntry,
  type DeckZone,
} from "@cardloft/rules/deck";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import BookOpen from "lucide-react-native/icons/book-open";
import Crown from "lucide-react-native/icons/crown";
import Trash2 from "lucide-react-native/icons/trash-2";

import type { MenuAction } from "../../../components/ui";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";
import { chooseCommander, removeEntry } from "./entry-commands";

function buildMoveActions(
  editor: DeckEditor,
  entry: DeckEntry,
  isSideboardEnabled: boolean,
): MenuAction[] {
  const { deck, editEntries, selectZone } = editor.getState();
  const zone: DeckZone = entry.zone === "main" ? "side" : "main";
  if (zone === "side" && !isSideboardEnabled && !isPoolDeck(deck)) {
    const onPress = () => selectZone("side");
    return [
      { label: "Move to sideboard", description: "Coming soon", icon: ArrowLeftRight, onPress },
    ];
  }
  const sideName = isSideboardEnabled ? "sideboard" : "pool";
  const zoneName = zone === "main" ? "main deck" : sideName;
  const buildAction = (label: string, count: number) => ({
    label,
    icon: ArrowLeftRight,
    onPress: () =>
      editEntries((entries) =>
        transferCopies(entries, { source: entry, destination: { ...entry, zone }, count }),
      ),
  });
  return entry.count === 1
    ? [buildAction(`Move to ${zoneName}`, 1)]
    : [
        buildAction(`Move one to ${zoneName}`, 1),
        buildAction(`Move all ${entry.count} to ${zoneName}`, entry.count),
      ];
}

/** Returns what the card sheet offers for `entry`. The sheet closes before an action runs. */
export function buildEntryActions(
  editor: DeckEditor,
  entry: DeckEntry,
  isSideboardEnabled: boolean,
): MenuAction[] {
  const { deck, openSheet } = editor.getState();
  const { card } = entry;
  const actions = buildMoveActions(editor, entry, isSideboardEnabled);
  if (card && deck.format === "commander" && entry.zone !== "commander" && canBeCommander(card)) {
    actions.push({
      label: "Make commander",
      icon: Crown,
      onPress: () => chooseCommander(editor, card),
    });
  }
  if (card) {
    const onPress = () => openSheet({ kind: "cardDetail", cardId: card.id });
    actions.push({ label: "Card details", icon: BookOpen, onPress });
  }
  if (!isPoolDeck(deck) || !card) {
    actions.push({
      label: "Remove from deck",
      icon: Trash2,
      isDestructive: true,
      onPress: () => removeEntry(editor, entry),
    });
  }
  return actions;
}
