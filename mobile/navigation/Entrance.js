import { useEffect } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import OnboardingScreen from "../screens/account/OnboardingScreen.js";
import SignInScreen from "../screens/account/SignInScreen.js";
import StartingScreen from "../screens/account/StartingScreen.js";
import MemberApp from "./MemberApp.js";

/** Chooses between signing in, joining an organisation, and the app itself. */
export default function Entrance() {
  const { hideSplash } = useServices();
  const { session, loading } = useSession();
  const hasSomethingToShow = session !== undefined || loading.isError;

  useEffect(() => {
    if (hasSomethingToShow) hideSplash();
  }, [hasSomethingToShow, hideSplash]);

  if (session === undefined) return <StartingScreen query={loading} />;
  if (session?.user.orgId) return <MemberApp key={session.user.id} />;
  return session && !session.isExpired ? <OnboardingScreen /> : <SignInScreen />;
}
