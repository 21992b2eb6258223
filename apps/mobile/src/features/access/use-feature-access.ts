import { decideAccess, type GatedFeature } from "@cardloft/rules/access";
import { create } from "zustand";

import { useClockValue, useServices } from "../../services";
import { useEntitlements } from "./use-entitlements";

interface AccessRequest {
  feature: GatedFeature;
  resolve: (isUnlocked: boolean) => void;
}

/** The request that the lock sheet is showing. */
export const useAccessRequestStore = create<{ request: AccessRequest | null }>(() => ({
  request: null,
}));

export function settleAccessRequest(isUnlocked: boolean): void {
  useAccessRequestStore.getState().request?.resolve(isUnlocked);
  useAccessRequestStore.setState({ request: null });
}

/**
 * `requestAccess` resolves to true at once when `feature` is unlocked. Otherwise it opens the lock
 * sheet and resolves, when the sheet closes, to whether the user has unlocked it.
 */
export function useFeatureAccess(feature: GatedFeature) {
  const { now } = useServices();
  const entitlements = useEntitlements();
  const isUnlockedAt = (time: number) =>
    decideAccess(feature, entitlements, time).source !== "none";
  const isUnlocked = useClockValue(isUnlockedAt);

  async function requestAccess(): Promise<boolean> {
    if (isUnlockedAt(now())) {
      return true;
    }
    settleAccessRequest(false);
    return new Promise((resolve) => {
      useAccessRequestStore.setState({ request: { feature, resolve } });
    });
  }

  return { isUnlocked, requestAccess };
}
