import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { ErrorState } from "../../components/ui";
import { DatabaseContext, openAppDatabase, type AppDatabase } from "../../database";
import { useServices, useStoredValue, type Services } from "../../services";
import { FONT_ASSETS } from "../../theme";
import { ACTIVE_GAME } from "../games";

async function openDatabase(services: Services): Promise<AppDatabase> {
  try {
    const catalogPath = await services.catalogStorage.prepareCatalogFile();
    return await openAppDatabase(await services.openConnection(), catalogPath);
  } catch (error) {
    services.crashReporter.reportUnhandledError(error);
    throw error;
  }
}

/** Holds the splash screen until the fonts, the preferences and the database have loaded. */
export function Startup({ children }: { children: ReactNode }) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isLoaded: isGameLoaded } = useStoredValue(ACTIVE_GAME);
  // A static query is exempt from invalidation, so the database opens once.
  const databaseQuery = useQuery({
    queryKey: ["database"],
    queryFn: () => openDatabase(services),
    staleTime: "static",
    gcTime: Infinity,
  });
  const isSettled =
    (areFontsLoaded || fontError !== null) && isGameLoaded && !databaseQuery.isPending;

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  if (!databaseQuery.data) {
    return (
      <ErrorState title="Couldn't open your data" onRetry={() => void databaseQuery.refetch()} />
    );
  }
  return <DatabaseContext value={databaseQuery.data}>{children}</DatabaseContext>;
}
