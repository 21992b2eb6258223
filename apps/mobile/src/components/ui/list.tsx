import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useState, type Ref } from "react";

import { useListPadding } from "./screen";

/** Rows are mounted ahead of the viewport up to twice this distance, in points. */
const DRAW_DISTANCE = 150;
const SCROLL_ANCHORING = { disabled: true };
/** By default FlashList fills its viewport two rows at a time, with a render and a layout for each. */
const SCREENFUL_BATCHES = { initialDrawBatchSize: 16 };
const SINGLE_ROW_BATCHES = { initialDrawBatchSize: 1 };

export type ListRef<Item> = FlashListRef<Item>;
export type ListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<ListRef<Item>>;
  /** Mounts the first rows one at a time, since only two or three of them fit the screen. */
  hasTallRows?: boolean;
};

/**
 * A virtualised list that fills a `Screen`, with gutters and room for the tab bar. Never change
 * `data` in a transition or through a deferred value: FlashList mutates its state while it renders,
 * so an interrupted render leaves it with indexes that the committed `data` lacks. Make a tall
 * header the first row: FlashList adds the height of `ListHeaderComponent` to its draw distance.
 */
export function List<Item>({ hasTallRows = false, ...props }: ListProps<Item>) {
  // Until the first scroll, opening the list or changing its data renders only the visible rows.
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
      onScroll={() => setHasScrolled(true)}
      overrideProps={hasTallRows ? SINGLE_ROW_BATCHES : SCREENFUL_BATCHES}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={useListPadding()}
      {...props}
    />
  );
}
