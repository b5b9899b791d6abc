import { hasRole } from "@handrail/core/permissions.js";
import ActionRow from "../../components/Action/ActionRow.js";
import SiteTotals from "../../components/Dashboard/SiteTotals.js";
import FormRow from "../../components/Form/FormRow.js";
import DraftsSection from "../../components/Home/DraftsSection.js";
import NoticesButton from "../../components/Home/NoticesButton.js";
import WaitingSection from "../../components/Home/WaitingSection.js";
import ReportButtons from "../../components/Incident/ReportButtons.js";
import QueueRow from "../../components/Record/QueueRow.js";
import SyncBanner from "../../components/Outbox/SyncBanner.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import HeaderButtons from "../../components/ui/HeaderButtons.js";
import Loaded from "../../components/ui/Loaded.js";
import Screen from "../../components/ui/Screen.js";
import Section from "../../components/ui/Section.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useMyOpenActions } from "../../hooks/useActions.js";
import { useLastSite } from "../../hooks/useDirectoryData.js";
import { useDrafts, useSentForms } from "../../hooks/useForms.js";
import { useRefresh } from "../../hooks/useSync.js";

const ROWS_SHOWN = 3;

export default function HomeScreen({ navigation }) {
  const { me } = useDirectory();
  const drafts = useDrafts();
  const latest = useSentForms(ROWS_SHOWN).data;
  const actions = useMyOpenActions();
  const site = useLastSite();
  const refresh = useRefresh();

  const sent = latest?.filter((form) => form.status !== "queued") ?? [];
  const hasNoForms = drafts.data?.length === 0 && latest?.length === 0;
  const seeAll = (screen, params) => ({
    label: "See all",
    onPress: () => navigation.navigate(screen, params),
  });

  return (
    <Screen
      onRefresh={refresh}
      footer={<Button label="New form" icon="add" onPress={() => navigation.navigate("NewForm")} />}
    >
      <HeaderButtons>
        <NoticesButton />
      </HeaderButtons>
      <SyncBanner />
      <ReportButtons />
      {hasRole(me, "supervisor") && <QueueRow />}
      <WaitingSection />
      <Loaded query={drafts}>{(found) => <DraftsSection drafts={found} />}</Loaded>
      {hasNoForms && (
        <EmptyState
          icon="clipboard-outline"
          title="No forms yet – start an inspection"
          text="Forms work with or without signal."
        />
      )}
      {actions.length > 0 && (
        <Section title="My open actions" link={seeAll("Actions", { scope: "mine" })}>
          {actions.slice(0, ROWS_SHOWN).map((action) => (
            <ActionRow key={action.id} action={action} />
          ))}
        </Section>
      )}
      {site && <SiteTotals site={site} />}
      {sent.length > 0 && (
        <Section title="Recently sent" link={seeAll("SentForms")}>
          {sent.map((form) => (
            <FormRow key={form.id} form={form} at={form.submittedAt} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
