import { LIMITS } from "@handrail/core/limits.js";
import { describePerson, personSchema, unknownPerson } from "@handrail/core/people.js";
import { useState } from "react";
import { useServices } from "../../context/ServicesContext.js";
import ListField from "../Input/ListField.js";
import FormModal from "../Modal/FormModal.js";
import PersonFields from "./PersonFields.js";

/** The people hurt, in a first report. */
export default function PeopleField({ value, onChange }) {
  const { newId } = useServices();
  const [edited, setEdited] = useState(null);

  return (
    <ListField
      label="People hurt"
      texts={value.map(describePerson)}
      addLabel="Add a person"
      canAdd={value.length < LIMITS.peoplePerReport}
      onAdd={() => setEdited({ index: value.length, person: unknownPerson(newId()) })}
      onEdit={(index) => setEdited({ index, person: value[index] })}
      onRemove={(index) => onChange(value.toSpliced(index, 1))}
    >
      {edited && (
        <FormModal
          title="Person hurt"
          submitLabel="Save person"
          schema={personSchema}
          defaultValues={edited.person}
          onSubmit={(person) => onChange(value.toSpliced(edited.index, 1, person))}
          onClose={() => setEdited(null)}
        >
          {(form) => <PersonFields form={form} />}
        </FormModal>
      )}
    </ListField>
  );
}
