import { createAnimations } from "@tamagui/animations-reanimated";
import { createTamagui, TamaguiProvider } from "@tamagui/core";
import { toast, Toast, type ToastItemRenderProps } from "@tamagui/toast";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { startTransition } from "react";
import { useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_SHADOW, GUTTER, ThemeScope } from "../../theme";
import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
/** Toasts appear below the header, so they cover neither its buttons nor the main action. */
const HEADER_CLEARANCE = 60;

interface ToastOptions {
  /** Adds a button, such as Undo. */
  action?: { label: string; onPress: () => void };
}

let nextToastId = 1;

/** Returns a function that dismisses the toast early. */
export function showToast(message: string, { action }: ToastOptions = {}): () => void {
  const toastId = nextToastId++;
  // As a transition, the toast does not delay the change that it reports.
  startTransition(() => {
    toast.success(message, {
      id: toastId,
      duration: action ? ACTION_DURATION_MS : DURATION_MS,
      action: action && { label: action.label },
      data: { onActionPress: action?.onPress },
    });
  });
  return () => void toast.dismiss(toastId);
}

export function showErrorToast(message: string): void {
  toast.error(message, { id: message, duration: ACTION_DURATION_MS });
}

const tamaguiConfig = createTamagui({
  tokens: { color: {}, space: {}, size: {}, radius: {}, zIndex: {} },
  themes: { light: {} },
  animations: createAnimations({ quick: { type: "timing", duration: 180 } }),
});

function renderToast({ toast: item, index, handleClose }: ToastItemRenderProps) {
  const isError = item.type === "error";
  const onActionPress = item.data?.onActionPress as (() => void) | undefined;
  return (
    <Toast.Item toast={item} index={index}>
      <ThemeScope colorScheme="dark" className="w-full">
        <View
          className="min-h-[52px] flex-row items-center gap-3 rounded-field border border-border bg-panel py-1 pl-4 pr-1"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Icon
            icon={isError ? CircleAlert : CircleCheck}
            color={isError ? "negative" : "positive"}
          />
          <Text variant="captionStrong" className="flex-1 py-2 pr-2">
            {item.title as string}
          </Text>
          {item.action && (
            <Button
              label={item.action.label}
              variant="plain"
              size="small"
              onPress={() => {
                handleClose();
                onActionPress?.();
              }}
            />
          )}
        </View>
      </ThemeScope>
    </Toast.Item>
  );
}

/** Renders the toasts. Mounted once, by the root layout. */
export function ToastHost() {
  const top = useSafeAreaInsets().top + HEADER_CLEARANCE;
  const width = useWindowDimensions().width - 2 * GUTTER;
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <Toast position="top-center" visibleToasts={1} reducedMotion={useReducedMotion()}>
        <Toast.Viewport
          portalToRoot={false}
          top={top}
          width={width}
          offset={{ top: 0, left: GUTTER, right: GUTTER }}
        >
          <Toast.List renderItem={renderToast} />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
}
