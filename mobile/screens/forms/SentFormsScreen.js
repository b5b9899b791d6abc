import { useState } from "react";
import FormRow from "../../components/Form/FormRow.js";
import EmptyState from "../../components/ui/EmptyState.js";
import ListScreen from "../../components/ui/ListScreen.js";
import { useSentForms } from "../../hooks/useForms.js";

const PAGE_SIZE = 50;

export default function SentFormsScreen() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const forms = useSentForms(limit);

  return (
    <ListScreen
      query={forms}
      renderItem={(form) => <FormRow form={form} at={form.submittedAt} />}
      onEndReached={() => forms.data?.length === limit && setLimit(limit + PAGE_SIZE)}
      empty={
        <EmptyState
          icon="paper-plane-outline"
          title="Nothing sent yet"
          text="Forms that you submit are kept here, and can be read offline."
        />
      }
    />
  );
}
