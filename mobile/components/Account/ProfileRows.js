import { mySitesSchema, nameSchema, newPasswordSchema } from "@handrail/core/accounts.js";
import { useState } from "react";
import { toast } from "sonner-native";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useProfile } from "../../hooks/useAccount.js";
import Bound from "../Input/Bound.js";
import CheckField from "../Input/CheckField.js";
import PasswordField from "../Input/PasswordField.js";
import FormModal from "../Modal/FormModal.js";
import AppText from "../ui/AppText.js";
import Row from "../ui/Row.js";

function SiteChecks({ value, onChange }) {
  const sites = useDirectory().sites.filter((site) => site.active || value.includes(site.id));
  return (
    <>
      <AppText tone="neutral">
        Your alerts and sign-off queue keep to these sites. With none ticked, you get all of them.
      </AppText>
      {sites.map(({ id, name }) => (
        <CheckField
          key={id}
          label={name}
          value={value.includes(id)}
          onChange={(isTicked) =>
            onChange(isTicked ? [...value, id] : value.filter((each) => each !== id))
          }
        />
      ))}
    </>
  );
}

/** A row that opens one setting. */
function Setting({ icon, subtitle, ...modal }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon={icon} title={modal.title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && <FormModal submitLabel="Save" onClose={() => setIsOpen(false)} {...modal} />}
    </>
  );
}

export default function ProfileRows() {
  const { me, sites } = useDirectory();
  const { rename, setPassword, chooseSites } = useProfile();
  const mySites = sites.filter((site) => me.siteIds.includes(site.id)).map((site) => site.name);

  async function savePassword(values) {
    await setPassword(values);
    toast.success("Your password is set.");
  }

  return (
    <>
      {me.role === "supervisor" && (
        <Setting
          icon="business-outline"
          title="My sites"
          subtitle={mySites.join(", ") || "All sites"}
          schema={mySitesSchema}
          defaultValues={{ siteIds: me.siteIds }}
          onSubmit={chooseSites}
        >
          {(form) => <Bound form={form} name="siteIds" as={SiteChecks} />}
        </Setting>
      )}
      <Setting
        icon="person-outline"
        title="Change my name"
        schema={nameSchema}
        defaultValues={{ name: me.name }}
        onSubmit={rename}
      >
        {(form) => <Bound form={form} name="name" label="Your name" autoCapitalize="words" />}
      </Setting>
      <Setting
        icon="key-outline"
        title="Set a password"
        subtitle="To sign in without waiting for a code"
        schema={newPasswordSchema}
        defaultValues={{ password: "" }}
        onSubmit={savePassword}
      >
        {(form) => (
          <Bound
            form={form}
            name="password"
            as={PasswordField}
            label="New password"
            hint="At least 8 characters."
            autoComplete="new-password"
          />
        )}
      </Setting>
    </>
  );
}
