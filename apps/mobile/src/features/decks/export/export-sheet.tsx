import { EXPORT_FORMATS, type ExportFormat } from "@cardloft/formats/decklist";
import { sumCounts } from "@cardloft/rules/deck";
import { useMutation } from "@tanstack/react-query";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { View } from "react-native";

import { formatCount } from "../../../components/format";
import {
  Banner,
  Button,
  EmptyState,
  Panel,
  SegmentedControl,
  Sheet,
  showErrorToast,
  showToast,
  Text,
} from "../../../components/ui";
import { useServices } from "../../../services";
import type { TextFile } from "../../../services/files";
import { ComingSoon, useFeatureFlag } from "../../access";
import type { Deck } from "../deck-queries";
import { createExportFile } from "./export-file";

const FORMAT_DESCRIPTIONS: Record<ExportFormat, { label: string; hint: string }> = {
  text: { label: "Text", hint: "For Moxfield, Archidekt and messages. Keeps your printings." },
  arena: { label: "Arena", hint: "Copy it, then choose Import on Arena's Decks screen." },
  mtgo: { label: "MTGO", hint: "Card names only. A commander goes in the sideboard." },
  csv: { label: "CSV", hint: "For spreadsheets and backups. Keeps your printings." },
};
const SEGMENTS = EXPORT_FORMATS.map((value) => ({
  value,
  label: FORMAT_DESCRIPTIONS[value].label,
}));
const PREVIEW_LINE_COUNT = 7;

/** Open while mounted. */
export function ExportSheet({ deck, onClose }: { deck: Deck; onClose: () => void }) {
  const isEnabled = useFeatureFlag("export");
  return (
    <Sheet isOpen onClose={onClose} title="Export deck" subtitle={deck.name}>
      {isEnabled ? <ExportOptions deck={deck} /> : <ComingSoon featureName="Export" />}
    </Sheet>
  );
}

function ExportPreview({ text }: { text: string }) {
  const lines = text.split(/\r?\n/).filter((line) => line !== "" && !line.startsWith("//"));
  return (
    <Panel className="px-4 py-3">
      {Array.from({ length: PREVIEW_LINE_COUNT }, (_, index) => (
        <Text key={index} variant="caption" numberOfLines={1}>
          {lines[index] || "\u00A0"}
        </Text>
      ))}
    </Panel>
  );
}

function ExportOptions({ deck }: { deck: Deck }) {
  const { clipboard, files } = useServices();
  const [exportFormat, setExportFormat] = useState<ExportFormat>("text");
  const sharing = useMutation({
    mutationFn: (file: TextFile) => files.shareTextFile(file),
    onError: () => showErrorToast("The deck couldn't be shared. Try again, or copy it instead."),
  });
  if (deck.entries.length === 0) {
    return <EmptyState icon={Share} title="Nothing to export" message="Add some cards first." />;
  }

  const file = createExportFile(deck, exportFormat);
  const unavailableCount = sumCounts(deck.entries.filter(({ card }) => card === null));
  const copyText = () => {
    clipboard.setString(file.text);
    showToast("Decklist copied");
  };
  return (
    <>
      <SegmentedControl
        label="File format"
        segments={SEGMENTS}
        value={exportFormat}
        onChange={setExportFormat}
      />
      <Text variant="caption" color="subtle" className="min-h-9">
        {FORMAT_DESCRIPTIONS[exportFormat].hint}
      </Text>
      <ExportPreview text={file.text} />
      {unavailableCount > 0 && exportFormat !== "csv" && (
        <Banner
          icon={TriangleAlert}
          colorRole="warning"
          message={`Only CSV includes the ${formatCount(unavailableCount, "unavailable card")}.`}
        />
      )}
      <View className="flex-row gap-3">
        <Button label="Copy" icon={Copy} variant="tonal" className="flex-1" onPress={copyText} />
        <Button
          label="Share"
          icon={Share}
          className="flex-1"
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(file)}
        />
      </View>
    </>
  );
}
