import type { Card } from "@cardloft/rules/cards";
import { normalizeSearchText } from "@cardloft/rules/text";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { View } from "react-native";

import { formatCount } from "../../../components/format";
import {
  Divider,
  EmptyState,
  QueryState,
  SearchField,
  Sheet,
  SheetList,
} from "../../../components/ui";
import { useDatabase } from "../../../database";
import { getPrintingsOptions } from "../hooks/query-options";
import { joinDetails } from "../labels";
import type { PrintingSummary } from "../queries/ownership-queries";
import { PrintingItem } from "./printing-item";

/** Fewer printings fit on one screen and need no search field. */
const MIN_SEARCHABLE_COUNT = 7;

function searchPrintings(printings: PrintingSummary[], searchText: string): PrintingSummary[] {
  if (searchText === "") {
    return printings;
  }
  const words = normalizeSearchText(searchText).split(" ");
  return printings.filter(({ card }) => {
    const label = normalizeSearchText(`${card.setName} ${card.setCode} ${card.collectorNo}`);
    return words.every((word) => label.includes(word));
  });
}

interface PrintingListProps {
  printings: PrintingSummary[];
  selectedCardId: string;
  onSelect: (card: Card) => void;
}

function PrintingList({ printings, selectedCardId, onSelect }: PrintingListProps) {
  const [searchText, setSearchText] = useState("");
  const matchingPrintings = searchPrintings(printings, searchText);
  return (
    <>
      {printings.length >= MIN_SEARCHABLE_COUNT && (
        <View className="px-4 pb-2">
          <SearchField
            placeholder="Set or collector number"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <SheetList
        data={matchingPrintings}
        keyExtractor={(printing) => printing.card.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <PrintingItem
            printing={item}
            isSelected={item.card.id === selectedCardId}
            onPress={() => onSelect(item.card)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No printing found"
            message="Try the set's name or its code."
          />
        }
      />
    </>
  );
}

/** Returns a function that starts the read of a `PrintingPickerSheet`. */
export function usePrefetchPrintings(): (card: Card) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return (card) => void queryClient.prefetchQuery(getPrintingsOptions(database, card.oracleId));
}

interface PrintingPickerSheetProps {
  /** The selected printing. */
  card: Card;
  onClose: () => void;
  /** Called after `onClose`. */
  onSelect: (card: Card) => void;
}

/** Lists every printing of a card, owned ones first. It is open while mounted. */
export function PrintingPickerSheet({ card, onClose, onSelect }: PrintingPickerSheetProps) {
  const query = useQuery(getPrintingsOptions(useDatabase(), card.oracleId));
  const subtitle = joinDetails([
    card.name,
    query.data && formatCount(query.data.printingCount, "printing"),
  ]);
  const selectPrinting = (printing: Card) => {
    onClose();
    onSelect(printing);
  };
  return (
    <Sheet isOpen onClose={onClose} title="Printings" subtitle={subtitle} size="full">
      <QueryState query={query} subject="the printings">
        {({ printings }) => (
          <PrintingList printings={printings} selectedCardId={card.id} onSelect={selectPrinting} />
        )}
      </QueryState>
    </Sheet>
  );
}
