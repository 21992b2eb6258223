import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";

import { Badge, Button, QueryState, Screen, TabHeader } from "../../../components/ui";
import { FREE_DECK_LIMIT, useFeatureAccess } from "../../access";
import { useViewMode } from "../builder/use-view-mode";
import { DeckDetailsSheet } from "../deck-details-sheet";
import { DeckMenu } from "../deck-menu";
import { getDeckPath, useCreateDeck } from "../use-create-deck";
import { useDeckActions } from "../use-deck-actions";
import { useDeck, useDeckSummaries } from "../use-decks";
import { DeckList } from "./deck-list";

function DeckLimitBadge({ deckCount }: { deckCount: number }) {
  const { isUnlocked, requestAccess } = useFeatureAccess("unlimitedDecks");
  if (isUnlocked || deckCount === 0) {
    return null;
  }
  const isAtLimit = deckCount >= FREE_DECK_LIMIT;
  return (
    <Badge
      label={
        deckCount > FREE_DECK_LIMIT
          ? "Free limit reached"
          : `${deckCount} of ${FREE_DECK_LIMIT} free decks`
      }
      colorRole={isAtLimit ? "premium" : "brand"}
      onPress={() => void requestAccess()}
    />
  );
}

export function DecksScreen() {
  const query = useDeckSummaries();
  // Loads the preference, so that a deck does not open as a list and then change to a grid.
  useViewMode();
  const [isCreating, setIsCreating] = useState(false);
  const [menuDeckId, setMenuDeckId] = useState<string | null>(null);
  const { data: menuDeck = null } = useDeck(menuDeckId);
  const { updateDeck, duplicateDeck, deleteDeck } = useDeckActions();
  const creation = useCreateDeck((deckId) => {
    setIsCreating(false);
    router.navigate(getDeckPath(deckId));
  });
  return (
    <Screen
      header={
        <TabHeader title="Decks">
          <DeckLimitBadge deckCount={query.data?.length ?? 0} />
        </TabHeader>
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            label="Import"
            icon={Download}
            variant="tonal"
            onPress={() => router.navigate("/decks/import")}
          />
          <Button
            label="New deck"
            icon={Plus}
            className="flex-1"
            onPress={() => setIsCreating(true)}
          />
        </View>
      }
    >
      <QueryState query={query} subject="your decks">
        {(summaries) => <DeckList summaries={summaries} onOpenMenu={setMenuDeckId} />}
      </QueryState>
      <DeckMenu
        deck={menuDeck}
        onClose={() => setMenuDeckId(null)}
        onUpdate={updateDeck}
        onDuplicate={duplicateDeck}
        onDelete={deleteDeck}
      />
      {isCreating && (
        <DeckDetailsSheet
          mode="create"
          initialDetails={{ name: "", format: "commander", game: "mtg" }}
          isSubmitting={creation.isPending}
          onSubmit={(details) => creation.mutate({ ...details, sourceDraftId: null, entries: [] })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
