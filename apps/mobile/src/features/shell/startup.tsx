import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useSession } from "../../api";
import { DatabaseContext, openAppDatabase, type AppDatabase } from "../../database";
import { useServices, useStoredValue, type Services } from "../../services";
import { FONT_ASSETS } from "../../theme";
import { FEATURE_FLAGS } from "../access";
import { ACTIVE_GAME } from "../games";
import { RecoveryScreen } from "../recovery";

async function openDatabase(services: Services): Promise<AppDatabase> {
  try {
    const catalogPath = await services.catalogStorage.prepareCatalogFile();
    return await openAppDatabase(await services.openConnection(), catalogPath);
  } catch (error) {
    services.crashReporter.reportUnhandledError(error);
    throw error;
  }
}

/** Holds the splash screen until the fonts, the stored state and the database have loaded. */
export function Startup({ children }: { children: ReactNode }) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isLoaded: isGameLoaded } = useStoredValue(ACTIVE_GAME);
  const { isLoaded: areFlagsLoaded } = useStoredValue(FEATURE_FLAGS);
  const { isLoaded: isSessionLoaded } = useSession();
  // A static query is exempt from invalidation, so the database opens once.
  const databaseQuery = useQuery({
    queryKey: ["database"],
    queryFn: () => openDatabase(services),
    staleTime: "static",
    gcTime: Infinity,
  });
  const isSettled =
    (areFontsLoaded || fontError !== null) &&
    isGameLoaded &&
    areFlagsLoaded &&
    isSessionLoaded &&
    !databaseQuery.isPending;

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  if (!databaseQuery.data) {
    return <RecoveryScreen failure="database" onRetry={() => void databaseQuery.refetch()} />;
  }
  return <DatabaseContext value={databaseQuery.data}>{children}</DatabaseContext>;
}
