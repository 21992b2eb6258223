import { GAMES, type GameDefinition } from "@cardloft/rules/games";
import { useState } from "react";
import { ScrollView } from "react-native";

import { Badge, Chip, Sheet } from "../../components/ui";
import { useStoredValue } from "../../services";
import { GUTTER } from "../../theme";
import { ComingSoon } from "../access";
import { ACTIVE_GAME, useActiveGame, useIsGameAvailable } from "./use-active-game";

const STATUS_LABELS = { full: null, beta: "Beta", planned: "Planned" };

export function GameSwitcher() {
  const selectedGame = useActiveGame();
  const { setValue: setActiveCode } = useStoredValue(ACTIVE_GAME);
  const isGameAvailable = useIsGameAvailable();
  const [unavailableGame, setUnavailableGame] = useState<GameDefinition | null>(null);
  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Game"
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0, marginHorizontal: -GUTTER }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
      >
        {GAMES.map((game) => {
          const statusLabel = STATUS_LABELS[game.status];
          return (
            <Chip
              key={game.code}
              role="radio"
              label={game.name}
              accessibilityLabel={statusLabel ? `${game.name}, ${statusLabel}` : game.name}
              isSelected={game === selectedGame}
              isDisabled={game.status === "planned"}
              onPress={() =>
                isGameAvailable(game) ? setActiveCode(game.code) : setUnavailableGame(game)
              }
              trailing={statusLabel && <Badge label={statusLabel} colorRole="informative" />}
            />
          );
        })}
      </ScrollView>
      {unavailableGame && (
        <Sheet isOpen title={unavailableGame.name} onClose={() => setUnavailableGame(null)}>
          <ComingSoon featureName={unavailableGame.name} />
        </Sheet>
      )}
    </>
  );
}
