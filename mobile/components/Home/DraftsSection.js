import { useNavigation } from "@react-navigation/native";
import { useDeleteDraft } from "../../hooks/useForms.js";
import { lastReturnOf } from "../../utils/history.js";
import FormRow from "../Form/FormRow.js";
import AppText from "../ui/AppText.js";
import IconButton from "../ui/IconButton.js";
import Section from "../ui/Section.js";

export default function DraftsSection({ drafts }) {
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft();
  if (drafts.length === 0) return null;

  return (
    <Section title="My drafts">
      {drafts.map((draft) => {
        const returned = lastReturnOf(draft);
        const bin = (
          <IconButton
            icon="trash-outline"
            label={`Delete the draft of ${draft.templateName}`}
            tone="neutral"
            onPress={() => deleteDraft.run(draft)}
          />
        );
        return (
          <FormRow
            key={draft.id}
            form={draft}
            at={draft.updatedAt}
            accessory={!returned && bin}
            onPress={() => navigation.navigate("FormEditor", { id: draft.id })}
          >
            {returned && (
              <AppText tone="waiting">{`${returned.userName}: ${returned.comment}`}</AppText>
            )}
          </FormRow>
        );
      })}
    </Section>
  );
}
