import { overrideRole } from "@cardloft/formats/collection";
import type { GameCode } from "@cardloft/rules/cards";
import { router } from "expo-router";
import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactNode } from "react";

import { formatCount } from "../../../components/format";
import { BackHeader, Button, IconButton, Screen } from "../../../components/ui";
import { useStoredValue } from "../../../services";
import { ACTIVE_GAME } from "../../games";
import { resetSearchState } from "../list/search-store";
import { ImportPreviewView } from "./import-preview-view";
import { ImportIntroduction, ImportProgress, ImportResult } from "./import-steps";
import { useImportFlow } from "./use-import-flow";

function ImportLayout({
  headerAction,
  footer,
  children,
}: {
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Screen header={<BackHeader title="Import cards">{headerAction}</BackHeader>} footer={footer}>
      {children}
    </Screen>
  );
}

/** Opens the owned cards of `game` without a search, so that the imported ones are in the list. */
function ShowCollectionButton({ game }: { game: GameCode }) {
  const { setValue: setActiveGame } = useStoredValue(ACTIVE_GAME);
  const showCollection = () => {
    setActiveGame(game);
    resetSearchState(game);
    router.dismissTo("/collection");
  };
  return <Button label="See your collection" onPress={showCollection} />;
}

export function ImportScreen() {
  const { reading, saving, progress, chooseFile, changeRoles, savePreview, resetFlow } =
    useImportFlow();

  if (reading.isPending) {
    return (
      <ImportLayout footer={<Button label="Cancel" variant="tonal" onPress={resetFlow} />}>
        <ImportProgress title="Reading your file" fraction={progress} />
      </ImportLayout>
    );
  }
  if (!reading.data) {
    return (
      <ImportLayout
        footer={<Button label="Choose a file" icon={FolderOpen} onPress={chooseFile} />}
      >
        <ImportIntroduction error={reading.error} />
      </ImportLayout>
    );
  }
  const { file, preview, roleOverrides } = reading.data;
  if (saving.isPending) {
    return (
      <ImportLayout>
        <ImportProgress title="Adding your cards" fraction={progress} />
      </ImportLayout>
    );
  }
  if (saving.data) {
    return (
      <ImportLayout footer={<ShowCollectionButton game={preview.game} />}>
        <ImportResult preview={preview} savedImport={saving.data} onUndone={resetFlow} />
      </ImportLayout>
    );
  }
  const { matchedQuantity } = preview.totals;
  const importLabel = `Import ${formatCount(matchedQuantity, "card")}${preview.previousImportAt === null ? "" : " again"}`;
  return (
    <ImportLayout
      headerAction={
        <IconButton icon={FolderOpen} label="Choose another file" onPress={chooseFile} />
      }
      footer={
        <Button
          label={importLabel}
          isDisabled={matchedQuantity === 0}
          onPress={() => savePreview(preview)}
        />
      }
    >
      <ImportPreviewView
        preview={preview}
        hasReplacementCharacters={file.hasReplacementCharacters}
        hasSaveFailed={saving.isError}
        onRoleChange={(columnIndex, role) =>
          changeRoles(overrideRole(roleOverrides, columnIndex, role))
        }
      />
    </ImportLayout>
  );
}
