import { isLand, RARITIES, type Card } from "@cardloft/rules/cards";
import {
  getCommanders,
  getDeckColors,
  getDeckSize,
  getDeckValidity,
  isAvailableEntry,
  validateDeck,
  type AvailableDeckEntry,
  type DeckEntry,
} from "@cardloft/rules/deck";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { ART_PALETTES, CardArt, getCardPalette, ManaSymbolRow } from "../../../components/card";
import { formatCount } from "../../../components/format";
import { Badge, IconButton, Panel, Text } from "../../../components/ui";
import { joinDetails } from "../../collection";
import { FORMAT_LABELS } from "../deck-details";
import type { Deck, DeckSummary } from "../deck-queries";
import { getDeckPath } from "../use-create-deck";
import { usePrefetchDeckCosts } from "../use-deck-costs";
import { useDeck } from "../use-decks";

/** Higher for the main deck than the sideboard, then for spells than lands, then for rarer cards. */
function getCoverRank({ card, zone }: AvailableDeckEntry): number {
  const groupRank = (zone === "side" ? 0 : 2) + (isLand(card) ? 0 : 1);
  return groupRank * RARITIES.length + RARITIES.indexOf(card.rarity);
}

/** The commander, or else the card with the highest `getCoverRank`. */
function selectCoverCard(entries: readonly DeckEntry[]): Card | undefined {
  const candidates = entries.filter(isAvailableEntry);
  const ranks = candidates.map(getCoverRank);
  return getCommanders(entries)[0] ?? candidates[ranks.indexOf(Math.max(...ranks))]?.card;
}

function describeValidity({ format, entries }: Deck) {
  const problems = validateDeck(format, entries);
  const validity = getDeckValidity(problems);
  if (validity === "valid") {
    return { label: "Ready to play", icon: CircleCheck, colorRole: "positive" } as const;
  }
  const label = formatCount(problems.length, validity === "warning" ? "warning" : "problem");
  return { label, icon: TriangleAlert, colorRole: "warning" } as const;
}

function DeckCover({ deck }: { deck: Deck }) {
  const coverCard = selectCoverCard(deck.entries);
  return (
    <CardArt
      seed={coverCard?.faces[0].name ?? deck.name}
      palette={coverCard ? getCardPalette(coverCard) : ART_PALETTES.colorless}
      aspectRatio={3.6}
    />
  );
}

interface DeckTileProps {
  summary: DeckSummary;
  onOpenMenu: (deckId: string) => void;
}

/** Shows `summary` at once, and the cover, size and validity when the deck's cards have loaded. */
export function DeckTile({ summary: { id, name, format }, onOpenMenu }: DeckTileProps) {
  const { data: deck } = useDeck(id);
  const prefetchCosts = usePrefetchDeckCosts();
  const validity = deck && describeValidity(deck);
  const details = joinDetails([
    FORMAT_LABELS[format],
    deck && formatCount(getDeckSize(deck.entries), "card"),
  ]);
  return (
    <View className="pb-3">
      <Panel
        className="overflow-hidden"
        accessibilityLabel={[name, details, validity?.label].filter(Boolean).join(", ")}
        onPressIn={() => deck && prefetchCosts(deck)}
        onPress={() => router.navigate(getDeckPath(id))}
      >
        <View className="h-24 flex-row items-start justify-between bg-brand-container p-3">
          {deck && <DeckCover deck={deck} />}
          {validity && <Badge {...validity} />}
          {deck && <ManaSymbolRow symbols={getDeckColors(deck.entries)} size={26} />}
        </View>
        <View className="py-3 pl-4 pr-14">
          <Text variant="headline" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="subtle" isTabular>
            {details}
          </Text>
        </View>
      </Panel>
      <View className="absolute bottom-6 right-2">
        <IconButton
          icon={Ellipsis}
          label={`Options for ${name}`}
          variant="plain"
          onPress={() => onOpenMenu(id)}
        />
      </View>
    </View>
  );
}
