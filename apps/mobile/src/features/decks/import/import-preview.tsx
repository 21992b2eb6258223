import type { Card } from "@cardloft/rules/cards";
import {
  assignCommanders,
  DECK_ZONES,
  getZoneEntries,
  sumCounts,
  type DeckEntry,
} from "@cardloft/rules/deck";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { formatCount } from "../../../components/format";
import { BackHeader, Button, List, Screen, type ListRef } from "../../../components/ui";
import { fitDeckName, ZONE_LABELS } from "../deck-details";
import { NameAndFormatFields, useDeckDetailsForm } from "../deck-details-sheet";
import { useCreateDeck } from "../use-create-deck";
import { CommanderQuestion } from "./commander-question";
import { FixLineSheet } from "./fix-line-sheet";
import { ImportNotes } from "./import-notes";
import { buildEntries, findCommanders, inferFormat } from "./import-plan";
import { buildPreviewItems, type PreviewItem } from "./preview-items";
import { PreviewRow } from "./preview-row";
import type { ResolvedDecklist, ResolvedLine } from "./resolve-decklist";

function describeZones(entries: readonly DeckEntry[]): string {
  return DECK_ZONES.filter(
    (zone) => zone === "main" || entries.some((entry) => entry.zone === zone),
  )
    .map((zone) => `${ZONE_LABELS[zone]} ${sumCounts(getZoneEntries(entries, zone))}`)
    .join(" · ");
}

function getDefaultDetails(decklist: ResolvedDecklist) {
  const format = inferFormat(decklist);
  const commander = format === "commander" ? findCommanders(decklist.lines).cards[0] : undefined;
  const name = fitDeckName(decklist.name ?? commander?.faces[0].name ?? "Imported deck");
  return { name, format, game: "mtg" } as const;
}

const FORM_ROW = { type: "form" } as const;

interface ImportPreviewProps {
  decklist: ResolvedDecklist;
  onBack: () => void;
  onCreated: (deckId: string) => void;
}

export function ImportPreview({ decklist, onBack, onCreated }: ImportPreviewProps) {
  const [lines, setLines] = useState(decklist.lines);
  const [selectedLine, setSelectedLine] = useState<ResolvedLine | null>(null);
  const [confirmedCommanders, setConfirmedCommanders] = useState<Card[] | null>(null);
  const [defaultDetails] = useState(() => getDefaultDetails(decklist));
  const { control, handleSubmit } = useDeckDetailsForm(defaultDetails);
  const isCommanderDeck = useWatch({ control, name: "format" }) === "commander";
  const creation = useCreateDeck(onCreated);
  const listRef = useRef<ListRef<PreviewItem | typeof FORM_ROW>>(null);

  const listedEntries = buildEntries(lines);
  const foundCommanders = findCommanders(lines);
  const commanders = confirmedCommanders ?? foundCommanders.cards;
  const entries = assignCommanders(listedEntries, isCommanderDeck ? commanders : []);

  const importDeck = () =>
    handleSubmit(
      (details) => creation.mutate({ ...details, sourceDraftId: null, entries }),
      () => listRef.current?.scrollToTop({ animated: true }),
    )();
  const form = (
    <View className="gap-3 pt-1">
      <ImportNotes lines={lines} />
      <NameAndFormatFields control={control} />
      {isCommanderDeck && foundCommanders.isInferred && (
        <CommanderQuestion
          entries={listedEntries}
          commanders={commanders}
          isConfirmed={confirmedCommanders !== null}
          onConfirm={setConfirmedCommanders}
        />
      )}
    </View>
  );
  return (
    <Screen
      header={
        <BackHeader title="Check your deck" subtitle={describeZones(entries)} onBack={onBack} />
      }
      footer={
        <Button
          label={`Import ${formatCount(sumCounts(entries), "card")}`}
          isDisabled={entries.length === 0}
          isLoading={creation.isPending}
          onPress={() => void importDeck()}
        />
      }
    >
      <List
        ref={listRef}
        data={[FORM_ROW, ...buildPreviewItems(lines, entries)]}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === "form" ? form : <PreviewRow item={item} onFix={setSelectedLine} />
        }
      />
      {selectedLine && (
        <FixLineSheet
          line={selectedLine}
          onClose={() => setSelectedLine(null)}
          onFix={(replacement) => {
            setLines(lines.map((line) => (line === selectedLine ? replacement : line)));
            setSelectedLine(null);
          }}
        />
      )}
    </Screen>
  );
}
