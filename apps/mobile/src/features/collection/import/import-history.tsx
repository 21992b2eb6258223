import { getGame } from "@cardloft/rules/games";
import { useQuery } from "@tanstack/react-query";

import { formatCount, formatDate } from "../../../components/format";
import {
  Button,
  ListItem,
  ListPanel,
  SectionTitle,
  showToast,
  useConfirmation,
} from "../../../components/ui";
import { useDatabase } from "../../../database";
import type { CollectionImportRow } from "../../../database/tables/collection";
import { useServices } from "../../../services";
import { getImportsOptions } from "../hooks/query-options";
import { useCollectionMutation } from "../hooks/use-entry-mutations";
import { joinDetails } from "../labels";
import { undoImport } from "../queries/import-queries";

interface UndoImportButtonProps {
  label: string;
  savedImport: CollectionImportRow;
  onUndone?: () => void;
}

export function UndoImportButton({ label, savedImport, onUndone }: UndoImportButtonProps) {
  const { now } = useServices();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending } = useCollectionMutation(
    (database, importId: string) => undoImport(database, importId, now()),
    {
      onSuccess: () => {
        showToast("Import undone");
        onUndone?.();
      },
    },
  );
  const confirmUndo = async () => {
    const isConfirmed = await requestConfirmation({
      title: "Undo this import?",
      message: `This removes the ${formatCount(savedImport.totalQuantity, "card")} from ${savedImport.fileName}. Copies you added in other ways stay.`,
      confirmLabel: "Remove cards",
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(savedImport.id);
    }
  };
  return (
    <Button
      label={label}
      accessibilityLabel={`Undo import of ${savedImport.fileName}`}
      variant="plain"
      colorRole="negative"
      size="small"
      isLoading={isPending}
      onPress={() => void confirmUndo()}
    />
  );
}

export function ImportHistory() {
  const { data: imports = [] } = useQuery(getImportsOptions(useDatabase()));
  if (imports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Earlier imports" />
      <ListPanel>
        {imports.map((savedImport) => (
          <ListItem
            key={savedImport.id}
            title={savedImport.fileName}
            subtitle={joinDetails([
              getGame(savedImport.game).name,
              formatCount(savedImport.totalQuantity, "card"),
              formatDate(savedImport.importedAt),
            ])}
            trailing={<UndoImportButton label="Undo" savedImport={savedImport} />}
          />
        ))}
      </ListPanel>
    </>
  );
}
