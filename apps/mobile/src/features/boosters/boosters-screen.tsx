import type { GameCode } from "@cardloft/rules/cards";
import { router } from "expo-router";
import PackageOpen from "lucide-react-native/icons/package-open";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { SetPickerSheet } from "../../components/card";
import {
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  QueryState,
  Screen,
  ScreenScrollView,
  TabHeader,
} from "../../components/ui";
import { useCardSets } from "../../database";
import { useTabGame } from "../games";
import { useOpenPack, usePrefetchPackHistory } from "./hooks";
import { PackHistorySection } from "./pack-history-section";
import { SetPanel } from "./set-panel";
import { useSetSelection, type SetSelection } from "./use-set-selection";
import { WrapperCarousel } from "./wrapper/wrapper-carousel";

export function BoostersScreen() {
  const { code: game } = useTabGame();
  return <GameBoosters key={game} game={game} />;
}

function showPack(packId: string): void {
  router.push(`/boosters/${packId}`);
}

function GameBoosters({ game }: { game: GameCode }) {
  usePrefetchPackHistory(game);
  const setsQuery = useCardSets(game);
  const sets = (setsQuery.data ?? []).filter((set) => set.boosterSlots !== null);
  const selection = useSetSelection(game, sets);
  return (
    <Screen
      header={
        <TabHeader title="Boosters">
          <SetSearch selection={selection} />
        </TabHeader>
      }
    >
      <ScreenScrollView>
        <QueryState query={setsQuery} subject="the sets">
          {() => <PackChoice game={game} selection={selection} />}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}

function SetSearch({ selection }: { selection: SetSelection }) {
  const { sets, selectedSet, changePosition } = selection;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Search}
        label="Find a set"
        isDisabled={sets.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <SetPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        sets={sets}
        selectedSetId={selectedSet?.id}
        onSelect={(set) => changePosition(sets.indexOf(set))}
      />
    </>
  );
}

function PackChoice({ game, selection }: { game: GameCode; selection: SetSelection }) {
  const { isLoaded, sets, position, selectedSet, changePosition } = selection;
  const openPack = useOpenPack(showPack);
  if (!isLoaded) {
    return <LoadingState label="Loading the sets" />;
  }
  if (selectedSet === undefined) {
    return (
      <EmptyState
        icon={PackageOpen}
        colorRole="premium"
        title="No boosters yet"
        message="Your card data has no set with packs for this game. Look for an update in Settings."
      >
        <Button label="Open Settings" variant="tonal" onPress={() => router.push("/settings")} />
      </EmptyState>
    );
  }
  const openSelectedPack = () => openPack(selectedSet);
  return (
    <>
      <WrapperCarousel
        sets={sets}
        position={position}
        onPositionChange={changePosition}
        onCenterPress={openSelectedPack}
      />
      <SetPanel set={selectedSet} onOpenPack={openSelectedPack} />
      <PackHistorySection game={game} onResume={showPack} />
    </>
  );
}
