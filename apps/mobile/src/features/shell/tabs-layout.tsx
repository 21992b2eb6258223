import { LinearGradient } from "expo-linear-gradient";
import { Tabs } from "expo-router/js-tabs";

import { BottomInsetContext } from "../../components/ui";
import { usePalette } from "../../theme";
import { TabBar, useTabBarClearance } from "./tab-bar";

/** Fades scrolled content out behind the tab bar, so that none shows below it. */
function TabBarScrim() {
  const { background } = usePalette();
  const height = useTabBarClearance();
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.6]}
      style={{ position: "absolute", left: 0, right: 0, bottom: 0, height, pointerEvents: "none" }}
    />
  );
}

export function TabsLayout() {
  const backgroundColor = usePalette().background;
  return (
    <BottomInsetContext value={useTabBarClearance()}>
      <Tabs
        tabBar={(props) => (
          <>
            <TabBarScrim />
            <TabBar {...props} />
          </>
        )}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </BottomInsetContext>
  );
}
