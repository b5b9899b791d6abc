import { REGULATORS, siteChangeSchema } from "@handrail/core/sites.js";
import { useState } from "react";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useAdminWork } from "../../hooks/useAdmin.js";
import { optionsOf } from "../../utils/options.js";
import Bound from "../Input/Bound.js";
import CheckField from "../Input/CheckField.js";
import SelectField from "../Input/SelectField.js";
import FormModal from "../Modal/FormModal.js";
import Badge from "../ui/Badge.js";
import Button from "../ui/Button.js";
import Inline from "../ui/Inline.js";
import ListScreen from "../ui/ListScreen.js";
import Row from "../ui/Row.js";

const NEW_SITE = {
  name: "",
  address: "",
  emergencyName: "",
  emergencyPhone: "",
  regulator: "none",
  active: true,
};

function SiteRow({ site, onPress }) {
  return (
    <Row icon="business-outline" title={site.name} subtitle={site.address} onPress={onPress}>
      <Inline gap="xs" wrap>
        {!site.active && <Badge label="Closed" icon="lock-closed-outline" />}
        {site.regulator !== "none" && (
          <Badge label={REGULATORS[site.regulator]} icon="library-outline" tone="primary" />
        )}
        {site.active && !site.emergencyPhone && (
          <Badge label="No emergency contact" icon="call-outline" tone="waiting" />
        )}
      </Inline>
    </Row>
  );
}

export default function SiteList({ header }) {
  const { sites } = useDirectory();
  const { saveSite } = useAdminWork();
  const [edited, setEdited] = useState(null);

  return (
    <>
      <ListScreen
        query={{ data: sites }}
        header={header}
        renderItem={(site) => <SiteRow site={site} onPress={() => setEdited(site)} />}
        footer={<Button label="Add a site" icon="add" onPress={() => setEdited(NEW_SITE)} />}
      />
      {edited && (
        <FormModal
          title={edited.id ? "Edit site" : "New site"}
          submitLabel="Save site"
          schema={siteChangeSchema}
          defaultValues={edited}
          onSubmit={(details) => saveSite({ ...details, id: edited.id })}
          onClose={() => setEdited(null)}
        >
          {(form) => (
            <>
              <Bound form={form} name="name" label="Name" required autoCapitalize="words" />
              <Bound form={form} name="address" label="Address" />
              <Bound
                form={form}
                name="emergencyName"
                label="Emergency contact"
                hint="Who a reporter is offered to call when a report cannot be sent."
                autoCapitalize="words"
              />
              <Bound form={form} name="emergencyPhone" label="Their phone number" inputMode="tel" />
              <Bound
                form={form}
                name="regulator"
                as={SelectField}
                label="Regulator"
                hint="Decides which reporting deadlines are shown, also on reports that are still open."
                options={optionsOf(REGULATORS)}
              />
              {edited.id && (
                <Bound
                  form={form}
                  name="active"
                  as={CheckField}
                  label="Open for new forms"
                  hint="Untick to close the site. Its records stay."
                />
              )}
            </>
          )}
        </FormModal>
      )}
    </>
  );
}
