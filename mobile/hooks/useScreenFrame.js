import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { use, useLayoutEffect, useState } from "react";
import { RefreshControl } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** What lies under a screen: the tab bar, which clears the home bar itself, or else the home bar. */
export function useBottomEdge() {
  const tabBar = use(BottomTabBarHeightContext) ?? 0;
  const { bottom } = useSafeAreaInsets();
  return { tabBar, inset: tabBar > 0 ? 0 : bottom };
}

export function usePullToRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }
  return onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;
}

export function useTitle(title) {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
