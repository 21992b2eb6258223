import { useMutation, useQueryClient } from "@tanstack/react-query";
import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState } from "react";
import { Platform, View } from "react-native";
import { useStore, type StoreApi } from "zustand";

import { Button, Chip, ListPanel, SectionTitle, Sheet, SwitchItem } from "../../src/components/ui";
import {
  ACCESS_QUERY_KEY,
  FEATURE_FLAGS,
  FLAG_NAMES,
  usePurchase,
  type FeatureFlag,
} from "../../src/features/access";
import { useStoredValue } from "../../src/services";
import type { FakeAds } from "../stand-ins/ads";
import type { FakeBilling } from "../stand-ins/billing";
import { IGNORES_SERVER_FLAGS } from "./server-flags";

const PURCHASE_OUTCOMES = ["purchased", "pending", "cancelled", "failed", "unavailable"] as const;
const AD_OUTCOMES = ["completed", "cancelled", "failed", "unavailable"] as const;

interface OutcomePickerProps<Outcome> {
  title: string;
  outcomes: readonly NoInfer<Outcome>[];
  controls: StoreApi<{ outcome: Outcome }>;
}

function OutcomePicker<Outcome extends string>(props: OutcomePickerProps<Outcome>) {
  const { title, outcomes, controls } = props;
  const selectedOutcome = useStore(controls).outcome;
  return (
    <>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {outcomes.map((outcome) => (
          <Chip
            key={outcome}
            role="radio"
            label={outcome}
            isSelected={outcome === selectedOutcome}
            onPress={() => controls.setState({ outcome })}
          />
        ))}
      </View>
    </>
  );
}

function FlagSwitches() {
  const flags = useStoredValue(FEATURE_FLAGS);
  const ignoresServerFlags = useStoredValue(IGNORES_SERVER_FLAGS);
  return (
    <ListPanel>
      {(Object.keys(FLAG_NAMES) as FeatureFlag[]).map((flag) => (
        <SwitchItem
          key={flag}
          title={FLAG_NAMES[flag]}
          value={flags.value[flag]}
          onChange={(isEnabled) => {
            ignoresServerFlags.setValue(true);
            flags.setValue({ ...flags.value, [flag]: isEnabled });
          }}
        />
      ))}
      <SwitchItem
        title="Ignore the server's flags"
        value={ignoresServerFlags.value}
        onChange={ignoresServerFlags.setValue}
      />
    </ListPanel>
  );
}

/** Exercises the error boundary and the recovery screen. */
function RenderErrorButton() {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) {
    throw new Error("Rendering error requested from the control panel");
  }
  return (
    <Button
      label="Throw a rendering error"
      variant="tonal"
      colorRole="negative"
      onPress={() => setShouldThrow(true)}
    />
  );
}

/** Opens from the Expo dev menu on a phone and with F2 in a browser, so it covers no control. */
function useOpenShortcut(setIsOpen: (isOpen: boolean) => void): void {
  useEffect(() => {
    if (Platform.OS !== "web") {
      const callback = () => setIsOpen(true);
      void registerDevMenuItems([{ name: "Control panel", callback, shouldCollapse: true }]);
      return;
    }
    const handleKeyDown = (event: KeyboardEvent) => event.key === "F2" && setIsOpen(true);
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, [setIsOpen]);
}

/** Sets the outcomes of the fake billing and ads, and switches the feature flags. */
export function ControlPanel({ billing, ads }: { billing: FakeBilling; ads: FakeAds }) {
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const { data: purchase } = usePurchase();
  const { mutate: setOwnsPremium } = useMutation({
    mutationFn: (ownsPremium: boolean) =>
      ownsPremium ? billing.grantPremium() : billing.revokePremium(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY }),
  });
  useOpenShortcut(setIsOpen);

  function closePanel() {
    setIsOpen(false);
    void queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY });
  }

  return (
    <Sheet isOpen={isOpen} title="Control panel" subtitle="Development only" onClose={closePanel}>
      <OutcomePicker title="Next ad" outcomes={AD_OUTCOMES} controls={ads.controls} />
      <OutcomePicker
        title="Next purchase"
        outcomes={PURCHASE_OUTCOMES}
        controls={billing.controls}
      />
      <ListPanel>
        <SwitchItem title="Owns Premium" value={Boolean(purchase)} onChange={setOwnsPremium} />
      </ListPanel>
      <SectionTitle title="Feature flags" />
      <FlagSwitches />
      <RenderErrorButton />
    </Sheet>
  );
}
