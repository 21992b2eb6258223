import { useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect, useEffectEvent, useState } from "react";

import { useActiveGame } from "../games";

/** Leaves time between two tabs for the first one to render, and for the user's input. */
export const PRELOAD_INTERVAL_MS = 200;

/**
 * Mounts the other tabs one at a time while Home is idle, so that each opens with its content.
 * Returns a function that mounts a tab at once, unless it has been preloaded.
 */
export function useTabPreload({ state, navigation }: BottomTabBarProps) {
  const queryClient = useQueryClient();
  const [preloadedTabs, setPreloadedTabs] = useState(["index"]);
  const nextTab = useActiveGame().modules.find((module) => !preloadedTabs.includes(module));
  const activeTab = state.routes[state.index]?.name;
  const isHomeVisible = useIsFocused() && activeTab === "index";

  function preloadTab(routeName: string): void {
    if (routeName !== activeTab && !preloadedTabs.includes(routeName)) {
      navigation.preload(routeName);
      setPreloadedTabs([...preloadedTabs, routeName]);
    }
  }

  const preloadTabIfIdle = useEffectEvent((routeName: string) => {
    if (queryClient.isFetching() === 0) {
      preloadTab(routeName);
    }
  });
  useEffect(() => {
    if (!isHomeVisible || nextTab === undefined) {
      return;
    }
    const intervalId = setInterval(() => preloadTabIfIdle(nextTab), PRELOAD_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHomeVisible, nextTab]);

  return preloadTab;
}
