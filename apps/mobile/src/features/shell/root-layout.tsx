import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { createContext, useContext, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { CardViewerHost } from "../../components/card";
import { ConfirmationHost, ToastHost } from "../../components/ui";
import { usePalette } from "../../theme";
import { AccessHost } from "../access";
import { ErrorBoundary } from "../recovery";
import { AppTheme } from "./app-theme";
import { BackgroundTasks } from "./background-tasks";
import { createQueryClient } from "./query-client";
import { Startup } from "./startup";

/** Content that an entry point adds above the screens. */
export const OverlayContext = createContext<ReactNode>(null);

function RootStack() {
  const backgroundColor = usePalette().background;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  const overlay = useContext(OverlayContext);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <AppTheme>
            <ErrorBoundary>
              <Startup>
                <BottomSheetModalProvider>
                  <RootStack />
                  <AccessHost />
                  <BackgroundTasks />
                  {overlay}
                </BottomSheetModalProvider>
                <ToastHost />
                <CardViewerHost />
                <ConfirmationHost />
              </Startup>
            </ErrorBoundary>
          </AppTheme>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
