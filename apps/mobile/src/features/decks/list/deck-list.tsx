import { normalizeSearchText } from "@cardloft/rules/text";
import SearchX from "lucide-react-native/icons/search-x";
import Swords from "lucide-react-native/icons/swords";
import { useState } from "react";
import { View } from "react-native";

import { EmptyState, List, SearchField } from "../../../components/ui";
import { FORMAT_LABELS } from "../deck-details";
import type { DeckSummary } from "../deck-queries";
import { DeckTile } from "./deck-tile";

/** Fewer decks are quicker to scroll than to search. */
const MIN_SEARCHABLE_DECK_COUNT = 7;

function filterSummaries(summaries: DeckSummary[], text: string): DeckSummary[] {
  const searchText = normalizeSearchText(text);
  if (searchText === "") {
    return summaries;
  }
  const words = searchText.split(" ");
  return summaries.filter(({ name, format }) => {
    const deckText = normalizeSearchText(`${name} ${FORMAT_LABELS[format]}`);
    return words.every((word) => deckText.includes(word));
  });
}

interface DeckListProps {
  summaries: DeckSummary[];
  onOpenMenu: (deckId: string) => void;
}

export function DeckList({ summaries, onOpenMenu }: DeckListProps) {
  const [text, setText] = useState("");
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon={Swords}
        colorRole="informative"
        title="No decks yet"
        message="Start a new deck, bring one over from Moxfield, Archidekt or Arena, or build one from a draft."
      />
    );
  }
  return (
    <>
      {(summaries.length >= MIN_SEARCHABLE_DECK_COUNT || text !== "") && (
        <View className="px-4 pb-3">
          <SearchField placeholder="Search your decks" value={text} onChangeText={setText} />
        </View>
      )}
      <List
        data={filterSummaries(summaries, text)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeckTile summary={item} onOpenMenu={onOpenMenu} />}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No decks found" message="Try another name or format." />
        }
      />
    </>
  );
}
