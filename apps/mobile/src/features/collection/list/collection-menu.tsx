import type { GameCode } from "@cardloft/rules/cards";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ChartPie from "lucide-react-native/icons/chart-pie";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileDown from "lucide-react-native/icons/file-down";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { formatCount } from "../../../components/format";
import { IconButton, MenuSheet, type MenuAction } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import { CollectionExportSheet } from "../export/collection-export-sheet";
import { getImportsOptions } from "../hooks/query-options";
import { useValueSummary } from "../hooks/use-collection-data";
import { useCollectionMutation, useUndoToast } from "../hooks/use-entry-mutations";
import { clearVirtualEntries } from "../queries/entry-queries";

interface CollectionMenuProps {
  game: GameCode;
  /** Undefined in a build without a server. */
  onRefreshPrices?: () => void;
}

/** The header's "more" button with its sheet of actions. */
export function CollectionMenu({ game, onRefreshPrices }: CollectionMenuProps) {
  const [openSheet, setOpenSheet] = useState<"menu" | "export" | null>(null);
  const virtualQuantity = useValueSummary(game).data?.virtualQuantity ?? 0;
  const { now } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const showUndoToast = useUndoToast();
  const { mutate: clearVirtualCards } = useCollectionMutation(
    (database, gameCode: GameCode) => clearVirtualEntries(database, gameCode, now()),
    { onSuccess: (changes) => showUndoToast("Virtual cards cleared", changes) },
  );
  const actions: MenuAction[] = [
    { label: "Set progress", icon: ChartPie, onPress: () => router.push("/collection/sets") },
    { label: "Value overview", icon: ChartColumn, onPress: () => router.push("/collection/value") },
    {
      label: "Import",
      description: "From ManaBox, Moxfield and other apps",
      icon: FileDown,
      onPress: () => router.push("/collection/import"),
      onPressIn: () => void queryClient.prefetchQuery(getImportsOptions(database)),
    },
    {
      label: "Export",
      description: "As CSV or text",
      icon: Share,
      onPress: () => setOpenSheet("export"),
    },
  ];
  if (onRefreshPrices) {
    actions.push({ label: "Refresh prices", icon: RefreshCw, onPress: onRefreshPrices });
  }
  if (virtualQuantity > 0) {
    actions.push({
      label: "Clear virtual cards",
      description: `Removes ${formatCount(virtualQuantity, "card")}`,
      icon: Trash,
      isDestructive: true,
      onPress: () => clearVirtualCards(game),
    });
  }
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More collection actions"
        onPress={() => setOpenSheet("menu")}
      />
      <MenuSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title="Collection"
        actions={actions}
      />
      {openSheet === "export" && <CollectionExportSheet game={game} onClose={closeSheet} />}
    </>
  );
}
