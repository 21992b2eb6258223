import { SOURCE_APP_NAMES } from "@cardloft/formats/collection";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileDown from "lucide-react-native/icons/file-down";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { formatCount } from "../../../components/format";
import {
  Badge,
  Banner,
  EmptyState,
  IconBadge,
  Panel,
  ProgressBar,
  ScreenScrollView,
  Text,
} from "../../../components/ui";
import type { CollectionImportRow } from "../../../database/tables/collection";
import { ImportHistory, UndoImportButton } from "./import-history";
import { describeImportError } from "./import-messages";
import type { ImportPreview } from "./prepare-import";
import { ShareSkippedRowsButton } from "./remark-list";

export function ImportIntroduction({ error }: { error: Error | null }) {
  return (
    <ScreenScrollView>
      {error && (
        <Banner icon={TriangleAlert} colorRole="negative" message={describeImportError(error)} />
      )}
      <Panel className="items-center gap-2 p-5">
        <IconBadge icon={FileDown} colorRole="positive" size={64} />
        <Text role="heading" variant="heading" className="text-center">
          Move in with one file
        </Text>
        <Text color="subtle" className="text-center">
          Export your collection as CSV from your other app or spreadsheet, then choose it here. You
          see a preview before anything is added.
        </Text>
        <View className="flex-row flex-wrap justify-center gap-1.5 pt-2">
          {SOURCE_APP_NAMES.map((name) => (
            <Badge key={name} label={name} />
          ))}
        </View>
      </Panel>
      <ImportHistory />
    </ScreenScrollView>
  );
}

export function ImportProgress({ title, fraction }: { title: string; fraction: number }) {
  return (
    <EmptyState icon={FileDown} title={title} message={`${Math.round(fraction * 100)}%`}>
      <ProgressBar label={title} fraction={fraction} />
    </EmptyState>
  );
}

interface ImportResultProps {
  preview: ImportPreview;
  savedImport: CollectionImportRow;
  onUndone: () => void;
}

export function ImportResult({ preview, savedImport, onUndone }: ImportResultProps) {
  const skippedCount = preview.skippedRows.length;
  return (
    <EmptyState
      icon={CircleCheck}
      colorRole="positive"
      title={`${formatCount(savedImport.totalQuantity, "card")} imported`}
      message={
        skippedCount === 0
          ? "Every row of the file is in your collection."
          : `${formatCount(skippedCount, "row")} of the file could not be imported.`
      }
    >
      {skippedCount > 0 && <ShareSkippedRowsButton preview={preview} />}
      <UndoImportButton label="Undo import" savedImport={savedImport} onUndone={onUndone} />
    </EmptyState>
  );
}
