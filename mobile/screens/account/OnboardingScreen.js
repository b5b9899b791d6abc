import { ROLES } from "@handrail/core/accounts.js";
import NameStep from "../../components/Account/NameStep.js";
import OrganisationSetup from "../../components/Account/OrganisationSetup.js";
import WelcomePage from "../../components/Account/WelcomePage.js";
import Banner from "../../components/ui/Banner.js";
import Button from "../../components/ui/Button.js";
import { useSession } from "../../context/SessionContext.js";
import { useOnboarding } from "../../hooks/useAccount.js";
import { useSignOut } from "../../hooks/useSignOut.js";
import { useTask } from "../../hooks/useTask.js";
import StartingScreen from "./StartingScreen.js";

export default function OnboardingScreen() {
  const { user } = useSession().session;
  const { invitations, giveName, join, found } = useOnboarding();
  const joining = useTask("Could not join", join);
  const signOut = useSignOut();

  if (!invitations.data) return <StartingScreen query={invitations} />;
  if (!user.name) return <NameStep suggestion={invitations.data[0]?.name} onSubmit={giveName} />;
  const isInvited = invitations.data.length > 0;

  return (
    <WelcomePage title={`Hello, ${user.name}`} text={user.email}>
      {invitations.data.map((invitation) => (
        <Banner
          key={invitation.id}
          tone="primary"
          icon="mail-open-outline"
          title="You are invited"
          text={`Your role: ${ROLES[invitation.role]}`}
        >
          <Button
            label={`Join ${invitation.organisationName}`}
            isBusy={joining.isRunning}
            onPress={() => joining.run(invitation)}
          />
        </Banner>
      ))}
      {!isInvited && (
        <Banner
          tone="neutral"
          icon="mail-outline"
          title="Joining your employer?"
          text="Ask their admin to invite this address."
        >
          <Button
            label="Check for an invitation"
            kind="outline"
            isBusy={invitations.isFetching}
            onPress={invitations.refetch}
          />
        </Banner>
      )}
      <OrganisationSetup isMainChoice={!isInvited} onSubmit={found} />
      <Button label="Sign out" kind="plain" onPress={signOut.run} />
    </WelcomePage>
  );
}
