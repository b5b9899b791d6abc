import { isReport } from "@handrail/core/forms.js";
import { SEVERITY_OPTIONS } from "../../constants/severity.js";
import { useDraftValue } from "../../hooks/useEditor.js";
import { detailsTitleOf } from "../../utils/editorSteps.js";
import PeopleField from "../Incident/PeopleField.js";
import CheckField from "../Input/CheckField.js";
import ChoiceField from "../Input/ChoiceField.js";
import DateField from "../Input/DateField.js";
import NoteField from "../Input/NoteField.js";
import SiteField from "../Input/SiteField.js";
import AppText from "../ui/AppText.js";
import Card from "../ui/Card.js";
import DraftPhotos from "./DraftPhotos.js";
import LocationFields from "./LocationFields.js";

/** The fields that every form has beside its questions, and those that are built into a report. */
export default function DetailsCard({ draft, editor }) {
  const form = useDraftValue(draft, (state) => state.form);
  const problems = editor.shownProblems();
  const isIncident = form.kind === "incident";
  const bind = (field) => ({
    value: form[field],
    error: problems[field],
    onChange: (value) => draft.setDetails({ [field]: value }),
  });

  return (
    <Card>
      <AppText variant="title" role="heading">
        {detailsTitleOf(form)}
      </AppText>
      <SiteField {...bind("siteId")} />
      {isReport(form) && (
        <>
          <DateField label="When it happened" mode="datetime" required {...bind("occurredAt")} />
          <ChoiceField
            label={isIncident ? "Severity" : "How bad could it have been?"}
            required={isIncident}
            options={SEVERITY_OPTIONS}
            {...bind("severity")}
          />
        </>
      )}
      <NoteField label={isReport(form) ? "What happened" : "Notes"} {...bind("notes")} />
      {isIncident && <PeopleField {...bind("people")} />}
      <DraftPhotos draft={draft} parentId={form.id} />
      <LocationFields form={form} error={problems.locationText} onChange={draft.setDetails} />
      {isReport(form) && (
        <CheckField
          label="For managers only"
          hint="Supervisors will not see this report."
          disabled={draft.wasSentInConfidence}
          {...bind("confidential")}
        />
      )}
    </Card>
  );
}
