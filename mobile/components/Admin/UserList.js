import { invitationSchema, ROLES, userChangeSchema } from "@handrail/core/accounts.js";
import { useState } from "react";
import { useAdminWork, useUsersAndInvitations } from "../../hooks/useAdmin.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useTask } from "../../hooks/useTask.js";
import { optionsOf } from "../../utils/options.js";
import Bound from "../Input/Bound.js";
import CheckField from "../Input/CheckField.js";
import ChoiceField from "../Input/ChoiceField.js";
import EmailField from "../Input/EmailField.js";
import FormModal from "../Modal/FormModal.js";
import Badge from "../ui/Badge.js";
import Button from "../ui/Button.js";
import IconButton from "../ui/IconButton.js";
import Inline from "../ui/Inline.js";
import ListScreen from "../ui/ListScreen.js";
import Row from "../ui/Row.js";

const ROLE_DESCRIPTIONS = {
  worker: "Fills in forms and works on actions",
  supervisor: "Also signs off, and sees the dashboard",
  manager: "Also sees confidential reports, closes incidents and manages documents",
  admin: "Also manages templates, users and sites",
};
const ROLE_OPTIONS = optionsOf(ROLES).map((option) => ({
  ...option,
  description: ROLE_DESCRIPTIONS[option.value],
}));

function PersonRow({ person, ...props }) {
  return (
    <Row
      icon={person.isInvitation ? "mail-outline" : "person-outline"}
      title={person.name || person.email}
      subtitle={person.name && person.email}
      {...props}
    >
      <Inline gap="xs" wrap>
        <Badge label={ROLES[person.role]} icon="id-card-outline" />
        {person.isInvitation && <Badge label="Invited" icon="time-outline" tone="waiting" />}
        {person.active === false && (
          <Badge label="Deactivated" icon="person-remove-outline" tone="fail" />
        )}
      </Inline>
    </Row>
  );
}

export default function UserList({ header }) {
  const people = useUsersAndInvitations();
  const work = useAdminWork();
  const confirm = useConfirm();
  const [isInviting, setIsInviting] = useState(false);
  const [edited, setEdited] = useState(null);

  const withdraw = useTask("Could not withdraw the invitation", async ({ id, email }) => {
    const question = {
      title: "Withdraw this invitation?",
      message: `${email} will not be able to join.`,
      action: "Withdraw",
    };
    if (await confirm(question)) await work.withdraw(id);
  });

  function renderPerson(person) {
    if (!person.isInvitation)
      return <PersonRow person={person} onPress={() => setEdited(person)} />;
    const button = (
      <IconButton
        icon="close-circle-outline"
        label={`Withdraw the invitation to ${person.email}`}
        tone="fail"
        onPress={() => withdraw.run(person)}
      />
    );
    return <PersonRow person={person} accessory={button} />;
  }

  return (
    <>
      <ListScreen
        query={people}
        header={header}
        renderItem={renderPerson}
        footer={<Button label="Invite someone" icon="add" onPress={() => setIsInviting(true)} />}
      />
      {isInviting && (
        <FormModal
          title="New invitation"
          submitLabel="Send invitation"
          schema={invitationSchema}
          defaultValues={{ email: "", name: "", role: "worker" }}
          onSubmit={work.invite}
          onClose={() => setIsInviting(false)}
        >
          {(form) => (
            <>
              <Bound form={form} name="email" as={EmailField} required />
              <Bound form={form} name="name" label="Name" autoCapitalize="words" />
              <Bound form={form} name="role" as={ChoiceField} label="Role" options={ROLE_OPTIONS} />
            </>
          )}
        </FormModal>
      )}
      {edited && (
        <FormModal
          title={edited.name}
          submitLabel="Save"
          schema={userChangeSchema}
          defaultValues={{ role: edited.role, active: edited.active }}
          onSubmit={(changes) => work.changeUser({ id: edited.id, ...changes })}
          onClose={() => setEdited(null)}
        >
          {(form) => (
            <>
              <Bound form={form} name="role" as={ChoiceField} label="Role" options={ROLE_OPTIONS} />
              <Bound
                form={form}
                name="active"
                as={CheckField}
                label="Active"
                hint="Untick to deactivate. Their records stay, and they can be reactivated."
              />
            </>
          )}
        </FormModal>
      )}
    </>
  );
}
