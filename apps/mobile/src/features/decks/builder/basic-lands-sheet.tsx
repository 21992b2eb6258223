import {
  countLands,
  countManaSymbols,
  getDeckSize,
  getZoneEntries,
  isAvailableEntry,
} from "@cardloft/rules/deck";
import Mountain from "lucide-react-native/icons/mountain";
import { useStore } from "zustand";

import { ManaSymbolRow } from "../../../components/card";
import { formatCount } from "../../../components/format";
import { EmptyState, ListItem, ListPanel, QueryState, Sheet } from "../../../components/ui";
import { CardStepper } from "./card-stepper";
import type { DeckEditor } from "./deck-editor";
import { useBasicLands } from "./use-basic-lands";

export function BasicLandsSheet({ editor }: { editor: DeckEditor }) {
  const query = useBasicLands(editor);
  const entries = useStore(editor, (state) => state.deck.entries);
  const cardCounts = getZoneEntries(entries, "main", "commander").filter(isAvailableEntry);
  const symbolCountByColor = countManaSymbols(cardCounts);
  return (
    <Sheet
      isOpen
      onClose={editor.getState().closeSheet}
      title="Basic lands"
      subtitle={`${formatCount(countLands(cardCounts), "land")} in ${formatCount(getDeckSize(entries), "card")}`}
    >
      <QueryState query={query} subject="the lands">
        {(lands) =>
          lands.length === 0 ? (
            <EmptyState
              icon={Mountain}
              title="No basic lands"
              message="This card catalogue has none."
            />
          ) : (
            <ListPanel>
              {lands.map((land) => (
                <ListItem
                  key={land.id}
                  title={land.name}
                  subtitle={formatCount(
                    land.colorIdentity.reduce((sum, color) => sum + symbolCountByColor[color], 0),
                    "mana symbol",
                  )}
                  leading={<ManaSymbolRow symbols={land.colorIdentity} size={32} />}
                  trailing={<CardStepper editor={editor} card={land} zone="main" />}
                />
              ))}
            </ListPanel>
          )
        }
      </QueryState>
    </Sheet>
  );
}
