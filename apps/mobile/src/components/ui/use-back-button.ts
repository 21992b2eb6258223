import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Handles Android's back button while mounted. The component that mounted last takes priority. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
