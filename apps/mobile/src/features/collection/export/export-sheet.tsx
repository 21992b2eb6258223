import { useMutation } from "@tanstack/react-query";
import Copy from "lucide-react-native/icons/copy";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";

import {
  IconBadge,
  ListItem,
  ListPanel,
  LoadingState,
  Sheet,
  showToast,
} from "../../../components/ui";
import { useServices } from "../../../services";
import { ComingSoon, useFeatureFlag } from "../../access";
import type { ExportFormat } from "../queries/export-queries";
import { createExportFile } from "./export-file";
import { showExportError } from "./use-share-collection";

/** Android's clipboard shares a 1 MB buffer, in which a character takes two bytes. */
const MAX_CLIPBOARD_LENGTH = 200_000;

const EXPORT_ACTIONS = [
  {
    format: "csv",
    target: "file",
    icon: FileSpreadsheet,
    label: "Share as CSV",
    description: "Every detail, for backups and spreadsheets",
  },
  {
    format: "text",
    target: "file",
    icon: FileText,
    label: "Share as text",
    description: "Quantity, name, printing and finish",
  },
  {
    format: "text",
    target: "clipboard",
    icon: Copy,
    label: "Copy as text",
    description: "To paste into a message or a shop",
  },
] as const;

interface ExportSheetProps {
  subtitle: string;
  formats: ExportFormat[];
  createText: (format: ExportFormat) => Promise<string>;
  onClose: () => void;
  /** Controls above the actions. */
  children?: ReactNode;
}

/** Shares or copies the text of `createText`, unless the Export flag is off. It is open while mounted. */
export function ExportSheet({
  subtitle,
  formats,
  createText,
  onClose,
  children,
}: ExportSheetProps) {
  const { files, clipboard, now } = useServices();
  const isEnabled = useFeatureFlag("export");
  const { mutate: runExport, isPending } = useMutation({
    mutationFn: async ({ format, target }: (typeof EXPORT_ACTIONS)[number]) => {
      const text = await createText(format);
      if (target === "clipboard" && text.length <= MAX_CLIPBOARD_LENGTH) {
        clipboard.setString(text);
        showToast("Copied");
        return;
      }
      if (target === "clipboard") {
        showToast("That list is too long to copy, so it is shared as a file.");
      }
      await files.shareTextFile(createExportFile(text, format, now()));
    },
    onSuccess: onClose,
    onError: showExportError,
  });
  const actions = EXPORT_ACTIONS.filter((action) => formats.includes(action.format));
  const content = isPending ? (
    <LoadingState label="Preparing the export" />
  ) : (
    <>
      {children}
      {actions.length > 0 && (
        <ListPanel>
          {actions.map((action) => (
            <ListItem
              key={action.label}
              title={action.label}
              subtitle={action.description}
              leading={<IconBadge icon={action.icon} size={36} />}
              hasChevron={false}
              onPress={() => runExport(action)}
            />
          ))}
        </ListPanel>
      )}
    </>
  );
  return (
    <Sheet isOpen onClose={onClose} title="Export" subtitle={isEnabled ? subtitle : undefined}>
      {isEnabled ? content : <ComingSoon featureName="Export" />}
    </Sheet>
  );
}
