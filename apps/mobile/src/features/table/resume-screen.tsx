import { findLoss, getCounterValue, LIFE, type TablePlayer } from "@cardloft/rules/table";
import { router, useFocusEffect } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { useCallback, useState } from "react";
import { View } from "react-native";

import { Badge, Button, Panel, Screen, ScreenScrollView, Text } from "../../components/ui";
import { PlayerArt } from "./player-art";
import { SeatGrid } from "./seat-grid";
import type { GameStore } from "./state/game-store";
import { useEndGame } from "./state/use-table";
import { TableHeader } from "./table-header";
import { describeTurn, formatCounterValue, MODE_LABELS, PHASE_TEXTS } from "./table-text";

function PlayerSummary({ player }: { player: TablePlayer }) {
  return (
    <View className="flex-1 items-center justify-center overflow-hidden rounded-field px-2">
      <PlayerArt color={player.color} aspectRatio={1.2} />
      <Text variant="bodyStrong" color="white" numberOfLines={1}>
        {player.name}
      </Text>
      <Text variant="display" color="white" isTabular>
        {formatCounterValue(getCounterValue(player, LIFE))}
      </Text>
      {findLoss(player) && <Badge label="Lost" colorRole="negative" />}
    </View>
  );
}

export function ResumeScreen({ gameStore }: { gameStore: GameStore }) {
  const requestEndGame = useEndGame(gameStore);
  // Not a subscription: this screen stays mounted beneath the game, where every tap would render it.
  const [session, setSession] = useState(() => gameStore.getState().session);
  useFocusEffect(useCallback(() => setSession(gameStore.getState().session), [gameStore]));
  return (
    <Screen
      header={<TableHeader />}
      footer={
        <Button label="Resume game" icon={Play} onPress={() => router.navigate("/table/game")} />
      }
    >
      <ScreenScrollView>
        <Panel className="grow gap-3 p-3">
          <View className="flex-row items-center gap-2 pl-1">
            <View className="flex-1">
              <Text role="heading" variant="headline">
                {MODE_LABELS[session.setup.mode]} game
              </Text>
              <Text variant="caption" color="subtle">
                {describeTurn(session)} · {PHASE_TEXTS[session.turnState.phase].label}
              </Text>
            </View>
            <Button
              label="End game"
              variant="tonal"
              colorRole="negative"
              size="small"
              onPress={() => void requestEndGame()}
            />
          </View>
          <View className="min-h-[300px] grow">
            <SeatGrid
              playerCount={session.players.length}
              renderTile={({ position }) => {
                const player = session.players[position];
                return player && <PlayerSummary player={player} />;
              }}
            />
          </View>
        </Panel>
      </ScreenScrollView>
    </Screen>
  );
}
