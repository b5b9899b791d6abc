import FormRow from "../../components/Form/FormRow.js";
import EmptyState from "../../components/ui/EmptyState.js";
import ListScreen from "../../components/ui/ListScreen.js";
import { useUrgentForms } from "../../hooks/useRecords.js";

export default function UrgentScreen() {
  const forms = useUrgentForms();
  return (
    <ListScreen
      query={forms}
      renderItem={(form) => <FormRow form={form} at={form.urgentSince} />}
      empty={
        <EmptyState icon="checkmark-circle-outline" title="Everything urgent is acknowledged" />
      }
    />
  );
}
