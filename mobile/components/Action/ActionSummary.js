import { ACTION_TYPES, assignmentSchema, PRIORITIES } from "@handrail/core/actions.js";
import { mayOverseeAction, maySeeForm } from "@handrail/core/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useActionWork } from "../../hooks/useActions.js";
import { usePeople, useSite } from "../../hooks/useDirectoryData.js";
import { formatDate, joinParts } from "../../utils/format.js";
import FormModal from "../Modal/FormModal.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Fact from "../ui/Fact.js";
import Stack from "../ui/Stack.js";
import ActionBadges from "./ActionBadges.js";
import AssignmentFields from "./AssignmentFields.js";

export default function ActionSummary({ action }) {
  const navigation = useNavigation();
  const { me } = useDirectory();
  const assignee = usePeople().get(action.assigneeId);
  const site = useSite(action.siteId);
  const { reassign } = useActionWork();
  const [isReassigning, setIsReassigning] = useState(false);

  const { assigneeId, dueDate, formId, confidential } = action;
  // Whoever raised the action could see its form.
  const hasFormToOpen = formId && maySeeForm(me, { authorId: action.assignerId, confidential });

  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="title" role="heading">
          {action.title}
        </AppText>
        <AppText variant="caption">
          {joinParts(
            ACTION_TYPES[action.type],
            `${PRIORITIES[action.priority]} priority`,
            site?.name,
          )}
        </AppText>
      </Stack>
      <ActionBadges action={action} />
      <Fact label="Description" value={action.description} />
      <Fact label="Assignee" value={assignee?.name} />
      <Fact label="Due" value={formatDate(dueDate)} />
      {hasFormToOpen && (
        <Button
          label="Open its form"
          icon="clipboard-outline"
          kind="outline"
          onPress={() => navigation.push("FormDetail", { id: formId })}
        />
      )}
      {mayOverseeAction(me, action) && action.status !== "verified" && (
        <Button
          label="Change assignee or date"
          icon="swap-horizontal"
          kind="outline"
          onPress={() => setIsReassigning(true)}
        />
      )}
      {isReassigning && (
        <FormModal
          title="Assignee and due date"
          submitLabel="Save"
          schema={assignmentSchema}
          defaultValues={{ assigneeId, dueDate }}
          onSubmit={(assignment) => reassign(action, assignment)}
          onClose={() => setIsReassigning(false)}
        >
          {(form) => <AssignmentFields form={form} />}
        </FormModal>
      )}
    </Card>
  );
}
