import {
  findLoss,
  getCounterValue,
  getPlayer,
  isInitialTurnState,
  LIFE,
  type TableSession,
} from "@cardloft/rules/table";
import Crown from "lucide-react-native/icons/crown";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Icon, Text } from "../../../components/ui";
import { PlayerArt } from "../player-art";
import type { Rotation, Size } from "../seat-layouts";
import type { GameStore } from "../state/game-store";
import { useDispatch } from "../state/use-table";
import { formatCounterValue } from "../table-text";
import { AdjustButton } from "./adjust-button";
import { RotatedView } from "./rotated-view";
import { RunningChange } from "./running-change";
import { MAX_TILE_FONT_SCALE, TileStatus } from "./tile-status";

/** Width of one digit of the life total, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;
/** Below this width, in points, the minus and plus signs are smaller. */
const COMPACT_TILE_WIDTH = 220;

function selectTileState(session: TableSession, seat: number) {
  return {
    player: getPlayer(session, seat),
    mode: session.setup.mode,
    isActive: session.turnState.activeSeat === seat,
    isGoingFirst: seat === 1 && isInitialTurnState(session.turnState),
    isMonarch: session.monarchSeat === seat,
  };
}

function TileHeading({
  player,
  isActive,
  isGoingFirst,
  isMonarch,
}: ReturnType<typeof selectTileState>) {
  const qualifiers = [isActive && "active player", isMonarch && "monarch"].filter(Boolean);
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {isActive && <Icon icon={Play} size={13} color="premium" />}
      <Text
        aria-label={[player.name, ...qualifiers].join(", ")}
        variant="bodyStrong"
        color="white"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        className="shrink"
      >
        {player.name}
      </Text>
      {isGoingFirst && (
        <Text variant="bodyStrong" color="white" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          starts
        </Text>
      )}
      {isMonarch && <Icon icon={Crown} size={18} color="premium" />}
    </View>
  );
}

/** The life total at the largest size that clears the minus and plus signs. */
function LifeTotal({ name, life, tileSize }: { name: string; life: number; tileSize: Size }) {
  const text = formatCounterValue(life);
  const widthPerDigit = (tileSize.width * 0.58) / Math.max(2, text.length);
  const fontSize = Math.min(tileSize.height * 0.52, widthPerDigit / DIGIT_WIDTH_RATIO);
  return (
    <Text
      aria-label={`${name}: ${text} life`}
      variant="display"
      color="white"
      isTabular
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.4 }}
    >
      {text}
    </Text>
  );
}

interface LifeTileProps {
  gameStore: GameStore;
  seat: number;
  rotation: Rotation;
  onOpenCounters: () => void;
}

/** One player's tile, turned to face them. */
export function LifeTile({ rotation, ...contentProps }: LifeTileProps) {
  return (
    <RotatedView rotation={rotation}>
      {(size) => <TileContent {...contentProps} size={size} />}
    </RotatedView>
  );
}

type TileContentProps = Omit<LifeTileProps, "rotation"> & { size: Size };

/** Subscribes to one player alone, so that other players' taps skip it. */
function TileContent({ gameStore, seat, size, onOpenCounters }: TileContentProps) {
  const dispatch = useDispatch(gameStore);
  const tileState = useStore(
    gameStore,
    useShallow((state) => selectTileState(state.session, seat)),
  );
  const { player, mode, isActive } = tileState;
  const life = getCounterValue(player, LIFE);
  const isCompact = size.width < COMPACT_TILE_WIDTH;
  const halfClasses = isCompact ? "flex-1 px-2" : "flex-1 px-4";
  const buttonProps = {
    label: `life of ${player.name}`,
    valueText: formatCounterValue(life),
    iconSize: isCompact ? 22 : 30,
    onAdjust: (delta: number) => dispatch({ type: "adjustCounter", seat, counter: LIFE, delta }),
  };

  return (
    <View className="flex-1 overflow-hidden rounded-panel">
      <PlayerArt color={player.color} aspectRatio={size.width / size.height} />
      {findLoss(player) && <View className="absolute inset-0 bg-black/50" />}
      <View className="flex-1 flex-row">
        <AdjustButton {...buttonProps} direction={-1} className={`${halfClasses} items-start`} />
        <AdjustButton {...buttonProps} direction={1} className={`${halfClasses} items-end`} />
      </View>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ pointerEvents: "none" }}
      >
        {isActive && (
          <View className="absolute inset-0 rounded-panel border-[3px] border-premium" />
        )}
        <View className="absolute inset-x-3 top-2 h-7 items-center justify-center">
          <RunningChange value={life}>
            <TileHeading {...tileState} />
          </RunningChange>
        </View>
        <LifeTotal name={player.name} life={life} tileSize={size} />
      </View>
      <TileStatus player={player} mode={mode} tileWidth={size.width} onPress={onOpenCounters} />
    </View>
  );
}
