import { useMutation } from "@tanstack/react-query";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useSession } from "../../api";
import { formatCount } from "../../components/format";
import { Banner, Button, Sheet, showErrorToast, Text, useConfirmation } from "../../components/ui";
import { useDatabase } from "../../database";
import { useServices } from "../../services";
import { useSessionActions } from "../account";
import { useUnsyncedRowCount } from "../sync";
import { ExportOffer } from "./export-offer";
import { dropUserTables } from "./reset-queries";

function useAppReset() {
  const { imageCache, keyValueStorage, restartApp } = useServices();
  const database = useDatabase();
  const { signOut } = useSessionActions();
  return useMutation({
    mutationFn: async () => {
      await signOut();
      await Promise.all([keyValueStorage.clear(), imageCache.clear()]);
      await dropUserTables(database);
      await restartApp();
    },
    onError: () => showErrorToast("The reset couldn't finish. Please try again."),
  });
}

export function ResetSheet({ onClose }: { onClose: () => void }) {
  const { session } = useSession();
  const requestConfirmation = useConfirmation();
  const reset = useAppReset();
  const unsyncedRowCount = useUnsyncedRowCount();

  async function confirmReset() {
    const isConfirmed = await requestConfirmation({
      title: "Erase everything?",
      message: "This can't be undone.",
      confirmLabel: "Erase",
      isDestructive: true,
    });
    if (isConfirmed) {
      reset.mutate();
    }
  }

  return (
    <Sheet isOpen title="Reset Cardloft" onClose={onClose}>
      <Text>
        This erases the collection, decks, drafts, games and settings on this phone.{" "}
        {session
          ? "You'll be signed out. Whatever has already synced stays in your account."
          : "Export anything you want to keep first."}
      </Text>
      {unsyncedRowCount > 0 && (
        <Banner
          icon={TriangleAlert}
          colorRole="warning"
          message={`${formatCount(unsyncedRowCount, "change")} that never reached your account will be lost.`}
        />
      )}
      <ExportOffer />
      <Button
        label="Erase everything"
        icon={Trash2}
        colorRole="negative"
        isLoading={reset.isPending}
        onPress={() => void confirmReset()}
      />
    </Sheet>
  );
}
