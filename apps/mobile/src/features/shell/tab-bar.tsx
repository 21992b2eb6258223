import type { BottomTabBarProps } from "expo-router/js-tabs";
import House from "lucide-react-native/icons/house";
import { Pressable, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Text } from "../../components/ui";
import { FLOATING_SHADOW, usePalette } from "../../theme";
import { MODULE_APPEARANCES, useActiveGame } from "../games";
import { useTabPreload } from "./use-tab-preload";

const BAR_HEIGHT = 68;
const BAR_MARGIN = 10;
/** Border plus padding. */
const BAR_INSET = 6;
/** The longest label fits a tab of this width at a font scale of 1. */
const LABELLED_TAB_WIDTH = 58;
const ICON_ONLY_TAB_WIDTH = 46;

/** Distance from the bottom of the screen to the top of the tab bar. */
export function useTabBarClearance(): number {
  return Math.max(useSafeAreaInsets().bottom, BAR_MARGIN) + BAR_HEIGHT;
}

/** Where the labels do not all fit, the active tab widens and alone shows its label. */
function useTabWidths(tabCount: number) {
  const { width, fontScale } = useWindowDimensions();
  const innerWidth = width - 2 * (BAR_MARGIN + BAR_INSET);
  const hasAllLabels = innerWidth / tabCount >= LABELLED_TAB_WIDTH * fontScale;
  const inactiveWidth = hasAllLabels ? innerWidth / tabCount : ICON_ONLY_TAB_WIDTH;
  return { hasAllLabels, inactiveWidth, activeWidth: innerWidth - inactiveWidth * (tabCount - 1) };
}

export function TabBar(props: BottomTabBarProps) {
  const { state, navigation } = props;
  const preloadTab = useTabPreload(props);
  const palette = usePalette();
  const tabs = [
    { routeName: "index", label: "Home", icon: House },
    ...useActiveGame().modules.map((module) => ({
      routeName: module,
      ...MODULE_APPEARANCES[module],
    })),
  ];
  const activeRouteName = state.routes[state.index]?.name;
  const activeIndex = tabs.findIndex((tab) => tab.routeName === activeRouteName);
  const { hasAllLabels, inactiveWidth, activeWidth } = useTabWidths(tabs.length);
  const selectorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(activeIndex * inactiveWidth, { duration: 200 }) }],
  }));

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      aria-label="Sections"
      className="absolute flex-row rounded-full border border-border bg-panel"
      style={{
        left: BAR_MARGIN,
        right: BAR_MARGIN,
        bottom: useTabBarClearance() - BAR_HEIGHT,
        height: BAR_HEIGHT,
        padding: BAR_INSET - 1,
        boxShadow: FLOATING_SHADOW,
      }}
    >
      <Animated.View
        style={[
          {
            position: "absolute",
            top: BAR_INSET - 1,
            bottom: BAR_INSET - 1,
            left: BAR_INSET - 1,
            width: activeIndex < 0 ? 0 : activeWidth,
            borderRadius: BAR_HEIGHT,
            backgroundColor: palette.brand.container,
          },
          selectorStyle,
        ]}
      />
      {tabs.map(({ routeName, label, icon }, index) => {
        const isActive = index === activeIndex;
        const color = isActive ? "brand" : "subtle";
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPressIn={() => preloadTab(routeName)}
            onPress={() => selectTab(routeName)}
            className="items-center justify-center gap-0.5 active:opacity-60"
            style={{ width: isActive ? activeWidth : inactiveWidth }}
          >
            <Icon icon={icon} size={22} color={color} />
            {(hasAllLabels || isActive) && (
              <Text variant="tiny" color={color} numberOfLines={1}>
                {label}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
