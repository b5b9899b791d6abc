import { mayAddFollowUp } from "@handrail/core/followUps.js";
import { isReport } from "@handrail/core/forms.js";
import { hasRole } from "@handrail/core/permissions.js";
import { useState } from "react";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useActionsOfForm } from "../../hooks/useActions.js";
import { useRaiseAction } from "../../hooks/useRaiseAction.js";
import CloseCaseButton from "../Incident/CloseCaseButton.js";
import DutyBanner from "../Incident/DutyBanner.js";
import FollowUpModal from "../Incident/FollowUpModal.js";
import FollowUpSection from "../Incident/FollowUpSection.js";
import PeopleSection from "../Incident/PeopleSection.js";
import Section from "../ui/Section.js";
import ActionsSection from "./ActionsSection.js";
import AnswerRow from "./AnswerRow.js";
import HistorySection from "./HistorySection.js";
import RecordBanners from "./RecordBanners.js";
import SummaryCard from "./SummaryCard.js";

/** All of Form detail but the answers that passed, in the order that a reviewer needs it. */
export default function RecordOverview({ record, failedRows }) {
  const { form, assessment } = record;
  const { people, duties, openDuties } = assessment;
  const { me } = useDirectory();
  const actions = useActionsOfForm(form.id);
  const raiseAction = useRaiseAction();
  const [followUp, setFollowUp] = useState(null);

  const takesFollowUps = isReport(form) && form.status !== "draft";
  const mayAnswerDuties = takesFollowUps && mayAddFollowUp(me, form, "regulator_told");
  const mayClose =
    hasRole(me, "manager") && form.revision > 0 && assessment.needsClosing && assessment.isOpen;

  // The author knows what failed. What they need in view is the offer to raise an action.
  const leadsWithActions = form.passed === false && form.authorId === me.id;
  const actionsSection = <ActionsSection form={form} actions={actions} />;

  return (
    <>
      <RecordBanners form={form} />
      {duties.map((duty) => (
        <DutyBanner
          key={duty.key}
          duty={duty}
          person={people.find((person) => person.id === duty.subjectId)}
          onAnswer={mayAnswerDuties && ((type) => setFollowUp({ type, dutyKey: duty.key }))}
        />
      ))}
      <SummaryCard record={record} hasCriticalFail={failedRows.some((row) => row.isCritical)} />
      {leadsWithActions && actionsSection}
      {failedRows.length > 0 && (
        <Section title="Failed answers">
          {failedRows.map((row) => (
            <AnswerRow
              key={row.question.id}
              row={row}
              onRaiseAction={() => raiseAction(form, row.question)}
            />
          ))}
        </Section>
      )}
      <PeopleSection people={people} onFollowUp={takesFollowUps && setFollowUp} />
      {takesFollowUps && <FollowUpSection form={form} people={people} onFollowUp={setFollowUp} />}
      {!leadsWithActions && actionsSection}
      {mayClose && (
        <CloseCaseButton report={form} hasOpenDuty={openDuties.length > 0} actions={actions} />
      )}
      <HistorySection form={form} />
      {followUp && (
        <FollowUpModal
          report={form}
          people={people}
          start={followUp}
          onClose={() => setFollowUp(null)}
        />
      )}
    </>
  );
}
