// The people hurt in an incident, and what became of them.
import { z } from "zod";
import { id, instant, listOf, oneOf, optionalText, orNull } from "./fields.js";
import { LIMITS } from "./limits.js";

export const RELATIONS = {
  employee: "Employee",
  agency: "Agency worker",
  contractor: "Contractor",
  public: "Member of the public",
};

export const OUTCOMES = {
  first_aid: "First aid only",
  medical_treatment: "Medical treatment",
  taken_to_hospital: "Taken from the site to hospital for treatment",
  observation: "Kept in hospital for observation only",
  admitted: "Admitted to hospital for treatment",
  up_to_seven_days: "Unfit for routine work for 7 days or fewer",
  over_seven_days:
    "Unfit for routine work for more than 7 days running, not counting the day itself",
  fracture: "Fracture, other than of a finger, thumb or toe",
  amputation: "Amputation",
  eye_loss: "Loss of an eye",
  sight_loss: "Likely permanent loss or reduction of sight",
  crush: "Crush to head or torso that harms the brain or organs",
  serious_burn: "Burns over 10% of the body, or to eyes, airways or vital organs",
  scalping: "Scalping that needs hospital treatment",
  unconscious: "Unconscious from head injury or asphyxia",
  enclosed_space:
    "Enclosed-space injury with hypothermia, heat illness, resuscitation or over 24 hours in hospital",
  disfigurement: "Serious permanent disfigurement",
  death: "Death",
};

export const outcomeSchema = z.object({
  type: oneOf(OUTCOMES, "Choose the outcome."),
  happenedAt: orNull(instant),
  learntAt: orNull(instant),
});

/** Every detail may be left for later, so that a first report is never held up. */
export const personSchema = z.object({
  id,
  name: optionalText(LIMITS.nameCharacters),
  relation: orNull(oneOf(RELATIONS)),
  injury: optionalText(300),
  bodyPart: optionalText(LIMITS.nameCharacters),
  outcomes: listOf(outcomeSchema, { limit: Object.keys(OUTCOMES).length, noun: "outcomes" }),
});

export const unknownPerson = (personId) => ({
  id: personId,
  name: "",
  relation: null,
  injury: "",
  bodyPart: "",
  outcomes: [],
});

export const personName = (person) => person.name || "Name not known";

/** Who a person is and how they were hurt, as far as is known. */
export const injurySummary = (person) =>
  [RELATIONS[person.relation], person.injury, person.bodyPart].filter(Boolean).join(", ");

export function describePerson(person) {
  const outcomes = person.outcomes.map((outcome) => OUTCOMES[outcome.type]);
  return [personName(person), injurySummary(person), ...outcomes].filter(Boolean).join(". ");
}
