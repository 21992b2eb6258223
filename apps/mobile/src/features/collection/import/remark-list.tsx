import { writeCsv } from "@cardloft/formats/csv";
import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";

import { formatCount } from "../../../components/format";
import {
  Button,
  Divider,
  ListItem,
  ListPanel,
  SectionTitle,
  Sheet,
  SheetList,
  Text,
} from "../../../components/ui";
import { useServices } from "../../../services";
import { showExportError } from "../export/use-share-collection";
import { joinDetails } from "../labels";
import type { ImportPreview } from "./prepare-import";
import type { RowRemark, RowRemarkKind } from "./row-outcome";

const INLINE_REMARK_COUNT = 3;
const TITLES: Record<RowRemarkKind, string> = {
  skipped: "Not imported",
  guessed: "Printing guessed",
  unread: "Values not understood",
};

function RemarkItem({ remark }: { remark: RowRemark }) {
  return (
    <ListItem
      title={joinDetails([`Line ${remark.lineNumber}`, remark.cardName])}
      subtitle={
        <Text variant="caption" color="subtle" numberOfLines={4}>
          {remark.message}
        </Text>
      }
    />
  );
}

/**
 * Shares the rows that are not imported under the file's own header, to correct and import again.
 * It reads nothing from the collection, so the Export flag does not apply.
 */
export function ShareSkippedRowsButton({ preview }: { preview: ImportPreview }) {
  const { files } = useServices();
  const { mutate: shareRows } = useMutation({
    mutationFn: () => {
      const text = writeCsv([
        preview.layout.columns.map((column) => column.header),
        ...preview.skippedRows,
      ]);
      return files.shareTextFile({ name: "not-imported.csv", mimeType: "text/csv", text });
    },
    onError: showExportError,
  });
  return (
    <Button
      label="Save the skipped rows"
      icon={Share}
      variant="plain"
      size="small"
      onPress={() => shareRows()}
    />
  );
}

/** The first remarks of one `kind`, with a sheet that lists all of them. */
export function RemarkSection({ preview, kind }: { preview: ImportPreview; kind: RowRemarkKind }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remarks = preview.remarks.filter((remark) => remark.kind === kind);
  if (remarks.length === 0) {
    return null;
  }
  const rowCountLabel = formatCount(remarks.length, "row");
  return (
    <>
      <SectionTitle title={TITLES[kind]} detail={rowCountLabel} />
      <ListPanel>
        {remarks.slice(0, INLINE_REMARK_COUNT).map((remark) => (
          <RemarkItem key={remark.lineNumber} remark={remark} />
        ))}
        {remarks.length > INLINE_REMARK_COUNT && (
          <Button
            label={`Show all ${rowCountLabel}`}
            variant="plain"
            size="small"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {kind === "skipped" && <ShareSkippedRowsButton preview={preview} />}
      </ListPanel>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={TITLES[kind]}
        subtitle={rowCountLabel}
        size="full"
      >
        <SheetList
          data={remarks}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => <RemarkItem remark={item} />}
        />
      </Sheet>
    </>
  );
}
