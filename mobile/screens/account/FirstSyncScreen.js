import { ActivityIndicator } from "react-native";
import WelcomePage from "../../components/Account/WelcomePage.js";
import Button from "../../components/ui/Button.js";
import { useSignOut } from "../../hooks/useSignOut.js";
import { useSendNow, useSyncStatus } from "../../hooks/useSync.js";
import { colors } from "../../styles/theme.js";
import SignInScreen from "./SignInScreen.js";

function obstacleOf({ isDeactivated, isReachable, storageProblem }) {
  if (isDeactivated) return "Your account is deactivated. Tell your supervisor.";
  if (storageProblem) return "Handrail cannot save to this phone. Its storage may be full.";
  return isReachable
    ? null
    : "This first step needs a connection. It goes on when you have signal.";
}

export default function FirstSyncScreen() {
  const status = useSyncStatus();
  const tryAgain = useSendNow();
  const signOut = useSignOut();
  const obstacle = obstacleOf(status);
  if (status.isExpired) return <SignInScreen />;

  return (
    <WelcomePage
      title="Getting ready"
      text={obstacle ?? "Fetching your sites and forms, so that they work offline."}
    >
      {obstacle ? (
        <Button label="Try again" onPress={tryAgain} />
      ) : (
        <ActivityIndicator size="large" color={colors.primary} />
      )}
      <Button label="Sign out" kind="plain" onPress={signOut.run} />
    </WelcomePage>
  );
}
