import Crown from "lucide-react-native/icons/crown";
import Layers from "lucide-react-native/icons/layers";
import { useStore } from "zustand";

import { EmptyState } from "../../../components/ui";
import { ComingSoon } from "../../access";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";
import { useIsZoneDisabled } from "./zone-tabs";

const CONSTRUCTED_STATES = {
  main: { icon: Layers, title: "No cards yet", message: "Search by name, type or rules text." },
  side: {
    icon: Layers,
    title: "An empty sideboard",
    message: "Add cards here, or tap a card in your main deck to move it.",
  },
  commander: {
    icon: Crown,
    title: "No commander yet",
    message: "Your commander sets the colours of the whole deck.",
  },
};
const POOL_STATES = {
  ...CONSTRUCTED_STATES,
  main: {
    icon: Layers,
    title: "No cards yet",
    message: "Add cards from your pool, or start from a suggested deck.",
  },
  side: {
    icon: Layers,
    title: "Every pick is playing",
    message: "Cards that you take out of the main deck wait here.",
  },
};

export function EmptyZone({ editor }: { editor: DeckEditor }) {
  const isDisabled = useIsZoneDisabled(editor);
  const state = useStore(
    editor,
    ({ deck, zone }) => (isPoolDeck(deck) ? POOL_STATES : CONSTRUCTED_STATES)[zone],
  );
  return isDisabled ? <ComingSoon featureName="Sideboard" /> : <EmptyState {...state} />;
}
