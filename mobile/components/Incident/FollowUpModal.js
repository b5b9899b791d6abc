import { FOLLOW_UP_TYPES, followUpSchemaAt, TELLING_METHODS } from "@handrail/core/followUps.js";
import { injurySummary, OUTCOMES, personName, unknownPerson } from "@handrail/core/people.js";
import { useState } from "react";
import { SEVERITY_OPTIONS } from "../../constants/severity.js";
import { useServices } from "../../context/ServicesContext.js";
import { useReview } from "../../hooks/useReview.js";
import { optionsOf } from "../../utils/options.js";
import Bound from "../Input/Bound.js";
import ChoiceField from "../Input/ChoiceField.js";
import DateField from "../Input/DateField.js";
import NoteField from "../Input/NoteField.js";
import SelectField from "../Input/SelectField.js";
import FormModal from "../Modal/FormModal.js";
import AppText from "../ui/AppText.js";
import PersonFields from "./PersonFields.js";

const REQUIRED_TEXTS = {
  note: "Your note",
  dangerous_occurrence: "What was the occurrence?",
  cause: "What caused it?",
  not_reportable: "Why is it not reportable?",
};

function TypeFields({ type, form, people }) {
  const personOptions = people.map((person) => ({
    value: person.id,
    label: personName(person),
    description: injurySummary(person),
  }));
  switch (type) {
    case "person":
      return <PersonFields form={form} prefix="person." />;
    case "outcome":
      return (
        <>
          <Bound
            form={form}
            name="personId"
            as={SelectField}
            label="Person"
            required
            options={personOptions}
          />
          <Bound
            form={form}
            name="outcome.type"
            as={SelectField}
            label="Outcome"
            required
            options={optionsOf(OUTCOMES)}
          />
          <Bound
            form={form}
            name="outcome.happenedAt"
            as={DateField}
            mode="datetime"
            label="When it happened"
            hint="Leave it blank if you do not know."
          />
          <Bound
            form={form}
            name="outcome.learntAt"
            as={DateField}
            mode="datetime"
            label="When the firm learnt of it"
            hint="A deadline may run from this. Blank means now."
          />
        </>
      );
    case "severity":
      return (
        <Bound
          form={form}
          name="severity"
          as={ChoiceField}
          label="Severity"
          required
          options={SEVERITY_OPTIONS}
        />
      );
    case "regulator_told":
      return (
        <>
          <Bound
            form={form}
            name="toldAt"
            as={DateField}
            mode="datetime"
            label="When they were told"
            required
          />
          <Bound
            form={form}
            name="method"
            as={ChoiceField}
            label="How"
            required
            options={optionsOf(TELLING_METHODS)}
          />
          <Bound
            form={form}
            name="reference"
            label="Their reference"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      );
    default:
      return null;
  }
}

/** `start` holds the entry's type, and whatever is already known, such as its person or duty. */
export default function FollowUpModal({ report, people, start, onClose }) {
  const { newId, clock } = useServices();
  const { addFollowUp } = useReview(report);
  const { type } = start;
  // The schema keeps only the fields that belong to the type.
  const [blank] = useState(() => ({
    id: newId(),
    at: clock.now(),
    text: "",
    person: unknownPerson(newId()),
    personId: people.length === 1 ? people[0].id : null,
    outcome: { type: null, happenedAt: null, learntAt: null },
    severity: null,
    toldAt: clock.now(),
    method: null,
    reference: "",
    ...start,
  }));

  return (
    <FormModal
      title={FOLLOW_UP_TYPES[type].label}
      submitLabel="Add to the report"
      schema={followUpSchemaAt(clock.now)}
      defaultValues={blank}
      onSubmit={addFollowUp}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TypeFields type={type} form={form} people={people} />
          <Bound
            form={form}
            name="text"
            as={NoteField}
            label={REQUIRED_TEXTS[type] ?? "Anything to add"}
            required={type in REQUIRED_TEXTS}
          />
          <AppText variant="caption">
            The entry is dated and signed with your name. It cannot be changed later.
          </AppText>
        </>
      )}
    </FormModal>
  );
}
