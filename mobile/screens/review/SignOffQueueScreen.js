import { KINDS } from "@handrail/core/forms.js";
import { watchedSiteIds } from "@handrail/core/permissions.js";
import { useState } from "react";
import FormRow from "../../components/Form/FormRow.js";
import UrgentBanner from "../../components/Incident/UrgentBanner.js";
import FilterChip from "../../components/Input/FilterChip.js";
import SiteFilter from "../../components/Input/SiteFilter.js";
import OfflineNote from "../../components/Outbox/OfflineNote.js";
import AppText from "../../components/ui/AppText.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Inline from "../../components/ui/Inline.js";
import ListScreen from "../../components/ui/ListScreen.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useSignOffQueue, useUrgentForms } from "../../hooks/useRecords.js";
import { optionsOf } from "../../utils/options.js";

export default function SignOffQueueScreen() {
  const { me } = useDirectory();
  const [siteId, setSiteId] = useState(null);
  const [kind, setKind] = useState(null);
  const queue = useSignOffQueue({ siteId, kind });
  const urgent = useUrgentForms();

  return (
    <ListScreen
      query={queue}
      header={
        <>
          {queue.data && (
            <OfflineNote text="This list may be out of date, and signing off needs a connection." />
          )}
          <UrgentBanner forms={urgent.data} />
          <Inline>
            <SiteFilter
              anyLabel={watchedSiteIds(me) ? "My sites" : "All sites"}
              value={siteId}
              onChange={setSiteId}
            />
            <FilterChip
              title="Kind"
              anyLabel="All kinds"
              options={optionsOf(KINDS)}
              value={kind}
              onChange={setKind}
            />
          </Inline>
        </>
      }
      renderItem={(form) => (
        <FormRow form={form} at={form.lastReceivedAt}>
          {form.authorId === me.id && (
            <AppText variant="caption">Yours, so someone else signs it off.</AppText>
          )}
        </FormRow>
      )}
      empty={
        <EmptyState
          icon="checkmark-done"
          title="Nothing to sign off"
          text="Submitted forms appear here, oldest first."
        />
      }
    />
  );
}
