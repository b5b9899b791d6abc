import { ROLES } from "@handrail/core/accounts.js";
import { usePeople } from "../../hooks/useDirectoryData.js";
import Bound from "../Input/Bound.js";
import DateField from "../Input/DateField.js";
import SelectField from "../Input/SelectField.js";

export default function AssignmentFields({ form }) {
  const options = [...usePeople().values()]
    .filter((person) => person.active)
    .map((person) => ({ value: person.id, label: person.name, description: ROLES[person.role] }));

  return (
    <>
      <Bound
        form={form}
        name="assigneeId"
        as={SelectField}
        label="Assignee"
        required
        options={options}
      />
      <Bound form={form} name="dueDate" as={DateField} label="Due date" required />
    </>
  );
}
