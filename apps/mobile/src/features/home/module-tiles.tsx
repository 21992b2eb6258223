import type { GameDefinition, GameModule } from "@cardloft/rules/games";
import { router } from "expo-router";
import { View } from "react-native";

import { formatCount, formatEuro } from "../../components/format";
import { IconBadge, Panel, Text } from "../../components/ui";
import { FREE_DECK_LIMIT, useFeatureAccess } from "../access";
import { useValueSummary } from "../collection";
import { useDeckCount } from "../decks";
import { MODULE_APPEARANCES } from "../games";

/** Draft has the hero card instead of a tile. */
type TileModule = Exclude<GameModule, "draft">;

function useCollectionCaption(game: GameDefinition): string {
  const { data: summary } = useValueSummary(game.code);
  return summary?.quantity
    ? `${formatCount(summary.quantity, "card")} · ${formatEuro(summary.valueCents)}`
    : "Scan, search, import";
}

function useDecksCaption(): string {
  const { data: deckCount } = useDeckCount();
  const { isUnlocked } = useFeatureAccess("unlimitedDecks");
  if (!deckCount) {
    return "Build or import";
  }
  return isUnlocked || deckCount > FREE_DECK_LIMIT
    ? `${formatCount(deckCount, "deck")} saved`
    : `${deckCount} of ${FREE_DECK_LIMIT} saved`;
}

function ModuleTile({ module, caption }: { module: GameModule; caption: string }) {
  const { label, icon, colorRole } = MODULE_APPEARANCES[module];
  return (
    <Panel className="grow basis-2/5 p-4" onPress={() => router.navigate(`/${module}`)}>
      <IconBadge icon={icon} colorRole={colorRole} />
      <Text variant="headline" className="pt-2">
        {label}
      </Text>
      <Text variant="caption" color="subtle" isTabular>
        {caption}
      </Text>
    </Panel>
  );
}

/** Two columns of tiles for the modules of `game`, each with a one-line summary. */
export function ModuleTiles({ game }: { game: GameDefinition }) {
  const captions: Record<TileModule, string> = {
    boosters: "Crack a pack",
    collection: useCollectionCaption(game),
    decks: useDecksCaption(),
    table: "Life, phases, dice",
  };
  return (
    <View className="flex-row flex-wrap gap-3">
      {game.modules
        .filter((module) => module !== "draft")
        .map((module) => (
          <ModuleTile key={module} module={module} caption={captions[module]} />
        ))}
    </View>
  );
}
