import { hasRole } from "@handrail/core/permissions.js";
import { countOf } from "@handrail/core/text.js";
import FormRow from "../../components/Form/FormRow.js";
import RecordFilters from "../../components/Record/RecordFilters.js";
import OfflineNote from "../../components/Outbox/OfflineNote.js";
import AppText from "../../components/ui/AppText.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import ListScreen from "../../components/ui/ListScreen.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useRecordCount, useRecords } from "../../hooks/useRecords.js";
import { useShareCsv } from "../../hooks/useSharing.js";

/** Its route's params are its filters, so that any dashboard figure can open it. */
export default function RecordsScreen({ navigation, route }) {
  const filters = route.params ?? {};
  const { me } = useDirectory();
  const records = useRecords(filters);
  const count = useRecordCount(filters);
  const shareCsv = useShareCsv();

  return (
    <ListScreen
      query={records}
      header={
        <>
          {records.data && <OfflineNote text="This list may be out of date." />}
          <RecordFilters filters={filters} onChange={navigation.setParams} />
          {count > 0 && <AppText variant="heading">{countOf(count, "record")}</AppText>}
        </>
      }
      renderItem={(form) => <FormRow form={form} at={form.countedAt} />}
      empty={
        <EmptyState
          icon="albums-outline"
          title="No records"
          text="No submitted form matches these filters."
        />
      }
      footer={
        hasRole(me, "manager") &&
        count > 0 && (
          <Button
            label="Export as CSV"
            icon="share-outline"
            kind="outline"
            isBusy={shareCsv.isRunning}
            onPress={() => shareCsv.run(filters)}
          />
        )
      }
    />
  );
}
