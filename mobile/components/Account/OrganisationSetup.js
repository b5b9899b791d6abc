import { organisationSchema } from "@handrail/core/accounts.js";
import { DateTime } from "luxon";
import { useInputForm } from "../../hooks/useInputForm.js";
import Bound from "../Input/Bound.js";
import SubmitButton from "../Input/SubmitButton.js";
import AppText from "../ui/AppText.js";
import Card from "../ui/Card.js";

export default function OrganisationSetup({ isMainChoice, onSubmit }) {
  const timeZone = DateTime.local().zoneName;
  const form = useInputForm({
    schema: organisationSchema,
    defaultValues: { name: "", timeZone, site: { name: "", address: "" } },
    onSubmit,
  });

  return (
    <Card>
      <AppText variant="heading" role="heading">
        Set up a new organisation
      </AppText>
      <Bound form={form} name="name" label="Organisation name" required autoCapitalize="words" />
      <Bound form={form} name="site.name" label="First site" required autoCapitalize="words" />
      <Bound form={form} name="site.address" label="Site address" />
      <AppText variant="caption">{`You will be its admin. Its days follow this phone's time zone, ${timeZone.replaceAll("_", " ")}.`}</AppText>
      <SubmitButton
        form={form}
        label="Create organisation"
        kind={isMainChoice ? "solid" : "outline"}
      />
    </Card>
  );
}
