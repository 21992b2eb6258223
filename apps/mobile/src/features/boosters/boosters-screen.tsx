import { getBoosterSize } from "@cardloft/rules/booster";
import type { CardSet, GameCode } from "@cardloft/rules/cards";
import { router } from "expo-router";
import PackageOpen from "lucide-react-native/icons/package-open";
import Percent from "lucide-react-native/icons/percent";
import Search from "lucide-react-native/icons/search";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { SetPickerSheet } from "../../components/card";
import { formatCount } from "../../components/format";
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  Panel,
  QueryState,
  Screen,
  ScreenScrollView,
  TabHeader,
  Text,
  TEXT_STYLES,
} from "../../components/ui";
import { useCardSets } from "../../database";
import { useActiveGame } from "../games";
import { useOpenPack } from "./hooks";
import { OddsSheet } from "./odds-sheet";
import { PackHistorySection } from "./pack-history-section";
import { useSetSelection } from "./use-set-selection";
import { WrapperCarousel } from "./wrapper/wrapper-carousel";

/** Limits of the wrapper's width, which keep "Open a pack" above the tab bar on a small phone. */
const MAXIMUM_WINDOW_WIDTH_SHARE = 0.48;
const MAXIMUM_WINDOW_HEIGHT_SHARE = 0.24;
/** A longer name is set in smaller type, on a line of the same height. */
const LONG_SET_NAME_LENGTH = 20;

export function BoostersScreen() {
  const { code: game } = useActiveGame();
  return <GameBoosters key={game} game={game} />;
}

function showPack(packId: string): void {
  router.push(`/boosters/${packId}`);
}

function GameBoosters({ game }: { game: GameCode }) {
  const setsQuery = useCardSets(game);
  const sets = useMemo(
    () => setsQuery.data?.filter((set) => set.boosterSlots !== null) ?? [],
    [setsQuery.data],
  );
  const { isLoaded, position, selectedSet, changePosition } = useSetSelection(game, sets);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const openPack = useOpenPack(showPack);
  const window = useWindowDimensions();
  const wrapperWidth = Math.round(
    Math.min(
      window.width * MAXIMUM_WINDOW_WIDTH_SHARE,
      window.height * MAXIMUM_WINDOW_HEIGHT_SHARE,
    ),
  );

  const renderContent = () => {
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
          wrapperWidth={wrapperWidth}
          onPositionChange={changePosition}
          onCenterPress={openSelectedPack}
        />
        <SetPanel set={selectedSet} onOpenPack={openSelectedPack} />
        <PackHistorySection game={game} onResume={showPack} />
      </>
    );
  };

  return (
    <Screen
      header={
        <TabHeader title="Boosters">
          <IconButton
            icon={Search}
            label="Find a set"
            isDisabled={sets.length === 0}
            onPress={() => setIsSearchOpen(true)}
          />
        </TabHeader>
      }
    >
      <ScreenScrollView>
        <QueryState query={setsQuery} subject="the sets">
          {renderContent}
        </QueryState>
      </ScreenScrollView>
      <SetPickerSheet
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        sets={sets}
        selectedSetId={selectedSet?.id}
        onSelect={(set) => changePosition(sets.indexOf(set))}
      />
    </Screen>
  );
}

function SetPanel({ set, onOpenPack }: { set: CardSet; onOpenPack: () => void }) {
  const [isOddsOpen, setIsOddsOpen] = useState(false);
  const packSizeText = formatCount(getBoosterSize(set.boosterSlots ?? []), "card");
  return (
    <Panel>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text
            role="heading"
            variant={set.name.length > LONG_SET_NAME_LENGTH ? "headline" : "heading"}
            numberOfLines={1}
            style={{ lineHeight: TEXT_STYLES.heading.lineHeight }}
          >
            {set.name}
          </Text>
          <Text variant="caption" color="subtle">
            {`${packSizeText} a pack · ${set.isSample ? "Sample set" : set.releaseDate.slice(0, 4)}`}
          </Text>
        </View>
        <Badge
          label="Odds"
          icon={Percent}
          colorRole="informative"
          onPress={() => setIsOddsOpen(true)}
        />
      </View>
      <Button label="Open a pack" icon={Sparkles} onPress={onOpenPack} />
      <OddsSheet set={set} isOpen={isOddsOpen} onClose={() => setIsOddsOpen(false)} />
    </Panel>
  );
}
