import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { createContext, useContext, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, ThemeScope, useScopedColorScheme, type ColorScheme } from "../../theme";

/** Height of whatever covers the bottom edge. Null means the safe area inset alone. */
export const BottomInsetContext = createContext<number | null>(null);

/** Bottom padding that keeps scrolled content clear of the tab bar and the home indicator. */
export function useBottomPadding(): number {
  const safeAreaInsets = useSafeAreaInsets();
  return (useContext(BottomInsetContext) ?? safeAreaInsets.bottom) + GAP;
}

/** `contentContainerStyle` for a virtualised list that fills a `Screen` or a full `Sheet`. */
export function useListPadding() {
  return { paddingHorizontal: GUTTER, paddingBottom: useBottomPadding() };
}

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays above the tab bar, the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Overrides the app's colour scheme, for screens that are always dark. */
  colorScheme?: ColorScheme;
  children: ReactNode;
}

export function Screen({ header, footer, colorScheme, children }: ScreenProps) {
  const inheritedColorScheme = useScopedColorScheme();
  const scheme = colorScheme ?? inheritedColorScheme;
  const safeAreaInsets = useSafeAreaInsets();
  const bottomInset = useContext(BottomInsetContext) ?? safeAreaInsets.bottom;
  const isFocused = useIsFocused();
  return (
    <ThemeScope colorScheme={scheme}>
      {isFocused && <StatusBar style={scheme === "dark" ? "light" : "dark"} />}
      <View className="flex-1 bg-background" style={{ paddingTop: safeAreaInsets.top }}>
        {header}
        <BottomInsetContext value={footer ? 0 : bottomInset}>
          <View className="flex-1">{children}</View>
        </BottomInsetContext>
        {footer && (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              className="gap-2 bg-background px-4 pt-2"
              style={{ paddingBottom: bottomInset + GAP }}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </ThemeScope>
  );
}

/** Room above the keyboard for a field's error message and the screen's footer. */
export const KEYBOARD_CLEARANCE = 112;

const ScrollContentContext = createContext<ReactNode>(null);

function ScrollContent() {
  return useContext(ScrollContentContext);
}

/** The scrolling body of a `Screen`, with gutters and gaps. Keeps the focused field visible. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const padding = useListPadding();
  // Through a context, new `children` do not render the scroll view and its animations again.
  return (
    <ScrollContentContext value={children}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...padding, paddingTop: 4, gap: GAP, flexGrow: 1 }}
      >
        <ScrollContent />
      </KeyboardAwareScrollView>
    </ScrollContentContext>
  );
}
