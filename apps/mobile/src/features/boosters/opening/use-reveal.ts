import { useCallback, useEffect, useState } from "react";

import { useAnnouncement } from "../../../components/ui";
import { useHaptics } from "../../../services";
import { useSaveRevealedCount } from "../hooks";
import type { OpenedPack } from "../pack";
import { describePull } from "../pull-labels";
import { EFFECTS_BY_RARITY } from "../rarity-effects";
import { advanceReveal, getRevealedCount, isRareTurning } from "./reveal-state";

type WrapperState = "sealed" | "torn" | "removed";

/** Tracks the opening of `pack` from its stored `revealedCount`, and stores each further step. */
export function useReveal(pack: OpenedPack, onFinish: () => void) {
  const { pulls } = pack;
  const playHaptic = useHaptics();
  const saveRevealedCount = useSaveRevealedCount(pack.id);
  const [wrapperState, setWrapperState] = useState<WrapperState>(
    pack.revealedCount > 0 ? "removed" : "sealed",
  );
  const [state, setState] = useState({ topIndex: pack.revealedCount, isFaceUp: false });
  const [lastShownIndex, setLastShownIndex] = useState(-1);
  const shownPull = lastShownIndex === state.topIndex ? pulls[lastShownIndex] : undefined;
  const isLocked = isRareTurning(state, pulls, lastShownIndex);

  useEffect(() => {
    if (shownPull) {
      playHaptic(EFFECTS_BY_RARITY[shownPull.card.rarity].haptic);
    }
  }, [playHaptic, shownPull]);
  useAnnouncement(shownPull && describePull(shownPull));

  const revealAll = () => {
    saveRevealedCount(pulls.length);
    onFinish();
  };
  const advance = () => {
    if (wrapperState !== "removed") {
      setWrapperState("torn");
      return;
    }
    if (isLocked) {
      return;
    }
    const nextState = advanceReveal(state, pulls);
    if (nextState.topIndex === pulls.length) {
      onFinish();
      return;
    }
    setState(nextState);
    saveRevealedCount(getRevealedCount(nextState));
  };

  return {
    wrapperState,
    state,
    /** The top card, from the moment in its flip when the face is visible. */
    shownPull,
    /** True while a rare is turning, so that fast taps cannot skip it unseen. */
    isLocked,
    advance,
    revealAll,
    removeWrapper: useCallback(() => setWrapperState("removed"), []),
    markFaceShown: useCallback(
      (pullIndex: number) => setLastShownIndex((index) => Math.max(index, pullIndex)),
      [],
    ),
  };
}
