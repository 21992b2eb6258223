import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticEffect, Haptics } from "../haptics";

const PLAYER_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  play(effect) {
    // The call rejects on a device without a vibration motor, which needs no handling.
    PLAYER_BY_EFFECT[effect]().catch(() => {});
  },
};
