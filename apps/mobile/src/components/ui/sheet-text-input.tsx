import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ComponentRef } from "react";
import type { TextInputProps } from "react-native";

import { useHasSheetOpened } from "./use-has-sheet-opened";

function AutoFocusInput(props: TextInputProps) {
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const hasSheetOpened = useHasSheetOpened();
  useEffect(() => {
    if (hasSheetOpened) {
      inputRef.current?.focus();
    }
  }, [hasSheetOpened]);
  return <BottomSheetTextInput ref={inputRef} {...props} />;
}

/**
 * The input for which a sheet rises above the keyboard. `autoFocus` waits until the sheet is in
 * view, because focusing an off-screen field would scroll the sheet's content.
 */
export function SheetTextInput({ autoFocus, ...props }: TextInputProps) {
  return autoFocus ? <AutoFocusInput {...props} /> : <BottomSheetTextInput {...props} />;
}
