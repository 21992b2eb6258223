import { Tabs } from "expo-router/js-tabs";

import { BottomInsetContext } from "../../components/ui";
import { usePalette } from "../../theme";
import { TabBar, useTabBarClearance } from "./tab-bar";

export function TabsLayout() {
  const backgroundColor = usePalette().background;
  return (
    <BottomInsetContext value={useTabBarClearance()}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </BottomInsetContext>
  );
}
