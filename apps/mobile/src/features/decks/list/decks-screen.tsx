import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Plus from "lucide-react-native/icons/plus";
import Swords from "lucide-react-native/icons/swords";
import { useState } from "react";
import { View } from "react-native";

import {
  Badge,
  Button,
  EmptyState,
  QueryState,
  Screen,
  TabHeader,
  useListPadding,
} from "../../../components/ui";
import { FREE_DECK_LIMIT, useFeatureAccess } from "../../access";
import { DeckDetailsSheet } from "../deck-details-sheet";
import { DeckMenu } from "../deck-menu";
import type { Deck } from "../deck-queries";
import { getDeckPath, useCreateDeck } from "../use-create-deck";
import { useDeckActions } from "../use-deck-actions";
import { useDeckCount, useDeckList } from "../use-decks";
import { DeckTile } from "./deck-tile";

function openDeck(deck: Deck): void {
  router.navigate(getDeckPath(deck.id));
}

function DeckLimitBadge() {
  const { data: deckCount = 0 } = useDeckCount();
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

function DeckList({ onOpenMenu }: { onOpenMenu: (deck: Deck) => void }) {
  const query = useDeckList();
  const padding = useListPadding();
  return (
    <QueryState query={query} subject="your decks">
      {(decks) =>
        decks.length === 0 ? (
          <EmptyState
            icon={Swords}
            colorRole="informative"
            title="No decks yet"
            message="Start a new deck, bring one over from Moxfield, Archidekt or Arena, or build one from a draft."
          />
        ) : (
          <FlashList
            data={decks}
            keyExtractor={(deck) => deck.id}
            renderItem={({ item }) => (
              <DeckTile deck={item} onOpen={openDeck} onOpenMenu={onOpenMenu} />
            )}
            contentContainerStyle={padding}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() =>
              query.hasNextPage && !query.isFetching && void query.fetchNextPage()
            }
            onEndReachedThreshold={1}
          />
        )
      }
    </QueryState>
  );
}

export function DecksScreen() {
  const [isCreating, setIsCreating] = useState(false);
  const [menuDeck, setMenuDeck] = useState<Deck | null>(null);
  const { updateDeck, duplicateDeck, deleteDeck } = useDeckActions();
  const creation = useCreateDeck((deckId) => {
    setIsCreating(false);
    router.navigate(getDeckPath(deckId));
  });
  return (
    <Screen
      header={
        <TabHeader title="Decks">
          <DeckLimitBadge />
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
      <DeckList onOpenMenu={setMenuDeck} />
      <DeckMenu
        deck={menuDeck}
        onClose={() => setMenuDeck(null)}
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
