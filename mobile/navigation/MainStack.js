import { hasRole } from "@handrail/core/permissions.js";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useDirectory } from "../context/DirectoryContext.js";
import SignInAgainScreen from "../screens/account/SignInAgainScreen.js";
import ActionDetailScreen from "../screens/actions/ActionDetailScreen.js";
import ActionEditorScreen from "../screens/actions/ActionEditorScreen.js";
import TemplateBuilderScreen from "../screens/admin/TemplateBuilderScreen.js";
import TemplatesScreen from "../screens/admin/TemplatesScreen.js";
import UsersAndSitesScreen from "../screens/admin/UsersAndSitesScreen.js";
import DocumentScreen from "../screens/documents/DocumentScreen.js";
import DocumentUploadScreen from "../screens/documents/DocumentUploadScreen.js";
import RegulationsScreen from "../screens/documents/RegulationsScreen.js";
import FormDetailScreen from "../screens/forms/FormDetailScreen.js";
import FormEditorScreen from "../screens/forms/FormEditorScreen.js";
import NewFormScreen from "../screens/forms/NewFormScreen.js";
import SentFormsScreen from "../screens/forms/SentFormsScreen.js";
import NoticesScreen from "../screens/home/NoticesScreen.js";
import OutboxScreen from "../screens/home/OutboxScreen.js";
import RecordsScreen from "../screens/review/RecordsScreen.js";
import SignOffQueueScreen from "../screens/review/SignOffQueueScreen.js";
import UrgentScreen from "../screens/review/UrgentScreen.js";
import { NAVIGATION_THEME } from "../styles/navigation.js";
import Tabs from "./Tabs.js";

const Stack = createNativeStackNavigator();

/** `role` is the least role that has the screen. It closes if the user loses that role. */
const SCREENS = [
  { name: "NewForm", title: "New form", component: NewFormScreen },
  // With an id, a draft that is already open further back is returned to, and not opened twice.
  {
    name: "FormEditor",
    title: "Form",
    component: FormEditorScreen,
    getId: ({ params }) => params.id,
  },
  { name: "FormDetail", title: "Form", component: FormDetailScreen },
  { name: "SentForms", title: "My sent forms", component: SentFormsScreen },
  { name: "Outbox", title: "Outbox", component: OutboxScreen },
  { name: "Notices", title: "Notices", component: NoticesScreen },
  { name: "SignInAgain", title: "Sign in", component: SignInAgainScreen },
  { name: "ActionEditor", title: "New action", component: ActionEditorScreen },
  { name: "ActionDetail", title: "Action", component: ActionDetailScreen },
  { name: "Document", title: "Document", component: DocumentScreen },
  { name: "Regulations", title: "Regulation lookup", component: RegulationsScreen },
  {
    name: "SignOffQueue",
    title: "Sign-off queue",
    component: SignOffQueueScreen,
    role: "supervisor",
  },
  { name: "Records", title: "Records", component: RecordsScreen, role: "supervisor" },
  { name: "Urgent", title: "Not acknowledged", component: UrgentScreen, role: "supervisor" },
  {
    name: "DocumentUpload",
    title: "New document",
    component: DocumentUploadScreen,
    role: "manager",
  },
  { name: "Templates", title: "Templates", component: TemplatesScreen, role: "admin" },
  { name: "TemplateBuilder", title: "Template", component: TemplateBuilderScreen, role: "admin" },
  {
    name: "UsersAndSites",
    title: "Users and sites",
    component: UsersAndSitesScreen,
    role: "admin",
  },
];

export default function MainStack() {
  const { me } = useDirectory();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: "minimal",
          headerBackButtonMenuEnabled: false,
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ title: "Home", headerShown: false }}
        />
        {SCREENS.filter(({ role = "worker" }) => hasRole(me, role)).map(
          ({ role: _role, title, ...screen }) => (
            <Stack.Screen key={screen.name} {...screen} options={{ title }} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
