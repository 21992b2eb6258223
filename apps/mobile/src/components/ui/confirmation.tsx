import { Modal, View } from "react-native";
import { create } from "zustand";

import { ThemeScope, useScopedColorScheme } from "../../theme";
import { Button } from "./button";
import { Panel } from "./panel";
import { Text } from "./text";

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
  /** True when the requesting screen is dark, which some screens are under either theme. */
  isDark: boolean;
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Returns a function that opens a dialog and resolves to true when the user confirms. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const isDark = useScopedColorScheme() === "dark";
  return (request) =>
    new Promise((resolve) => {
      settleConfirmation(false);
      useConfirmationStore.setState({ pending: { ...request, isDark, resolve } });
    });
}

/** Renders the pending confirmation. Mounted once, by the root layout. */
export function ConfirmationHost() {
  const pending = useConfirmationStore((state) => state.pending);
  const appColorScheme = useScopedColorScheme();
  if (pending === null) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={pending.title}
      onRequestClose={() => settleConfirmation(false)}
    >
      <ThemeScope colorScheme={pending.isDark ? "dark" : appColorScheme}>
        <View className="flex-1 items-center justify-center bg-black/60 p-6">
          <Panel className="w-full max-w-96 gap-2 p-5">
            <Text role="heading" variant="heading">
              {pending.title}
            </Text>
            <Text color="subtle" className="pb-3">
              {pending.message}
            </Text>
            <Button
              label={pending.confirmLabel}
              colorRole={pending.isDestructive ? "negative" : "brand"}
              onPress={() => settleConfirmation(true)}
            />
            <Button
              label={pending.cancelLabel ?? "Cancel"}
              variant="plain"
              onPress={() => settleConfirmation(false)}
            />
          </Panel>
        </View>
      </ThemeScope>
    </Modal>
  );
}
