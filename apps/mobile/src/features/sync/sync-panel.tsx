import { useMutation } from "@tanstack/react-query";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";

import { formatInteger } from "../../components/format";
import { IconBadge, IconButton, ListItem, ListPanel, Text } from "../../components/ui";
import { useDatabase } from "../../database";
import { useClockValue } from "../../services";
import { clearRejections } from "./outbox-queries";
import { RejectedRowItem } from "./rejected-row-item";
import { useSyncStore } from "./sync-store";
import { formatLastSynced } from "./sync-summary";
import { useSyncStatus } from "./use-sync-status";

const APPEARANCE_BY_STATE = {
  synced: { icon: CloudCheck, colorRole: "positive" },
  syncing: { icon: CloudUpload, colorRole: "informative" },
  pending: { icon: CloudUpload, colorRole: "informative" },
  offline: { icon: CloudOff, colorRole: "warning" },
  failed: { icon: CloudAlert, colorRole: "negative" },
} as const;

function Note({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="subtle" className="py-3">
      {children}
    </Text>
  );
}

/** The sync state, a button that syncs at once, and the rows that the server refused. */
export function SyncPanel() {
  const database = useDatabase();
  const scheduler = useSyncStore((state) => state.scheduler);
  const { state, phase, title, lastSyncedAt, rejectedCount, rejectedRows } = useSyncStatus();
  const unlistedCount = rejectedCount - rejectedRows.length;
  const lastSynced = useClockValue((now) => formatLastSynced(lastSyncedAt, now));
  const manualSync = useMutation({
    mutationFn: () => clearRejections(database),
    onSuccess: () => useSyncStore.getState().scheduler?.resume(),
  });
  return (
    <ListPanel>
      <ListItem
        title={title}
        subtitle={lastSynced}
        leading={<IconBadge {...APPEARANCE_BY_STATE[state]} size={40} />}
        trailing={
          <IconButton
            icon={RefreshCw}
            label="Sync now"
            variant="tonal"
            isDisabled={scheduler === null || state === "syncing"}
            onPress={() => manualSync.mutate()}
          />
        }
      />
      {state === "failed" && phase === "failed" && (
        <Note>Everything is still on this phone. Cardloft keeps trying.</Note>
      )}
      {rejectedRows.map((row) => (
        <RejectedRowItem key={row.recordId} row={row} />
      ))}
      {rejectedCount > 0 && (
        <Note>
          {unlistedCount > 0 ? `And ${formatInteger(unlistedCount)} more. ` : ""}
          Everything is still on this phone. Edit an item, or sync again, to retry.
        </Note>
      )}
    </ListPanel>
  );
}
