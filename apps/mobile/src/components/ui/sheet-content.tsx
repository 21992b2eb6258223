import { BottomSheetScrollView, useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

import { GAP } from "../../theme";
import { useListPadding } from "./screen";

/** The scrolling body of a full `Sheet`, with gutters and gaps. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const padding = useListPadding();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, paddingTop: 4, gap: GAP }}
    >
      {children}
    </BottomSheetScrollView>
  );
}

/** A virtualised list that fills a full `Sheet` and shares its drag gesture. */
export function SheetList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const padding = useListPadding();
  const scrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      renderScrollComponent={scrollComponent}
      {...props}
    />
  );
}
