import { hasRole } from "@handrail/core/permissions.js";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/ui/Icon.js";
import { useDirectory } from "../context/DirectoryContext.js";
import { useServices } from "../context/ServicesContext.js";
import { useMyOpenActions } from "../hooks/useActions.js";
import { useSentForms } from "../hooks/useForms.js";
import { useLaunch } from "../hooks/useLaunch.js";
import { useNotificationPermission } from "../hooks/useNotices.js";
import MoreScreen from "../screens/account/MoreScreen.js";
import ActionsScreen from "../screens/actions/ActionsScreen.js";
import DocumentsScreen from "../screens/documents/DocumentsScreen.js";
import HomeScreen from "../screens/home/HomeScreen.js";
import DashboardScreen from "../screens/review/DashboardScreen.js";
import { colors, space } from "../styles/theme.js";

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 58;

function withIcon(name, options) {
  const tabBarIcon = ({ focused, color }) => (
    <Icon name={focused ? name : `${name}-outline`} size={24} color={color} />
  );
  return { tabBarIcon, ...options };
}

export default function Tabs() {
  const { push } = useServices();
  const { me, organisation } = useDirectory();
  const insets = useSafeAreaInsets();
  const isReviewer = hasRole(me, "supervisor");
  const toDo = useMyOpenActions().length;
  const hasSentForm = useSentForms(1).data?.length > 0;

  useLaunch();
  // A worker is asked only once there is something that they could be told about.
  const mayNotify = useNotificationPermission({ isWanted: isReviewer || hasSentForm || toDo > 0 });
  useEffect(() => {
    if (mayNotify) push.setBadge(toDo);
  }, [push, mayNotify, toDo]);

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        headerRightContainerStyle: styles.headerButtons,
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={withIcon("home", { headerTitle: organisation.name })}
      />
      {isReviewer && (
        <Tab.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={withIcon("stats-chart", { tabBarItemStyle: styles.wide })}
        />
      )}
      <Tab.Screen
        name="Actions"
        component={ActionsScreen}
        options={withIcon(
          "flag",
          toDo > 0 && { tabBarBadge: toDo, tabBarAccessibilityLabel: `Actions, ${toDo} to do` },
        )}
      />
      <Tab.Screen
        name="Documents"
        component={DocumentsScreen}
        options={withIcon("document-text", { tabBarItemStyle: styles.wide })}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={withIcon("ellipsis-horizontal-circle")}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 13 },
  // The long labels need more than an equal share to fit at 320 pt.
  wide: { flex: 1.35 },
  headerButtons: { paddingRight: space.sm },
});
