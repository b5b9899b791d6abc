import { useEffect } from "react";
import { useSyncStatus } from "../../hooks/useSync.js";
import SignInScreen from "./SignInScreen.js";

/** Renews an expired sign-in without leaving the app, which stays usable behind it. */
export default function SignInAgainScreen({ navigation }) {
  const { isExpired } = useSyncStatus();
  useEffect(() => {
    if (!isExpired) navigation.goBack();
  }, [isExpired, navigation]);
  return <SignInScreen />;
}
