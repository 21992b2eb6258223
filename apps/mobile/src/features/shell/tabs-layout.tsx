import { Tabs } from "expo-router/js-tabs";
import { View } from "react-native";

import { BottomInsetContext } from "../../components/ui";
import { getGradientStyle, usePalette } from "../../theme";
import { TabBar, useTabBarClearance } from "./tab-bar";

/** Fades scrolled content out behind the tab bar, so that none shows below it. */
function TabBarScrim() {
  const { background } = usePalette();
  const height = useTabBarClearance();
  return (
    <View
      className="absolute inset-x-0 bottom-0"
      style={{
        height,
        pointerEvents: "none",
        ...getGradientStyle([`${background}00`, `${background} 60%`], "to bottom"),
      }}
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
