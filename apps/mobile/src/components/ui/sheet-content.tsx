import {
  createBottomSheetScrollableComponent,
  SCROLLABLE_TYPE,
  type BottomSheetScrollViewMethods,
  useBottomSheetScrollableCreator,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";

import { GAP } from "../../theme";
import { List, type ListProps } from "./list";
import { KEYBOARD_CLEARANCE, useListPadding } from "./screen";

const KeyboardAwareSheetScrollView = createBottomSheetScrollableComponent<
  BottomSheetScrollViewMethods,
  KeyboardAwareScrollViewProps
>(SCROLLABLE_TYPE.SCROLLVIEW, Animated.createAnimatedComponent(KeyboardAwareScrollView));

/** The scrolling body of a full `Sheet`, with gutters and gaps. Keeps the focused field visible. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const padding = useListPadding();
  return (
    <KeyboardAwareSheetScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, paddingTop: 4, gap: GAP }}
    >
      {children}
    </KeyboardAwareSheetScrollView>
  );
}

/** A virtualised list that fills a full `Sheet` and shares its drag gesture. */
export function SheetList<Item>(props: ListProps<Item>) {
  return <List renderScrollComponent={useBottomSheetScrollableCreator()} {...props} />;
}
