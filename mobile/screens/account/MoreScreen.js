import { ROLES } from "@handrail/core/accounts.js";
import { hasRole } from "@handrail/core/permissions.js";
import ProfileRows from "../../components/Account/ProfileRows.js";
import Button from "../../components/ui/Button.js";
import Row from "../../components/ui/Row.js";
import Screen from "../../components/ui/Screen.js";
import Section from "../../components/ui/Section.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useSignOut } from "../../hooks/useSignOut.js";

export default function MoreScreen({ navigation }) {
  const { me, organisation } = useDirectory();
  const { email } = useSession().session.user;
  const signOut = useSignOut();
  const link = (screen, icon, title) => (
    <Row icon={icon} title={title} onPress={() => navigation.navigate(screen)} />
  );

  return (
    <Screen>
      <Row
        icon="person"
        title={me.name}
        subtitle={`${ROLES[me.role]} at ${organisation.name}\n${email}`}
      />
      <Section title="My work">
        {link("SentForms", "paper-plane-outline", "My sent forms")}
        {link("Outbox", "cloud-upload-outline", "Outbox")}
        {link("Regulations", "library-outline", "Regulation lookup")}
      </Section>
      {hasRole(me, "supervisor") && (
        <Section title="Review">
          {link("SignOffQueue", "checkmark-done", "Sign-off queue")}
          {link("Records", "albums-outline", "Records")}
        </Section>
      )}
      {hasRole(me, "admin") && (
        <Section title="Admin">
          {link("Templates", "construct-outline", "Templates")}
          {link("UsersAndSites", "people-outline", "Users and sites")}
        </Section>
      )}
      <Section title="Account">
        <ProfileRows />
      </Section>
      <Button
        label="Sign out"
        icon="log-out-outline"
        kind="outline"
        tone="fail"
        onPress={signOut.run}
      />
    </Screen>
  );
}
