import { buildHistory, getPlayer, type HistoryEntry } from "@cardloft/rules/table";
import { format } from "date-fns";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useStore } from "zustand";

import {
  Badge,
  Button,
  Divider,
  EmptyState,
  ListItem,
  Sheet,
  SheetList,
} from "../../../components/ui";
import { PlayerAvatar } from "../player-art";
import { formatDelta } from "../table-text";
import { describeHistoryEntry } from "./history-text";
import type { GameSheetProps } from "./sheet-props";

function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { seat, text, delta } = describeHistoryEntry(entry);
  const { name, color } = getPlayer(entry.sessionAfter, seat);
  const { action, occurredAt } = entry.lastEvent;
  const isLifeChange = action.type === "adjustCounter" && action.counter.kind === "life";
  const lifeColorRole = (delta ?? 0) > 0 ? "positive" : "negative";
  return (
    <ListItem
      leading={<PlayerAvatar name={name} color={color} />}
      title={text}
      titleColor={delta === null ? "subtle" : "foreground"}
      subtitle={`${name} · Turn ${entry.sessionAfter.turnState.turn} · ${format(occurredAt, "HH:mm")}`}
      trailing={
        delta ? (
          <Badge label={formatDelta(delta)} colorRole={isLifeChange ? lifeColorRole : "brand"} />
        ) : null
      }
    />
  );
}

export function HistorySheet({ gameStore, onClose }: GameSheetProps) {
  const { initialSession, events, undoLastEntry } = useStore(gameStore);
  const entries = buildHistory(initialSession, events).reverse();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="History"
      subtitle="Newest first"
      size="full"
      footer={
        <Button
          label="Undo last change"
          icon={Undo2}
          variant="tonal"
          isDisabled={entries.length === 0}
          onPress={undoLastEntry}
        />
      }
    >
      <SheetList
        data={entries}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={ScrollText}
            title="Nothing has happened yet"
            message="Changes to life, counters and phases appear here as you play."
          />
        }
      />
    </Sheet>
  );
}
