import Copy from "lucide-react-native/icons/copy";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { formatCount } from "../../components/format";
import { Banner, Button, Sheet, Text, useConfirmation } from "../../components/ui";
import type { ForeignData, ForeignDataChoice } from "./owner-queries";

interface AccountSwitchSheetProps {
  /** The account that has just signed in. */
  email: string;
  foreignData: ForeignData;
  runningChoice: ForeignDataChoice | null;
  onChoose: (choice: ForeignDataChoice) => void;
  onCancel: () => void;
}

function describeContents({ cardCount, deckCount }: ForeignData): string {
  const parts = [
    cardCount > 0 && formatCount(cardCount, "card"),
    deckCount > 0 && formatCount(deckCount, "deck"),
  ];
  return parts.filter(Boolean).join(" and ") || "changes";
}

export function AccountSwitchSheet(props: AccountSwitchSheetProps) {
  const { email, foreignData, runningChoice, onChoose, onCancel } = props;
  const requestConfirmation = useConfirmation();
  const unsyncedChanges = formatCount(foreignData.unsyncedRowCount, "change");

  async function confirmRemoval() {
    const unsyncedNote =
      foreignData.unsyncedRowCount > 0
        ? `${unsyncedChanges} that never synced will be lost for good. `
        : "";
    const isConfirmed = await requestConfirmation({
      title: "Remove from this phone?",
      message: `${unsyncedNote}What has synced stays in ${foreignData.email}, unless that account has been deleted.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) {
      onChoose("remove");
    }
  }

  return (
    <Sheet isOpen title="Switch accounts" subtitle={`Signing in as ${email}`} onClose={onCancel}>
      <Text>
        This phone holds {describeContents(foreignData)} from{" "}
        <Text variant="bodyStrong">{foreignData.email}</Text>. Nothing is uploaded until you choose.
      </Text>
      {foreignData.unsyncedRowCount > 0 && (
        <Banner
          icon={TriangleAlert}
          colorRole="warning"
          message={`${unsyncedChanges} never reached that account. To finish syncing, cancel and sign in there.`}
        />
      )}
      <Button
        label="Copy into this account"
        icon={Copy}
        isLoading={runningChoice === "copy"}
        isDisabled={runningChoice === "remove"}
        onPress={() => onChoose("copy")}
      />
      <Button
        label="Remove from this phone"
        icon={Trash2}
        variant="tonal"
        colorRole="negative"
        isLoading={runningChoice === "remove"}
        isDisabled={runningChoice === "copy"}
        onPress={() => void confirmRemoval()}
      />
      <Button label="Cancel and sign out" variant="plain" size="small" onPress={onCancel} />
    </Sheet>
  );
}
