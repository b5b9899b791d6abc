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
// Five labels fit at 320 pt only if each gets a share of the bar that suits its length.
const SHARES = { Home: 50, Dashboard: 80, Actions: 58, Documents: 84, More: 48 };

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
      screenOptions={({ route }) => ({
        tabBarItemStyle: isReviewer && { flex: SHARES[route.name] },
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        headerTitleAlign: "left",
        headerTitleContainerStyle: styles.title,
        headerRightContainerStyle: styles.headerButtons,
      })}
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
          options={withIcon("stats-chart")}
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
        options={withIcon("document-text")}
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
  // A long organisation name must leave room for the notices button.
  title: { maxWidth: "60%" },
  headerButtons: { paddingRight: space.sm },
});
